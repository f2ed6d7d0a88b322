import type { Condition, Rule } from "@/lib/rules/types";
import { mapReading, type Reading, type UnavailableCause } from "@/lib/services/reading";

import { type CallContext, NO_ANSWER } from "./call-context";
import { CONDITION_EVALUATORS, evaluateCondition } from "./condition-evaluators";

export interface ConditionResult {
  condition: Condition;
  /** After negation. An unavailable condition is false whether or not it is negated. */
  isTrue: boolean;
  unavailableCause: UnavailableCause | null;
  usedDefaultAnswer: boolean;
}

export interface RuleEvaluation {
  rule: Rule;
  isMatch: boolean;
  /** The rule did not match, but might have if a failed or unrecorded value were known. */
  isIndeterminate: boolean;
  /** The conditions that were evaluated before the rule was decided. */
  results: ConditionResult[];
}

function getCostRank({ type }: Condition): number {
  if (type === "question") return 2;
  return CONDITION_EVALUATORS[type].factNames.length === 0 ? 0 : 1;
}

/** Rules are immutable, and replay evaluates each one hundreds of times. */
const sortedConditionsByRule = new WeakMap<Rule, Condition[]>();

/** Cheapest first, so that a rule that is already decided reads nothing and asks nothing. */
function sortConditions(rule: Rule): Condition[] {
  const sortedConditions = [0, 1, 2].flatMap((rank) =>
    rule.conditions.filter((condition) => getCostRank(condition) === rank),
  );
  sortedConditionsByRule.set(rule, sortedConditions);
  return sortedConditions;
}

function createResult(
  condition: Condition,
  reading: Reading<boolean>,
  usedDefaultAnswer = false,
): ConditionResult {
  return {
    condition,
    isTrue: reading.isAvailable && reading.value !== condition.negate,
    unavailableCause: reading.isAvailable ? null : reading.cause,
    usedDefaultAnswer,
  };
}

/** Other causes, such as a withheld permission, make a condition false for certain. */
function isValueUnknown({ unavailableCause }: ConditionResult): boolean {
  return unavailableCause === "readFailed" || unavailableCause === "notRecorded";
}

/** Without `canAsk`, questions take their default answers. */
export async function evaluateRule(
  rule: Rule,
  context: CallContext,
  canAsk: boolean,
): Promise<RuleEvaluation> {
  const needsAll = rule.matchMode === "all";
  const results: ConditionResult[] = [];
  let hasUnknownValue = false;

  for (const condition of sortedConditionsByRule.get(rule) ?? sortConditions(rule)) {
    let result: ConditionResult;
    if (condition.type === "question") {
      if (needsAll && hasUnknownValue) break;
      const answer = canAsk ? await context.askQuestion(condition) : NO_ANSWER;
      const reading = mapReading(answer, (value) => value ?? condition.params.defaultAnswer);
      result = createResult(condition, reading, answer.isAvailable && answer.value === null);
    } else {
      for (const name of CONDITION_EVALUATORS[condition.type].factNames) {
        if (!context.facts.find(name)) await context.facts.load(name);
      }
      result = createResult(condition, evaluateCondition(condition, context));
    }
    results.push(result);

    if (isValueUnknown(result)) hasUnknownValue = true;
    else if (result.isTrue !== needsAll) {
      return { rule, isMatch: result.isTrue, isIndeterminate: false, results };
    }
  }
  return { rule, isMatch: needsAll && !hasUnknownValue, isIndeterminate: hasUnknownValue, results };
}
