import { CONDITION_APPEARANCES } from "@/constants/rule-appearance";
import { isConditionAllowed } from "@/lib/rules/compatibility";
import type { ConditionType } from "@/lib/rules/types";

import { buildTypeSections } from "../type-sections";
import type { GuidePage } from "../types";

const CONDITION_TEXTS: Record<ConditionType, readonly string[]> = {
  contactIs: [
    "True when the number belongs to one of the people you choose. A number that two contacts share matches both.",
    "The rule follows a contact through a sync or a merge. If you delete one, the rule keeps working for the others and shows a warning.",
  ],
  inGroup: [
    "True when the number belongs to anyone in a group you choose. Your contacts app may call groups “labels”. People you add later count right away.",
  ],
  notInContacts: [
    "True when the number isn’t saved on this phone. That includes hidden callers.",
    "Without contacts access it’s true only for hidden callers, so it can’t turn your friends into strangers.",
  ],
  inSpamList: ["True when the number matches a number or a range on your spam list."],
  numberMatches: [
    "True for one number, or for a range such as +1900*. Patterns work as they do in the spam list.",
  ],
  anonymous: [
    "True when a call comes in without a number. A caller that shows a name instead of a number isn’t hidden.",
  ],
  repeatCaller: [
    "True when the same number already called within the minutes you choose. Use it to let urgent calls through.",
    "A second call within 15 seconds doesn’t count, because robocallers redial at once. It’s never true for hidden callers.",
  ],
  recentlyDialed: [
    "True when you called this number within the days you choose, so that a garage or a doctor can call back.",
    "It needs call redirection, and knows only the calls that are still in Ringrule’s History.",
  ],
  internationalNumber: [
    "True when the number is from outside your home country, wherever you are at the time.",
    "Countries that share a code are told apart: Jamaica is abroad from the United States. Shared toll-free numbers count as domestic.",
  ],
  regionIs: ["True when the number is from one of the countries you choose."],
  callerVerificationFailed: [
    "True when your carrier reports that the caller ID failed its check (STIR/SHAKEN). It needs Android 11 and is mostly used in North America. A call that wasn’t checked doesn’t count.",
  ],
  anyCall: ["Always true. Use it for a default, such as hiding your number on every call."],
  calendarBusy: [
    "True while an event marked busy is in progress on a calendar you choose. All-day, declined and cancelled events don’t count.",
    "With a keyword, the event’s title must contain it, in upper or lower case.",
  ],
  timeWindow: [
    "True on the days and hours you choose, by your phone’s clock. The end time isn’t included.",
    "Hours that cross midnight belong to the day they start: Monday 21:00 to 09:00 lasts until Tuesday morning.",
  ],
  bluetoothConnected: [
    "True while a paired device you choose is connected, such as your car or a headset.",
  ],
  wifiConnected: [
    "True while you’re on a Wi-Fi network you choose. It needs location access set to “Allow all the time”, and Location switched on.",
    "Android doesn’t let apps list your saved networks. Pick the current one or one from another rule, or type the name exactly.",
  ],
  simIs: [
    "True when the call is on the SIM you choose. This needs Android 12 for incoming calls and Android 11 for outgoing ones. A rule that hides your number on a SIM also hides it when another rule moves the call to that SIM.",
    "When Android doesn’t say which SIM it is, the condition is false. That includes calls you place while your phone’s SIM for calls is “Ask every time”, so set a default SIM.",
  ],
  question: [
    "Shows a notification with your question and Yes and No buttons. You’re asked last, and only when your answer can still decide the rule. All questions on one call share 10 seconds; then the default answer applies.",
    "When you call out, Ringrule ends the call, asks, and dials it again. Digits after a pause, such as a conference PIN, can get lost.",
    "Android holds an incoming call for only a few seconds. After that it rings, or rings silently if the default answer would stop it, and you can still answer the question. A block ends the call only if it’s still ringing.",
    "The default answer applies at once when the question can’t be shown or acted on: with notifications or phone access off, in Do Not Disturb or car mode, or during another call.",
  ],
};

export const CONDITIONS_PAGE: GuidePage = {
  slug: "conditions",
  title: "Conditions",
  summary: "Everything a rule can check",
  icon: "filter-alt",
  tone: "accent",
  introduction:
    "Conditions are the IF of a rule. You can reverse one with NOT. A condition that Ringrule can’t check is false, with or without NOT.",
  sections: buildTypeSections(CONDITION_TEXTS, CONDITION_APPEARANCES, isConditionAllowed),
};
