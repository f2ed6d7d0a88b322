import type { DocumentDefinition } from "@/lib/storage/document";
import { isRecord } from "@/lib/storage/format";

import type { Rule } from "./types";

/** An empty list of conditions would match every call. */
function isStepList(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    value.length > 0 &&
    value.every((step) => isRecord(step) && typeof step.type === "string" && isRecord(step.params))
  );
}

function isWellFormedRule(value: unknown): boolean {
  return (
    isRecord(value) &&
    typeof value.id === "string" &&
    typeof value.enabled === "boolean" &&
    (value.direction === "incoming" || value.direction === "outgoing") &&
    isStepList(value.conditions) &&
    isStepList(value.actions)
  );
}

export const RULES_DOCUMENT: DocumentDefinition<Rule[]> = {
  key: "rules",
  isWellFormed: (value) => Array.isArray(value) && value.every(isWellFormedRule),
  createDefault: () => [],
};
