import { ACTION_APPEARANCES } from "@/constants/rule-appearance";
import { isActionAllowed } from "@/lib/rules/compatibility";
import type { ActionType } from "@/lib/rules/types";

import { buildTypeSections } from "../type-sections";
import type { GuidePage } from "../types";

const ACTION_TEXTS: Record<ActionType, readonly string[]> = {
  block: [
    "Ends an incoming call before it rings, without a missed-call notification. Android still lists it in your phone app’s call log; no app like Ringrule can prevent that.",
    "On an outgoing call, it cancels the call and sends you a notification that names the rule.",
  ],
  reject: [
    "Ends the call before it rings, as if you had declined it. Unlike Block, it doesn’t hold back your phone’s own notification. The caller may reach your voicemail.",
  ],
  silence: ["The call comes in without sound. You still see it and can answer."],
  allow: [
    "Protects the call from the rules below: they can’t block, reject or silence it. They can still hide your number or choose a SIM.",
    "It doesn’t undo a rule above it, so keep Allow rules at the top.",
  ],
  addHidePrefix: [
    "Dials a prefix before the number, which asks your carrier to hide your caller ID for that call. It’s #31# unless you choose another in Settings, and it’s never added twice.",
    "Carriers differ, so make a test call before you rely on it.",
  ],
  chooseSim: [
    "Places the call on the SIM you choose. It needs two SIMs, phone access and Android 11.",
    "If that SIM is off or missing, the call goes out on your default SIM and History says “SIM unavailable”. The rule keeps its SIM for when it’s back.",
  ],
  chooseLastUsedSim: [
    "Places the call on the SIM that was last used with this number, so you call back from the number they know. With no such call in History, a later rule or your default SIM decides.",
  ],
  logOnly: [
    "Changes nothing, and notes the match in History. Use it to watch a rule before you let it act.",
  ],
};

export const ACTIONS_PAGE: GuidePage = {
  slug: "actions",
  title: "Actions",
  summary: "Everything a rule can do",
  icon: "bolt",
  tone: "warning",
  introduction:
    "Actions are the THEN of a rule. A rule can have several, as long as they don’t contradict each other.",
  sections: buildTypeSections(ACTION_TEXTS, ACTION_APPEARANCES, isActionAllowed),
};
