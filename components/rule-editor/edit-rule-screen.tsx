import { useRouter } from "expo-router";
import { useState } from "react";

import { Button, EmptyState, Screen, StackHeader } from "@/components/ui";
import { useAppStores } from "@/hooks/use-stores";
import { createRuleDraftFromRule } from "@/lib/rules/draft-defaults";

import { RuleEditor } from "./rule-editor";

export function EditRuleScreen({
  ruleId,
  shouldEnable,
}: {
  ruleId: string;
  shouldEnable: boolean;
}) {
  const router = useRouter();
  const stores = useAppStores();
  // Read once, so that deleting the rule does not show "not found" while the screen closes.
  const [rule] = useState(() => stores.rules.getState().rules.find(({ id }) => id === ruleId));

  if (rule) {
    return (
      <RuleEditor
        initialValues={createRuleDraftFromRule(rule)}
        storedRule={rule}
        shouldEnable={shouldEnable}
      />
    );
  }
  return (
    <Screen header={<StackHeader title="Edit rule" navigationIcon="close" />}>
      <EmptyState icon="rule" title="Rule not found" message="It may have been deleted.">
        <Button label="Go to your rules" onPress={() => router.dismissTo("/")} />
      </EmptyState>
    </Screen>
  );
}
