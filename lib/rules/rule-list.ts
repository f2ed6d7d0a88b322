import type { CallDirection } from "@/lib/services/call-control";
import type { IdGenerator } from "@/lib/services/system";

import type { Rule, RuleDefinition } from "./types";

export function assignStepIds(definition: RuleDefinition, ids: IdGenerator) {
  return {
    ...definition,
    conditions: definition.conditions.map((condition) => ({ ...condition, id: ids.createId() })),
    actions: definition.actions.map((action) => ({ ...action, id: ids.createId() })),
  };
}

/** An enabled rule, which gets its priority when it is inserted into a list. */
export function createRule(definition: RuleDefinition, ids: IdGenerator, createdAt: string): Rule {
  return {
    ...assignStepIds(definition, ids),
    id: ids.createId(),
    enabled: true,
    priority: 0,
    createdAt,
    updatedAt: createdAt,
    sourcePackId: null,
    needsReview: false,
  };
}

/** Sets each priority to the rule's index within its direction. Unchanged rules keep their identity. */
export function assignPriorities(rules: Rule[]): Rule[] {
  const counts = { incoming: 0, outgoing: 0 };
  return rules.map((rule) => {
    const priority = counts[rule.direction]++;
    return rule.priority === priority ? rule : { ...rule, priority };
  });
}

/** A `priority` beyond the last rule of the direction appends. */
export function insertRule(rules: Rule[], rule: Rule, priority: number): Rule[] {
  const successor = rules.filter(({ direction }) => direction === rule.direction)[priority];
  const index = successor ? rules.indexOf(successor) : rules.length;
  return assignPriorities([...rules.slice(0, index), rule, ...rules.slice(index)]);
}

/** Rules missing from `orderedIds`, such as one restored during the drag, keep their position. */
export function applyRuleOrder(rules: Rule[], direction: CallDirection, orderedIds: string[]) {
  const rulesById = new Map(rules.map((rule) => [rule.id, rule]));
  const orderedRules = [...new Set(orderedIds)]
    .map((id) => rulesById.get(id))
    .filter((rule) => rule?.direction === direction);
  const movedRules = new Set(orderedRules);
  return assignPriorities(
    rules.map((rule) => (movedRules.has(rule) && orderedRules.shift()) || rule),
  );
}

/** Keeps the order of `rules`, which is their priority. */
export function listActiveRules(rules: readonly Rule[], direction: CallDirection): Rule[] {
  return rules.filter((rule) => rule.enabled && rule.direction === direction);
}
