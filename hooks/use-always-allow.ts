import { useMutation } from "@tanstack/react-query";
import { useMemo } from "react";

import { useRulesStore } from "@/hooks/use-stores";
import { buildAllowRule, isAllowRuleDecisive } from "@/lib/history/caller";
import { findDuplicateRule } from "@/lib/rules/fingerprint";

/** Puts an allow rule for `pattern` at the top, reusing an existing one instead of adding another. */
export function useAlwaysAllow(pattern: string, callerName: string) {
  const { rules, addRule, setRulesEnabled, reorderRules } = useRulesStore();
  const definition = useMemo(() => buildAllowRule(pattern, callerName), [pattern, callerName]);
  const existingRule = useMemo(() => findDuplicateRule(rules, definition), [rules, definition]);

  const mutation = useMutation({
    async mutationFn() {
      if (!existingRule) {
        await addRule(definition);
        return;
      }
      const otherIds = rules
        .filter((rule) => rule.direction === "incoming" && rule !== existingRule)
        .map(({ id }) => id);
      await reorderRules("incoming", [existingRule.id, ...otherIds]);
      await setRulesEnabled([existingRule.id], true);
    },
  });

  return {
    /** The rule that already lets this caller through. */
    allowRule: existingRule && isAllowRuleDecisive(existingRule, rules) ? existingRule : null,
    mutation,
  };
}
