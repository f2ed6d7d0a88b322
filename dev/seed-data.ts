import { assignPriorities, createRule } from "@/lib/rules/rule-list";
import type { RuleDefinition } from "@/lib/rules/types";
import type { Services } from "@/lib/services/types";
import { getTimestamp } from "@/lib/storage/store-services";

/** Appends `rules` in the order given. The rules store would move some of them to the top. */
export function seedRules(
  { database, ids, clock }: Services,
  rules: (RuleDefinition & { enabled?: boolean })[],
): Promise<void> {
  const newRules = rules.map(({ enabled = true, ...definition }) => ({
    ...createRule(definition, ids, getTimestamp(clock)),
    enabled,
  }));
  return database.updateRules((storedRules) => assignPriorities([...storedRules, ...newRules]));
}

export function completeOnboarding({ database }: Services): Promise<void> {
  return database.updateSettings({ onboarded: true });
}
