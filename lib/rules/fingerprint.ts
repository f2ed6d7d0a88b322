import type { ActionDefinition, ConditionDefinition, Rule, RuleDefinition } from "./types";

function serializeParams(params: object): string[] {
  return Object.entries(params)
    .map(([name, value]) =>
      JSON.stringify([name, Array.isArray(value) ? [...new Set(value)].sort() : value]),
    )
    .sort();
}

function serializeSteps(steps: (ConditionDefinition | ActionDefinition)[]): string[] {
  return steps
    .map((step) =>
      JSON.stringify([step.type, "negate" in step && step.negate, serializeParams(step.params)]),
    )
    .sort();
}

/** Equal for duplicate rules. Ignores names, ids and the order of conditions, actions and lists. */
export function getRuleFingerprint(rule: RuleDefinition): string {
  const { direction, matchMode, conditions, actions } = rule;
  return JSON.stringify([
    direction,
    matchMode,
    serializeSteps(conditions),
    serializeSteps(actions),
  ]);
}

/** The stored duplicate of `definition`, an enabled one if there are several. */
export function findDuplicateRule(rules: readonly Rule[], definition: RuleDefinition) {
  const fingerprint = getRuleFingerprint(definition);
  const duplicates = rules.filter((rule) => getRuleFingerprint(rule) === fingerprint);
  return duplicates.find(({ enabled }) => enabled) ?? duplicates.at(0);
}
