import type MaterialIcons from "@expo/vector-icons/MaterialIcons";

import type { ActionType, ConditionType } from "@/lib/rules/types";

import type { Tone } from "./theme";

export interface TileAppearance {
  icon: keyof typeof MaterialIcons.glyphMap;
  tone: Tone;
}

export interface TypeAppearance extends TileAppearance {
  title: string;
  description: string;
}

/** Conditions about the other party are primary; those about the environment are accent. */
export const CONDITION_APPEARANCES: Record<ConditionType, TypeAppearance> = {
  contactIs: {
    title: "Contact",
    description: "One of the people you choose",
    icon: "person",
    tone: "primary",
  },
  inGroup: {
    title: "Group",
    description: "Anyone in a contact group you choose",
    icon: "group",
    tone: "primary",
  },
  notInContacts: {
    title: "Not in contacts",
    description: "The number isn’t saved on this phone",
    icon: "person-off",
    tone: "primary",
  },
  inSpamList: {
    title: "In spam list",
    description: "The number is on your spam list",
    icon: "block",
    tone: "primary",
  },
  numberMatches: {
    title: "Number pattern",
    description: "One number, or a range that ends in *",
    icon: "pin",
    tone: "primary",
  },
  anonymous: {
    title: "Hidden caller",
    description: "The caller shows no number",
    icon: "visibility-off",
    tone: "primary",
  },
  repeatCaller: {
    title: "Repeat caller",
    description: "The same number called a moment ago",
    icon: "replay",
    tone: "primary",
  },
  internationalNumber: {
    title: "From abroad",
    description: "The number is from outside your home country",
    icon: "public",
    tone: "primary",
  },
  regionIs: {
    title: "Country",
    description: "The number is from a country you choose",
    icon: "flag",
    tone: "primary",
  },
  recentlyDialed: {
    title: "Recently dialed",
    description: "You called this number not long ago",
    icon: "dialpad",
    tone: "primary",
  },
  callerVerificationFailed: {
    title: "Failed ID check",
    description: "Your carrier reports a faked caller ID",
    icon: "gpp-bad",
    tone: "primary",
  },
  anyCall: {
    title: "Any call",
    description: "Applies to every call",
    icon: "all-inclusive",
    tone: "primary",
  },
  calendarBusy: {
    title: "In a meeting",
    description: "A busy event is in progress",
    icon: "event",
    tone: "accent",
  },
  timeWindow: {
    title: "Time of day",
    description: "On the days and hours you choose",
    icon: "schedule",
    tone: "accent",
  },
  bluetoothConnected: {
    title: "Bluetooth",
    description: "A device you choose is connected",
    icon: "bluetooth",
    tone: "accent",
  },
  wifiConnected: {
    title: "Wi-Fi",
    description: "You’re on a network you choose",
    icon: "wifi",
    tone: "accent",
  },
  simIs: {
    title: "SIM",
    description: "The call is on the SIM you choose",
    icon: "sim-card",
    tone: "accent",
  },
  question: {
    title: "Ask me",
    description: "You get 10 seconds to answer Yes or No",
    icon: "help",
    tone: "accent",
  },
};

/** An action has the tone and icon of the outcome that it causes. */
export const ACTION_APPEARANCES: Record<ActionType, TypeAppearance> = {
  block: { title: "Block", description: "Stops the call", icon: "block", tone: "danger" },
  reject: {
    title: "Reject",
    description: "Hangs up, and shows a missed call",
    icon: "call-end",
    tone: "warning",
  },
  silence: {
    title: "Silence",
    description: "Rings without sound",
    icon: "notifications-off",
    tone: "accent",
  },
  allow: {
    title: "Allow",
    description: "Later rules can’t stop the call",
    icon: "check-circle",
    tone: "success",
  },
  addHidePrefix: {
    title: "Hide my number",
    description: "Calls without showing your caller ID",
    icon: "visibility-off",
    tone: "primary",
  },
  chooseSim: {
    title: "Choose SIM",
    description: "Calls on the SIM you choose",
    icon: "sim-card",
    tone: "primary",
  },
  chooseLastUsedSim: {
    title: "Last used SIM",
    description: "Calls on the SIM last used with this number",
    icon: "swap-calls",
    tone: "primary",
  },
  logOnly: {
    title: "Only log",
    description: "Notes the match in History",
    icon: "edit-note",
    tone: "neutral",
  },
};

/** The tile of the rule's first action that affects the call. */
export function getRuleTile({
  actions,
}: {
  actions: readonly { type: ActionType }[];
}): TileAppearance {
  const mainAction = actions.find(({ type }) => type !== "logOnly");
  const { icon, tone } = ACTION_APPEARANCES[mainAction?.type ?? "logOnly"];
  return { icon, tone };
}
