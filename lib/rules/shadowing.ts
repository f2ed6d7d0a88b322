import { coversPattern } from "@/lib/phone/pattern";
import { isSimAction } from "@/lib/rules/compatibility";
import { listActiveRules } from "@/lib/rules/rule-list";

import type { ActionType, ConditionDefinition, Rule } from "./types";

const DISPOSITION_ACTION_TYPES: readonly ActionType[] = ["block", "reject", "silence", "allow"];

/** The parameter of a condition that is true when any item of the list applies. */
function getAlternatives(condition: ConditionDefinition): readonly string[] | null {
  switch (condition.type) {
    case "contactIs":
      return condition.params.contactIds;
    case "inGroup":
      return condition.params.groupIds;
    case "bluetoothConnected":
      return condition.params.deviceAddresses;
    case "wifiConnected":
      return condition.params.ssids;
    case "regionIs":
      return condition.params.regionCodes;
    default:
      return null;
  }
}

/** Whether `conclusion` is true on every call where `premise` is. False when it is not certain. */
function doesConditionImply(premise: ConditionDefinition, conclusion: ConditionDefinition) {
  // Each question is asked separately, so the same text can get two answers.
  if (conclusion.type === "question") return false;
  if (premise.negate !== conclusion.negate) return false;
  if (premise.type === "anonymous" && conclusion.type === "notInContacts") return !premise.negate;
  if (premise.type !== conclusion.type) return false;

  if (!premise.negate) {
    if (premise.type === "numberMatches" && conclusion.type === "numberMatches") {
      return coversPattern(conclusion.params.pattern, premise.params.pattern);
    }
    const allowedItems = getAlternatives(conclusion);
    if (allowedItems) return !!getAlternatives(premise)?.every((id) => allowedItems.includes(id));
  }
  return JSON.stringify(premise.params) === JSON.stringify(conclusion.params);
}

function doConditionsImplyRule(premises: readonly ConditionDefinition[], rule: Rule): boolean {
  const isImplied = (conclusion: ConditionDefinition) =>
    (conclusion.type === "anyCall" && !conclusion.negate) ||
    premises.some((premise) => doesConditionImply(premise, conclusion));
  return rule.matchMode === "all"
    ? rule.conditions.every(isImplied)
    : rule.conditions.some(isImplied);
}

function doesMatchImply(later: Rule, earlier: Rule): boolean {
  return later.matchMode === "all"
    ? doConditionsImplyRule(later.conditions, earlier)
    : later.conditions.every((condition) => doConditionsImplyRule([condition], earlier));
}

function hasAction({ actions }: Rule, ...types: ActionType[]): boolean {
  return actions.some(({ type }) => types.includes(type));
}

/** Whether a match of `earlier` leaves none of the actions of `later` any effect. */
function doesOverrideActions(earlier: Rule, later: Rule): boolean {
  if (earlier.stopAfterMatch) return true;
  // An outgoing block can be overridden by an allow above it, which lets evaluation continue.
  if (earlier.direction === "incoming" && hasAction(earlier, "block", "reject", "allow")) {
    return later.actions.every(({ type }) => DISPOSITION_ACTION_TYPES.includes(type));
  }
  if (later.stopAfterMatch) return false;

  return later.actions.every(({ type }) => {
    if (isSimAction(type)) return hasAction(earlier, "chooseSim");
    if (type === "block") return hasAction(earlier, "allow", "block");
    return type !== "logOnly" && hasAction(earlier, type);
  });
}

function endsOutgoingCalls(earlier: Rule, rulesAbove: readonly Rule[]): boolean {
  return hasAction(earlier, "block") && !rulesAbove.some((rule) => hasAction(rule, "allow"));
}

/**
 * Returns the enabled rule above `rule` that decides every call that `rule` matches, so that `rule`
 * can never act. Returns null unless that is certain. `rules` is in priority order and holds `rule`.
 */
export function findShadowingRule(rule: Rule, rules: readonly Rule[]): Rule | null {
  const rulesAbove = listActiveRules(
    rules.slice(0, Math.max(rules.indexOf(rule), 0)),
    rule.direction,
  );

  const shadowingRule = rulesAbove.find(
    (earlier, index) =>
      doesMatchImply(rule, earlier) &&
      (doesOverrideActions(earlier, rule) ||
        endsOutgoingCalls(earlier, rulesAbove.slice(0, index))),
  );
  return shadowingRule ?? null;
}
