import { useRouter } from "expo-router";

import { useErrorSnackbar } from "@/hooks/use-error-snackbar";
import { useRequestOutgoingAccess } from "@/hooks/use-request-outgoing-access";
import { useSnackbar } from "@/hooks/use-snackbar";
import { useAppStores } from "@/hooks/use-stores";
import type { Rule } from "@/lib/rules/types";
import type { CallDirection } from "@/lib/services/call-control";

/** What the user can do to a rule outside the editor. A failed write is shown in a snackbar. */
export function useRuleCommands() {
  const router = useRouter();
  const getRulesState = useAppStores().rules.getState;
  const { showSnackbar } = useSnackbar();
  const requestOutgoingAccess = useRequestOutgoingAccess();
  const showError = useErrorSnackbar();

  function openRule({ id }: Rule) {
    router.navigate({ pathname: "/rule/[id]", params: { id } });
  }

  async function setRuleEnabled(rule: Rule, enabled: boolean) {
    if (enabled && rule.needsReview) {
      router.navigate({ pathname: "/rule/[id]", params: { id: rule.id, enable: "true" } });
      return;
    }
    try {
      await getRulesState().setRulesEnabled([rule.id], enabled);
      if (enabled) await requestOutgoingAccess(rule);
    } catch (error) {
      showError(error);
    }
  }

  /** Resolves with whether the rule was deleted. */
  async function deleteRule({ id }: Rule): Promise<boolean> {
    try {
      const deletedRule = await getRulesState().deleteRule(id);
      showSnackbar({
        message: `Deleted “${deletedRule.name}”`,
        actionLabel: "Undo",
        onAction: () => getRulesState().restoreRule(deletedRule).catch(showError),
      });
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  }

  function reorderRules(direction: CallDirection, orderedRules: Rule[]) {
    const orderedIds = orderedRules.map(({ id }) => id);
    getRulesState().reorderRules(direction, orderedIds).catch(showError);
  }

  function moveRule(rule: Rule, offset: -1 | 1) {
    const orderedRules = getRulesState().rules.filter(
      ({ id, direction }) => direction === rule.direction && id !== rule.id,
    );
    orderedRules.splice(rule.priority + offset, 0, rule);
    reorderRules(rule.direction, orderedRules);
  }

  return { openRule, setRuleEnabled, deleteRule, reorderRules, moveRule };
}
