import { useMutation } from "@tanstack/react-query";
import { useRouter } from "expo-router";

import { ImportSheet } from "@/components/imports/import-sheet";
import { Button, FieldError, GroupedCard, SectionLabel, Text } from "@/components/ui";
import type { PackImport } from "@/hooks/use-pack-import";
import { useRequestOutgoingAccess } from "@/hooks/use-request-outgoing-access";
import { useSnackbar } from "@/hooks/use-snackbar";
import { useRulesStore } from "@/hooks/use-stores";
import { ignoreError } from "@/lib/ignore-error";
import { listPackRules } from "@/lib/packs/imported-packs";
import type { Rule } from "@/lib/rules/types";
import { formatCount } from "@/lib/text";
import { getUserMessage } from "@/lib/user-error";

import { PackRuleRow } from "./pack-rule-row";

const MAX_LISTED_RULE_COUNT = 5;

function DisabledRules({ rules }: { rules: Rule[] }) {
  const unlistedCount = rules.length - MAX_LISTED_RULE_COUNT;
  return (
    <>
      <SectionLabel>Off until you turn {rules.length === 1 ? "it" : "them"} on</SectionLabel>
      <GroupedCard>
        {rules.slice(0, MAX_LISTED_RULE_COUNT).map((rule) => (
          <PackRuleRow key={rule.id} rule={rule} />
        ))}
      </GroupedCard>
      {unlistedCount > 0 && (
        <Text variant="secondary" className="px-1">
          And {formatCount(unlistedCount, "more rule")}
        </Text>
      )}
    </>
  );
}

/** The import sheet, whose result offers to turn on the pack's rules. */
export function PackImportSheet({ flow, lastPack, importPack }: PackImport) {
  const router = useRouter();
  const { rules, setRulesEnabled } = useRulesStore();
  const { showSnackbar } = useSnackbar();
  const requestOutgoingAccess = useRequestOutgoingAccess();
  const packRules = lastPack ? listPackRules(rules, lastPack.id) : [];
  const disabledRules = packRules.filter((rule) => !rule.enabled && !rule.needsReview);
  const hasDisabledRules = disabledRules.length > 0;

  const enableRules = useMutation({
    mutationFn: (selectedRules: Rule[]) =>
      setRulesEnabled(
        selectedRules.map(({ id }) => id),
        true,
      ),
    async onSuccess(_result, selectedRules) {
      flow.closeSheet();
      const outgoingRule = selectedRules.find(({ direction }) => direction === "outgoing");
      // The rules are enabled either way, and their cards report a missing permission.
      if (outgoingRule) await requestOutgoingAccess(outgoingRule).catch(ignoreError);
      const direction = outgoingRule?.direction ?? "incoming";
      showSnackbar({
        message: `${formatCount(selectedRules.length, "rule is", "rules are")} on`,
        actionLabel: "View",
        onAction: () => router.dismissTo({ pathname: "/", params: { direction } }),
      });
    },
  });

  const enableFooter = (
    <>
      <FieldError message={enableRules.error && getUserMessage(enableRules.error)} />
      <Button
        haptic
        label={`Turn on ${formatCount(disabledRules.length, "rule")}`}
        loading={enableRules.isPending}
        onPress={() => enableRules.mutate(disabledRules)}
      />
      <Button variant="text" label="Not now" onPress={flow.closeSheet} />
    </>
  );

  return (
    <ImportSheet
      flow={flow}
      retryLabel="Retry"
      resultContent={hasDisabledRules && <DisabledRules rules={disabledRules} />}
      resultFooter={hasDisabledRules ? enableFooter : undefined}
      onRetry={() => lastPack && importPack(lastPack)}
    />
  );
}
