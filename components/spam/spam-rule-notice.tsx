import { useMutation } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import { memo } from "react";
import { View } from "react-native";

import { RuleSummary } from "@/components/rules/rule-summary";
import { Banner, Button, Card, IconTile, Text, useSnackbar } from "@/components/ui";
import { usePermissionStatuses } from "@/hooks/use-device-queries";
import { useLicenseStatus } from "@/hooks/use-license-status";
import { useRequestPermission } from "@/hooks/use-request-permission";
import { useRulesStore } from "@/hooks/use-stores";
import { findDuplicateRule } from "@/lib/rules/fingerprint";
import type { RuleDefinition } from "@/lib/rules/types";
import { buildSpamRule, isWorkingSpamRule } from "@/lib/spam/spam-rule";
import { getUserMessage } from "@/lib/user-error";

function SuggestedRuleCard(props: { definition: RuleDefinition; className?: string }) {
  const { definition, className } = props;
  const { rules, addRule, setRulesEnabled } = useRulesStore();
  const { showSnackbar } = useSnackbar();
  const disabledRule = findDuplicateRule(rules, definition);

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      if (disabledRule) await setRulesEnabled([disabledRule.id], true);
      else await addRule(definition);
      showSnackbar({ message: `“${(disabledRule ?? definition).name}” is on` });
    },
    onError: (error) => showSnackbar({ message: getUserMessage(error) }),
  });

  return (
    <Card className={className}>
      <View className="flex-row gap-3 px-3.5 pt-3">
        <IconTile icon="warning" tone="warning" />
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

/** Says why listed numbers still ring, with the one tap that fixes it. Nothing when they don't. */
export const SpamRuleNotice = memo(function SpamRuleNotice({ className }: { className?: string }) {
  const router = useRouter();
  const rules = useRulesStore((state) => state.rules);
  const license = useLicenseStatus();
  const { data: statuses } = usePermissionStatuses();
  const requestPermission = useRequestPermission();

  if (!statuses) return null;
  if (!rules.some((rule) => isWorkingSpamRule(rule, statuses))) {
    return <SuggestedRuleCard definition={buildSpamRule(statuses)} className={className} />;
  }
  if (statuses.callScreening !== "granted") {
    return (
      <Banner
        tone="danger"
        icon="error"
        message="Call screening is off, so spam numbers still ring"
        actionLabel="Fix"
        className={className}
        onAction={() => requestPermission("callScreening")}
      />
    );
  }
  if (license.status !== "expired") return null;
  return (
    <Banner
      tone="warning"
      icon="lock"
      message="Your trial has ended, so spam numbers still ring"
      actionLabel="Unlock"
      className={className}
      onAction={() => router.push("/purchase")}
    />
  );
});
