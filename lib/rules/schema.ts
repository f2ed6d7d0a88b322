import * as z from "zod";

import { MAX_CONDITIONS_PER_RULE, MAX_RULE_NAME_LENGTH } from "@/constants/limits";
import { parseNormalizedPattern, parsePattern, type PatternResult } from "@/lib/phone/pattern";
import type { RegionCode } from "@/lib/phone/region";

import { actionSchema } from "./action-schema";
import { areActionsConflicting, isActionAllowed, isConditionAllowed } from "./compatibility";
import { conditionSchema } from "./condition-schema";

const MAX_ACTIONS_PER_RULE = 8;

/** The fields of a rule, without the checks that span several of them. */
export const ruleFieldsSchema = z.object({
  name: z
    .string("Enter a name")
    .trim()
    .min(1, "Enter a name")
    .max(MAX_RULE_NAME_LENGTH, `At most ${MAX_RULE_NAME_LENGTH} characters`),
  direction: z.enum(["incoming", "outgoing"]),
  matchMode: z.enum(["all", "any"]).default("all"),
  stopAfterMatch: z.boolean().default(false),
  conditions: z
    .array(conditionSchema)
    .min(1, "Add at least one condition")
    .max(MAX_CONDITIONS_PER_RULE, `At most ${MAX_CONDITIONS_PER_RULE} conditions`),
  actions: z.array(actionSchema).min(1, "Add at least one action").max(MAX_ACTIONS_PER_RULE),
});

type RuleFields = z.output<typeof ruleFieldsSchema>;
type PatternParser = (input: string) => PatternResult;

function checkCompatibility(rule: RuleFields, context: z.RefinementCtx): void {
  const directionMessage = `Not available for ${rule.direction} calls`;

  rule.conditions.forEach(({ type }, index) => {
    if (isConditionAllowed(type, rule.direction)) return;
    context.addIssue({ code: "custom", path: ["conditions", index], message: directionMessage });
  });

  rule.actions.forEach(({ type }, index) => {
    const path = ["actions", index];
    const earlierActions = rule.actions.slice(0, index);
    if (!isActionAllowed(type, rule.direction)) {
      context.addIssue({ code: "custom", path, message: directionMessage });
    } else if (earlierActions.some((earlier) => areActionsConflicting(earlier.type, type))) {
      context.addIssue({ code: "custom", path, message: "Conflicts with an earlier action" });
    }
  });
}

function normalizePatterns(rule: RuleFields, parseInput: PatternParser, context: z.RefinementCtx) {
  const conditions = rule.conditions.map((condition, index) => {
    if (condition.type !== "numberMatches") return condition;
    const result = parseInput(condition.params.pattern);
    if (result.isValid) return { ...condition, params: { pattern: result.normalized } };
    const path = ["conditions", index, "params", "pattern"];
    context.addIssue({ code: "custom", path, message: result.message });
    return condition;
  });
  return { ...rule, conditions };
}

function defineRuleSchema(parseInput: PatternParser) {
  return ruleFieldsSchema
    .superRefine(checkCompatibility)
    .transform((rule, context) => normalizePatterns(rule, parseInput, context));
}

/**
 * The one schema for rules from the editor, a file or a pack. It drops unknown fields and
 * normalizes number patterns for `homeRegion`. Issue messages are written for the user.
 */
export function createRuleSchema(homeRegion: RegionCode) {
  return defineRuleSchema((input) => parsePattern(input, homeRegion));
}

/** The same checks for a rule whose patterns are already normalized, in any home region. */
export const normalizedRuleSchema = defineRuleSchema(parseNormalizedPattern);
