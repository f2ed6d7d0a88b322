import type { RegionCode } from "@/lib/phone/region";

import { createRuleSchema } from "./schema";
import type { ConditionDefinition } from "./types";

export interface ConditionError {
  paramName: string;
  message: string;
}

export type ConditionValidation =
  { condition: ConditionDefinition; error: null } | { condition: null; error: ConditionError };

/** Validates and normalizes one condition with the rule schema, inside a rule that allows any. */
export function validateCondition(
  draft: ConditionDefinition,
  homeRegion: RegionCode,
): ConditionValidation {
  const { data, error } = createRuleSchema(homeRegion).safeParse({
    name: "Draft",
    direction: "incoming",
    conditions: [draft],
    actions: [{ type: "logOnly" }],
  });
  if (data) return { condition: data.conditions[0]!, error: null };

  // The path is ["conditions", 0, "params", paramName].
  const { path, message } = error.issues[0]!;
  return { condition: null, error: { paramName: String(path[3]), message } };
}
