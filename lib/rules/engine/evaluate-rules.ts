import { listActiveRules } from "@/lib/rules/rule-list";
import type { Rule } from "@/lib/rules/types";

import type { CallContext } from "./call-context";
import { createDecision, type Decision } from "./decision";
import { evaluateRule, type RuleEvaluation } from "./evaluate-rule";
import { recheckHideRules } from "./recheck-hide-rules";
import { addAction, canActionTakeEffect, type Resolution } from "./resolve-actions";

/** The user is not asked about a rule whose every action an earlier rule has overridden. */
function canRuleTakeEffect(rule: Rule, resolution: Resolution): boolean {
  const canCutOffLaterRules = rule.stopAfterMatch && rule.direction === "outgoing";
  return (
    canCutOffLaterRules || rule.actions.some((action) => canActionTakeEffect(resolution, action))
  );
}

/** Decides a call from `rules`, which are in priority order. All I/O is behind `context`. */
export async function evaluateRules(
  rules: readonly Rule[],
  context: CallContext,
): Promise<Decision> {
  const activeRules = listActiveRules(rules, context.call.direction);
  const evaluations: RuleEvaluation[] = [];
  let resolution: Resolution = {};

  for (const rule of activeRules) {
    const evaluation = await evaluateRule(rule, context, canRuleTakeEffect(rule, resolution));
    evaluations.push(evaluation);
    if (!evaluation.isMatch) continue;

    for (const action of rule.actions) {
      resolution = await addAction(resolution, { rule, action }, context);
    }
    if (resolution.stop || rule.stopAfterMatch) break;
  }

  const final = await recheckHideRules(resolution, evaluations, context);
  const skippedRuleCount = activeRules.length - evaluations.length;
  return createDecision(final.resolution, final.evaluations, skippedRuleCount, context);
}
