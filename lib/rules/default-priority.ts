import { isSimAction } from "@/lib/rules/compatibility";

import type { RuleDefinition } from "./types";

/** Whether a new rule goes above the others: users expect an exception to take precedence. */
export function shouldInsertFirst({ direction, conditions, actions }: RuleDefinition): boolean {
  if (direction === "incoming") return actions.some(({ type }) => type === "allow");
  return (
    actions.some(({ type }) => isSimAction(type)) &&
    conditions.some(({ type, negate }) => !negate && (type === "contactIs" || type === "inGroup"))
  );
}
