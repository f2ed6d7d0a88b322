import { MAX_RULE_NAME_LENGTH } from "@/constants/limits";
import { formatPattern } from "@/lib/phone/format";
import { capitalizeText, truncateText } from "@/lib/text";

import { describeAction } from "./summary";
import type { ActionType, ConditionDefinition, ConditionType, RuleDefinition } from "./types";

const ACTION_VERBS: Partial<Record<ActionType, string>> = {
  block: "Block",
  reject: "Reject",
  silence: "Silence",
  allow: "Allow",
  logOnly: "Log",
};

const CONDITION_SUBJECTS: Partial<Record<ConditionType, string>> = {
  anyCall: "all calls",
  inSpamList: "spam",
  anonymous: "hidden callers",
  notInContacts: "unknown numbers",
  repeatCaller: "repeat callers",
  internationalNumber: "foreign numbers",
  callerVerificationFailed: "faked caller IDs",
  calendarBusy: "calls in meetings",
};

function describeSubject(condition: ConditionDefinition | undefined): string | undefined {
  if (!condition || condition.negate) return undefined;
  if (condition.type === "numberMatches") return formatPattern(condition.params.pattern);
  if (condition.type !== "contactIs" && condition.type !== "inGroup") {
    return CONDITION_SUBJECTS[condition.type];
  }
  const names = Object.values(condition.displayNames ?? {});
  return names.length === 1 ? names[0] : undefined;
}

/** "Block spam" or "Hide my number", from the first action and condition. Empty without an action. */
export function suggestRuleName({ conditions, actions: [action] }: RuleDefinition): string {
  if (!action) return "";
  const verb = ACTION_VERBS[action.type];
  const name = verb
    ? `${verb} ${describeSubject(conditions[0]) ?? "calls"}`
    : capitalizeText(describeAction(action));
  return truncateText(name, MAX_RULE_NAME_LENGTH);
}
