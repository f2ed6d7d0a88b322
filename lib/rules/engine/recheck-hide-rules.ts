import type { CallContext } from "./call-context";
import { evaluateRule, type RuleEvaluation } from "./evaluate-rule";
import { findActiveSim, type Resolution } from "./resolve-actions";

function becomesTrueOnSim({ results }: RuleEvaluation, subscriptionId: number): boolean {
  return results.some(
    ({ condition, isTrue }) =>
      condition.type === "simIs" &&
      !isTrue &&
      (condition.params.subscriptionId === subscriptionId) !== condition.negate,
  );
}

/**
 * "IF on SIM 2 THEN hide" must also cover a call that another rule moves to SIM 2, whichever of the
 * two comes first. Evaluates such rules again for the SIM that the call leaves on.
 */
export async function recheckHideRules(
  resolution: Resolution,
  evaluations: RuleEvaluation[],
  context: CallContext,
): Promise<{ resolution: Resolution; evaluations: RuleEvaluation[] }> {
  const sim = await findActiveSim(resolution, context);
  if (!sim) return { resolution, evaluations };

  const { subscriptionId } = sim;
  const movedContext = { ...context, call: { ...context.call, subscriptionId } };
  const recheckedEvaluations = [...evaluations];
  let { hide } = resolution;

  for (const [index, evaluation] of evaluations.entries()) {
    const { rule, isMatch } = evaluation;
    const action = rule.actions.find(({ type }) => type === "addHidePrefix");
    if (hide || !action || isMatch || !becomesTrueOnSim(evaluation, subscriptionId)) continue;

    const recheckedEvaluation = await evaluateRule(rule, movedContext, true);
    recheckedEvaluations[index] = recheckedEvaluation;
    if (recheckedEvaluation.isMatch) hide = { rule, action };
  }
  return { resolution: { ...resolution, hide }, evaluations: recheckedEvaluations };
}
