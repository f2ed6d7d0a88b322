import { createStore } from "zustand/vanilla";

import { MAX_RULE_COUNT } from "@/constants/limits";
import type { CallDirection } from "@/lib/services/call-control";
import { throwSaveError } from "@/lib/storage/errors";
import { getTimestamp, saveWithResult, type StoreServices } from "@/lib/storage/store-services";
import { UserError } from "@/lib/user-error";

import { shouldInsertFirst } from "./default-priority";
import {
  applyRuleOrder,
  assignPriorities,
  assignStepIds,
  createRule,
  insertRule,
} from "./rule-list";
import { createRuleSchema } from "./schema";
import type { Rule, RuleDefinition, RulesState } from "./types";

function getRule(rules: Rule[], id: string): Rule {
  const rule = rules.find((candidate) => candidate.id === id);
  if (!rule) throw new UserError("This rule has been deleted.");
  return rule;
}

function checkCapacity(rules: Rule[]): void {
  if (rules.length < MAX_RULE_COUNT) return;
  throw new UserError(`You can have up to ${MAX_RULE_COUNT} rules. Delete one to make room.`);
}

const omitRule = (rules: Rule[], id: string) => rules.filter((rule) => rule.id !== id);
const insertAtDefaultPriority = (rules: Rule[], rule: Rule) =>
  insertRule(rules, rule, shouldInsertFirst(rule) ? 0 : Infinity);

export function createRulesStore({ database, clock, ids }: StoreServices, initialRules: Rule[]) {
  let storedRules = initialRules;
  /** Reorders that are shown while their write is in progress. */
  const pendingOrders = new Set<{ direction: CallDirection; orderedIds: string[] }>();

  function showRules(): void {
    const rules = [...pendingOrders].reduce(
      (result, { direction, orderedIds }) => applyRuleOrder(result, direction, orderedIds),
      storedRules,
    );
    store.setState({ rules });
  }

  const saveRules = (update: (rules: Rule[]) => Rule[]) =>
    database.updateRules(update).catch(throwSaveError);

  const saveRule = (update: (rules: Rule[]) => [rules: Rule[], result: Rule]) =>
    saveWithResult(database.updateRules, update);

  async function parseDefinition(definition: RuleDefinition): Promise<RuleDefinition> {
    const { settings } = await database.loadConfiguration();
    const result = createRuleSchema(settings.homeRegion).safeParse(definition);
    if (result.success) return result.data;
    throw new UserError(result.error.issues[0]?.message ?? "This rule isn’t complete.");
  }

  const store = createStore<RulesState>(() => ({
    rules: initialRules,

    async addRule(definition) {
      const rule = createRule(await parseDefinition(definition), ids, getTimestamp(clock));
      return saveRule((rules) => {
        checkCapacity(rules);
        const nextRules = insertAtDefaultPriority(rules, rule);
        return [nextRules, getRule(nextRules, rule.id)];
      });
    },

    async updateRule(id, definition) {
      const fields = assignStepIds(await parseDefinition(definition), ids);
      return saveRule((rules) => {
        const current = getRule(rules, id);
        const rule = { ...current, ...fields, needsReview: false, updatedAt: getTimestamp(clock) };
        const nextRules =
          rule.direction === current.direction
            ? rules.map((other) => (other === current ? rule : other))
            : insertAtDefaultPriority(omitRule(rules, id), rule);
        return [nextRules, getRule(nextRules, id)];
      });
    },

    setRulesEnabled: (ruleIds, enabled) =>
      saveRules((rules) =>
        rules.map((rule) =>
          ruleIds.includes(rule.id) ? { ...rule, enabled, updatedAt: getTimestamp(clock) } : rule,
        ),
      ),

    deleteRule: (id) =>
      saveRule((rules) => [assignPriorities(omitRule(rules, id)), getRule(rules, id)]),

    restoreRule: (rule) =>
      saveRules((rules) => {
        if (rules.some(({ id }) => id === rule.id)) return rules;
        checkCapacity(rules);
        return insertRule(rules, rule, rule.priority);
      }),

    async reorderRules(direction, orderedIds) {
      const order = { direction, orderedIds };
      pendingOrders.add(order);
      showRules();
      try {
        await saveRules((rules) => applyRuleOrder(rules, direction, orderedIds));
      } finally {
        pendingOrders.delete(order);
        showRules();
      }
    },
  }));

  database.subscribe((event) => {
    if (event.type !== "configurationChanged") return;
    storedRules = event.configuration.rules;
    showRules();
  });
  return store;
}
