import { shouldInsertFirst } from "@/lib/rules/default-priority";
import type { Rule, RuleDefinition } from "@/lib/rules/types";

const DRAFT_ID = "draft";

/**
 * Returns the rule list as it would be once `definition` is saved and enabled. `ruleId` is the rule
 * being edited, or null for a new one.
 */
export function insertDraft(
  rules: readonly Rule[],
  definition: RuleDefinition,
  ruleId: string | null,
): { draft: Rule; rules: Rule[] } {
  const draft: Rule = {
    ...definition,
    id: ruleId ?? DRAFT_ID,
    conditions: definition.conditions.map((condition, index) => ({ ...condition, id: `${index}` })),
    actions: definition.actions.map((action, index) => ({ ...action, id: `${index}` })),
    enabled: true,
    priority: 0,
    createdAt: "",
    updatedAt: "",
    sourcePackId: null,
    needsReview: false,
  };

  const storedRule = rules.find(({ id }) => id === ruleId);
  if (storedRule?.direction === draft.direction) {
    return { draft, rules: rules.map((rule) => (rule === storedRule ? draft : rule)) };
  }
  const otherRules = rules.filter((rule) => rule !== storedRule);
  return {
    draft,
    rules: shouldInsertFirst(draft) ? [draft, ...otherRules] : [...otherRules, draft],
  };
}
