import type * as z from "zod";

import type { CallDirection } from "@/lib/services/call-control";

import type { actionSchema } from "./action-schema";
import type { conditionSchema } from "./condition-schema";
import type { ruleFieldsSchema } from "./schema";

export type ConditionDefinition = z.output<typeof conditionSchema>;
export type ConditionType = ConditionDefinition["type"];
export type ConditionOfType<Type extends ConditionType> = Extract<
  ConditionDefinition,
  { type: Type }
>;

export type ActionDefinition = z.output<typeof actionSchema>;
export type ActionType = ActionDefinition["type"];

/** What the user edits, exports and imports: a rule without its identity and state. */
export type RuleDefinition = z.output<typeof ruleFieldsSchema>;
export type MatchMode = RuleDefinition["matchMode"];

export type Condition = ConditionDefinition & { id: string };
export type Action = ActionDefinition & { id: string };

export interface Rule extends RuleDefinition {
  id: string;
  conditions: Condition[];
  /** In the order that they run. */
  actions: Action[];
  enabled: boolean;
  /** Ascending within a direction. */
  priority: number;
  /** ISO 8601, like every stored date. */
  createdAt: string;
  updatedAt: string;
  sourcePackId: string | null;
  /** Imported packs that skipped their own copy of this rule, and so depend on it. */
  dependentPackIds?: string[];
  /** Imported with ids from another phone. Saving the rule in the editor clears it. */
  needsReview: boolean;
}

/** Commands resolve once the change is stored, and reject with a `UserError` otherwise. */
export interface RulesState {
  /** Both directions, each in priority order. */
  rules: Rule[];
  /** Adds an enabled rule: first if the user expects it to win (`shouldInsertFirst`), otherwise last. */
  addRule(definition: RuleDefinition): Promise<Rule>;
  updateRule(id: string, definition: RuleDefinition): Promise<Rule>;
  setRulesEnabled(ids: string[], enabled: boolean): Promise<void>;
  /** Resolves with the deleted rule, which `restoreRule` puts back at its old position. */
  deleteRule(id: string): Promise<Rule>;
  restoreRule(rule: Rule): Promise<void>;
  /** Shows the new order at once, and reverts it if the write fails. */
  reorderRules(direction: CallDirection, orderedIds: string[]): Promise<void>;
}
