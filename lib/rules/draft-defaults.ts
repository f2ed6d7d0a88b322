import type { CallEvent } from "@/lib/history/types";
import { parsePattern } from "@/lib/phone/pattern";
import type { RegionCode } from "@/lib/phone/region";
import type { CallDirection } from "@/lib/services/call-control";
import type { ContactMatch } from "@/lib/services/device";

import type {
  ConditionDefinition,
  ConditionOfType,
  ConditionType,
  Rule,
  RuleDefinition,
} from "./types";

/** The schema refuses it with "Choose a SIM". */
export const NO_SUBSCRIPTION_ID = -1;

const INITIAL_PARAMS: { [Type in ConditionType]: ConditionOfType<Type>["params"] } = {
  anyCall: {},
  contactIs: { contactIds: [] },
  inGroup: { groupIds: [] },
  notInContacts: {},
  inSpamList: {},
  numberMatches: { pattern: "" },
  anonymous: {},
  simIs: { subscriptionId: NO_SUBSCRIPTION_ID },
  calendarBusy: { calendarIds: [], keyword: null },
  bluetoothConnected: { deviceAddresses: [] },
  wifiConnected: { ssids: [] },
  question: { text: "", defaultAnswer: false },
  timeWindow: { daysOfWeek: [1, 2, 3, 4, 5, 6, 7], startTime: "22:00", endTime: "07:00" },
  repeatCaller: { windowMinutes: 5 },
  recentlyDialed: { windowDays: 7 },
  internationalNumber: {},
  regionIs: { regionCodes: [] },
  callerVerificationFailed: {},
};

/** A new condition, which may be invalid until its picker has filled it in. */
export function createConditionDraft(type: ConditionType): ConditionDefinition {
  return { type, negate: false, params: INITIAL_PARAMS[type] } as ConditionDefinition;
}

export function createRuleDraft(
  direction: CallDirection,
  conditions: ConditionDefinition[] = [],
): RuleDefinition {
  return { name: "", direction, matchMode: "all", stopAfterMatch: false, conditions, actions: [] };
}

/** Without the rule's state and ids, which would make an unchanged draft compare as changed. */
export function createRuleDraftFromRule(rule: Rule): RuleDefinition {
  const { name, direction, matchMode, stopAfterMatch } = rule;
  const conditions = rule.conditions.map(({ id, ...condition }) => condition);
  const actions = rule.actions.map(({ id, ...action }) => action);
  return { name, direction, matchMode, stopAfterMatch, conditions, actions };
}

/** A draft that matches the other party of `event`. `contact` is the contact with its number. */
export function createRuleDraftFromCall(
  { direction, number }: CallEvent,
  contact: ContactMatch | undefined,
  homeRegion: RegionCode,
): RuleDefinition {
  if (number === null) return createRuleDraft(direction, [createConditionDraft("anonymous")]);
  if (contact) {
    const params = { contactIds: [contact.id] };
    const displayNames = { [contact.id]: contact.name };
    return createRuleDraft(direction, [{ type: "contactIs", negate: false, params, displayNames }]);
  }
  // No pattern matches a text caller ID or a service code.
  if (!parsePattern(number, homeRegion).isValid) return createRuleDraft(direction);
  return createRuleDraft(direction, [
    { type: "numberMatches", negate: false, params: { pattern: number } },
  ]);
}
