import { useMutation } from "@tanstack/react-query";

import { useRequestOutgoingAccess } from "@/hooks/use-request-outgoing-access";
import { useAppStores } from "@/hooks/use-stores";
import { ignoreError } from "@/lib/ignore-error";
import type { RuleDefinition } from "@/lib/rules/types";
import { useServices } from "@/lib/services/context";

/** `ruleId` is null for a new rule. The result says whether to suggest a test call. */
export function useSaveRule(ruleId: string | null, shouldEnable: boolean) {
  const { haptics } = useServices();
  const stores = useAppStores();
  const requestOutgoingAccess = useRequestOutgoingAccess();

  async function storeRule(definition: RuleDefinition) {
    const { addRule, updateRule, setRulesEnabled } = stores.rules.getState();
    if (ruleId === null) return addRule(definition);
    const rule = await updateRule(ruleId, definition);
    if (shouldEnable) await setRulesEnabled([ruleId], true);
    return rule;
  }

  return useMutation({
    async mutationFn(definition: RuleDefinition) {
      const rule = await storeRule(definition);

      // The rule is stored, so a failure from here on must not read as a failed save.
      await requestOutgoingAccess(rule).catch(ignoreError);
      const { settings, updateSettings } = stores.settings.getState();
      const suggestsTestCall =
        !settings.hasSuggestedTestCall && rule.actions.some(({ type }) => type === "addHidePrefix");
      if (suggestsTestCall) await updateSettings({ hasSuggestedTestCall: true }).catch(ignoreError);
      return { suggestsTestCall };
    },
    onSuccess: () => haptics.playSuccess(),
    onError: () => haptics.playError(),
  });
}
