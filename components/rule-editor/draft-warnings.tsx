import { Banner } from "@/components/ui";
import { useApplyRemedy } from "@/hooks/use-apply-remedy";
import { useRulesStore } from "@/hooks/use-stores";
import { insertDraft } from "@/lib/preview/draft";
import type { RuleDefinition } from "@/lib/rules/types";
import { type DeviceStatus, listRuleWarnings } from "@/lib/rules/warnings";

interface DraftWarningsProps {
  draft: RuleDefinition;
  ruleId: string | null;
  deviceStatus: DeviceStatus;
}

/** The warnings that the rule's card would show once the draft is saved and enabled. */
export function DraftWarnings({ draft, ruleId, deviceStatus }: DraftWarningsProps) {
  const applyRemedy = useApplyRemedy();
  const storedRules = useRulesStore((state) => state.rules);
  if (draft.conditions.length === 0) return null;
  const { draft: rule, rules } = insertDraft(storedRules, draft, ruleId);

  return listRuleWarnings(rule, rules, deviceStatus).map(({ message, remedy }) => (
    <Banner
      key={message}
      tone="warning"
      icon="warning"
      message={message}
      {...(remedy !== null &&
        remedy !== "editor" && { actionLabel: "Fix", onAction: () => applyRemedy(remedy) })}
    />
  ));
}
