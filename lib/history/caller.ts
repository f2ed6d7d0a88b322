import { MAX_RULE_NAME_LENGTH } from "@/constants/limits";
import { isNumeric } from "@/lib/phone/characters";
import { parsePattern } from "@/lib/phone/pattern";
import type { RegionCode } from "@/lib/phone/region";
import type { Rule, RuleDefinition } from "@/lib/rules/types";
import { truncateText } from "@/lib/text";

import type { CallEvent } from "./types";

/** False for the numbers that no rule may touch. */
function isSubjectToRules({ notes }: CallEvent): boolean {
  return !notes.includes("emergency") && !notes.includes("serviceCode");
}

/** The pattern that matches exactly this call's number. Null for a hidden or text caller ID. */
export function findEventPattern(event: CallEvent, homeRegion: RegionCode): string | null {
  const { number } = event;
  if (number === null || !isNumeric(number) || !isSubjectToRules(event)) return null;
  return parsePattern(number, homeRegion).isValid ? number : null;
}

export function canCreateRuleFrom(event: CallEvent, homeRegion: RegionCode): boolean {
  const isHiddenCaller = event.direction === "incoming" && event.number === null;
  return isHiddenCaller || findEventPattern(event, homeRegion) !== null;
}

/** Matches the number instead of the contact, so that it works without the contacts permission. */
export function buildAllowRule(pattern: string, callerName: string): RuleDefinition {
  return {
    name: truncateText(`Always allow ${callerName}`, MAX_RULE_NAME_LENGTH),
    direction: "incoming",
    matchMode: "all",
    stopAfterMatch: false,
    conditions: [{ type: "numberMatches", negate: false, params: { pattern } }],
    actions: [{ type: "allow", params: {} }],
  };
}

export function stopsOrSilencesCalls({ actions }: RuleDefinition): boolean {
  return actions.some(({ type }) => type === "block" || type === "reject" || type === "silence");
}

/** True when `allowRule` is on and no rule above it can stop or silence the call first. */
export function isAllowRuleDecisive(allowRule: Rule, rules: readonly Rule[]): boolean {
  const rulesAbove = rules.filter(
    ({ direction, enabled, priority }) =>
      enabled && direction === "incoming" && priority < allowRule.priority,
  );
  return allowRule.enabled && !rulesAbove.some(stopsOrSilencesCalls);
}
