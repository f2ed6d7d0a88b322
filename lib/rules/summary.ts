import { describeCondition, formatSimName } from "./condition-labels";
import type { ActionDefinition, RuleDefinition } from "./types";

/** The action as it reads after "THEN". */
export function describeAction(action: ActionDefinition): string {
  switch (action.type) {
    case "addHidePrefix":
      return "hide my number";
    case "chooseSim":
      return `use ${formatSimName(action.params.subscriptionId, action.displayNames)}`;
    case "chooseLastUsedSim":
      return "use the SIM last used";
    case "logOnly":
      return "only log";
    case "block":
    case "reject":
    case "silence":
    case "allow":
      return action.type;
  }
}

/** The two halves of "IF caller in spam list THEN block". A half is empty in an unfinished draft. */
export function summarizeRule(
  rule: Pick<RuleDefinition, "direction" | "matchMode" | "conditions" | "actions">,
  uses24HourClock: boolean,
): { conditionText: string; actionText: string } {
  return {
    conditionText: rule.conditions
      .map((condition) => describeCondition(condition, rule.direction, uses24HourClock))
      .join(rule.matchMode === "all" ? " and " : " or "),
    actionText: rule.actions.map(describeAction).join(" and "),
  };
}
