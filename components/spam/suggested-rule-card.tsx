import { useMutation } from "@tanstack/react-query";
import { View } from "react-native";

import { RuleSummary } from "@/components/rules/rule-summary";
import { Button, Card, IconTile, Text } from "@/components/ui";
import { useErrorSnackbar } from "@/hooks/use-error-snackbar";
import { useSnackbar } from "@/hooks/use-snackbar";
import { useStackedLayout } from "@/hooks/use-stacked-layout";
import { useRulesStore } from "@/hooks/use-stores";
import { findDuplicateRule } from "@/lib/rules/fingerprint";
import type { RuleDefinition } from "@/lib/rules/types";

export function SuggestedRuleCard(props: { definition: RuleDefinition; className?: string }) {
  const { definition, className } = props;
  const { rules, addRule, setRulesEnabled } = useRulesStore();
  const { showSnackbar } = useSnackbar();
  const showError = useErrorSnackbar();
  const isStacked = useStackedLayout();
  const disabledRule = findDuplicateRule(rules, definition);

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      if (disabledRule) await setRulesEnabled([disabledRule.id], true);
      else await addRule(definition);
      showSnackbar({ message: `“${(disabledRule ?? definition).name}” is on` });
    },
    onError: showError,
  });

  return (
    <Card className={className}>
      <View className="flex-row gap-3 px-3.5 pt-3">
        {!isStacked && <IconTile icon="warning" tone="warning" />}
        <View className="flex-1 gap-0.5">
          <Text variant="rowTitle">No rule blocks your spam list</Text>
          <Text variant="secondary">These numbers still ring until this rule is on:</Text>
          <RuleSummary rule={definition} color="foreground" />
          <Button
            pill
            haptic
            variant="tonal"
            label={disabledRule ? "Turn on rule" : "Add rule"}
            loading={isPending}
            className="mb-1.5 self-start"
            onPress={() => mutate()}
          />
        </View>
      </View>
    </Card>
  );
}
