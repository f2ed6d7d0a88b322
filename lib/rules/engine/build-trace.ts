import { describeCondition } from "@/lib/rules/condition-labels";
import { describeAction } from "@/lib/rules/summary";
import type { CallTrace, ConditionTrace, RuleTrace } from "@/lib/rules/trace-types";
import type { Condition } from "@/lib/rules/types";
import { capitalizeText, truncateText } from "@/lib/text";

import type { Decision } from "./decision";
import type { RuleEvaluation } from "./evaluate-rule";

/** In characters of JSON. A trace is stored with every call. */
const MAX_TRACE_LENGTH = 2_000;
const MAX_LABEL_LENGTH = 80;
const MAX_CONDITIONS_PER_RULE_TRACE = 6;
const MAX_UNMATCHED_RULE_COUNT = 3;

function formatLabel(text: string): string {
  return truncateText(capitalizeText(text), MAX_LABEL_LENGTH);
}

function traceCondition(
  condition: Condition,
  { rule, results }: RuleEvaluation,
  decision: Decision,
): ConditionTrace {
  const result = results.find((candidate) => candidate.condition === condition);
  const isSpamHit = condition.type === "inSpamList" && result?.isTrue && decision.hitSpamPattern;
  const description = describeCondition(condition, rule.direction);
  return {
    conditionId: condition.id,
    label: formatLabel(isSpamHit ? `${description}: ${decision.hitSpamPattern}` : description),
    result: result?.isTrue ?? null,
    ...(result?.unavailableCause && { unavailableCause: result.unavailableCause }),
    ...(result?.usedDefaultAnswer && { usedDefaultAnswer: true }),
  };
}

/** A long rule keeps the conditions that were evaluated last, since the last one decided it. */
function selectConditions({ rule, results }: RuleEvaluation): Condition[] {
  if (rule.conditions.length <= MAX_CONDITIONS_PER_RULE_TRACE) return rule.conditions;
  return results.slice(-MAX_CONDITIONS_PER_RULE_TRACE).map(({ condition }) => condition);
}

function traceRule(evaluation: RuleEvaluation, decision: Decision): RuleTrace {
  const { rule, isMatch } = evaluation;
  const conditions = selectConditions(evaluation);
  return {
    ruleId: rule.id,
    ruleName: rule.name,
    position: decision.evaluations.indexOf(evaluation) + 1,
    matchMode: rule.matchMode,
    isMatch,
    conditions: conditions.map((condition) => traceCondition(condition, evaluation, decision)),
    omittedConditionCount: rule.conditions.length - conditions.length,
    actions: (isMatch ? rule.actions : []).map((action) => ({
      type: action.type,
      label: formatLabel(describeAction(action)),
      isApplied: action.type === "logOnly" || decision.appliedActions.includes(action),
    })),
  };
}

/** Most relevant first: the rules that acted, those that matched, those with an unavailable value. */
function rankEvaluations({ evaluations, rule: decidingRule, appliedActions }: Decision) {
  const matches = evaluations.filter(({ isMatch }) => isMatch);
  const others = evaluations.filter(({ isMatch }) => !isMatch);
  return new Set([
    ...matches.filter(({ rule }) => rule === decidingRule),
    ...matches.filter(({ rule }) => rule.actions.some((action) => appliedActions.includes(action))),
    ...matches,
    ...others.filter(({ results }) => results.some(({ unavailableCause }) => unavailableCause)),
    ...others.slice(0, MAX_UNMATCHED_RULE_COUNT),
  ]);
}

/** Separate from `evaluateRules`, so that labels are built only after the call has its response. */
export function buildTrace(decision: Decision): CallTrace {
  const rules: RuleTrace[] = [];
  let traceLength = 0;

  for (const evaluation of rankEvaluations(decision)) {
    const ruleTrace = traceRule(evaluation, decision);
    traceLength += JSON.stringify(ruleTrace).length;
    // At most three rules act on a call, and each is listed whatever its length.
    const hasActed = evaluation.rule.actions.some((action) =>
      decision.appliedActions.includes(action),
    );
    if (traceLength > MAX_TRACE_LENGTH && rules.length > 0 && !hasActed) break;
    rules.push(ruleTrace);
  }

  return {
    rules: rules.sort((first, second) => first.position - second.position),
    omittedRuleCount: decision.evaluations.length - rules.length,
    skippedRuleCount: decision.skippedRuleCount,
  };
}
