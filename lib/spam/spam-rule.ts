import { stopsOrSilencesCalls } from "@/lib/history/caller";
import { PERMISSIONS_BY_CONDITION_TYPE } from "@/lib/rules/required-permissions";
import type { ConditionDefinition, Rule, RuleDefinition } from "@/lib/rules/types";
import type { PermissionStatuses } from "@/lib/services/permissions";

/** True when `rule` is on, stops or silences listed callers, and has the permissions to match. */
export function isWorkingSpamRule(rule: Rule, statuses: PermissionStatuses): boolean {
  const usesList = rule.conditions.some(({ type, negate }) => type === "inSpamList" && !negate);
  const isReadable = ({ type }: ConditionDefinition) =>
    PERMISSIONS_BY_CONDITION_TYPE[type].every((name) => statuses[name] === "granted");
  return (
    rule.enabled &&
    rule.direction === "incoming" &&
    usesList &&
    stopsOrSilencesCalls(rule) &&
    (rule.matchMode === "any" || rule.conditions.every(isReadable))
  );
}

/** Without the contacts permission Android does not screen contacts, so they need no exception. */
export function buildSpamRule(statuses: PermissionStatuses): RuleDefinition {
  const conditions: ConditionDefinition[] = [{ type: "inSpamList", negate: false, params: {} }];
  if (statuses.contacts === "granted") {
    conditions.push({ type: "notInContacts", negate: false, params: {} });
  }
  return {
    name: "Block spam",
    direction: "incoming",
    matchMode: "all",
    stopAfterMatch: false,
    conditions,
    actions: [{ type: "block", params: {} }],
  };
}
