import { useState } from "react";

import { RuleSummary } from "@/components/rules/rule-summary";
import { Banner, Button, ConfirmDialog, FieldError, Screen, StackHeader } from "@/components/ui";
import { MAX_RULE_COUNT } from "@/constants/limits";
import { useDeviceStatus } from "@/hooks/use-device-status";
import { useEditorExit } from "@/hooks/use-editor-exit";
import { useRuleForm } from "@/hooks/use-rule-form";
import { useSaveRule } from "@/hooks/use-save-rule";
import { useStackedLayout } from "@/hooks/use-stacked-layout";
import { useRulesStore } from "@/hooks/use-stores";
import { applyCurrentNames } from "@/lib/rules/targets";
import type { Rule, RuleDefinition } from "@/lib/rules/types";
import { getUserMessage } from "@/lib/user-error";

import { DeleteRuleButton } from "./delete-rule-button";
import { DraftWarnings } from "./draft-warnings";
import { ReplayCard } from "./replay-card";
import { RuleFields } from "./rule-fields";

interface RuleEditorProps {
  initialValues: RuleDefinition;
  /** The rule being edited; absent for a new one. */
  storedRule?: Rule;
  /** Saving also switches the stored rule on. */
  shouldEnable?: boolean;
}

export function RuleEditor({ initialValues, storedRule, shouldEnable = false }: RuleEditorProps) {
  const ruleId = storedRule?.id ?? null;
  const form = useRuleForm(initialValues);
  const deviceStatus = useDeviceStatus([form.values]);
  const draft = applyCurrentNames(form.values, deviceStatus.targets);
  const save = useSaveRule(ruleId, shouldEnable);
  const exit = useEditorExit(form.isDirty && !save.isSuccess);
  const isListFull = useRulesStore(({ rules }) => rules.length >= MAX_RULE_COUNT);
  const [isSuggestingTestCall, setIsSuggestingTestCall] = useState(false);

  function finishEditing(nextRoute?: string) {
    setIsSuggestingTestCall(false);
    exit.exitToRules({ direction: draft.direction, nextRoute });
  }

  const submitRule = form.handleSubmit((definition) =>
    save.mutate(applyCurrentNames(definition, deviceStatus.targets), {
      onSuccess: ({ suggestsTestCall }) =>
        suggestsTestCall ? setIsSuggestingTestCall(true) : finishEditing(),
    }),
  );
  const isSaving = save.isPending || save.isSuccess;
  const errorMessage = form.submitError ?? (save.error && getUserMessage(save.error));
  // A fixed summary in large text would leave no room for the form.
  const isSummaryFixed = !useStackedLayout();

  return (
    <Screen
      header={
        <StackHeader
          title={storedRule ? "Edit rule" : "New rule"}
          navigationIcon="close"
          actions={
            <Button
              pill
              label="Save"
              loading={save.isPending}
              disabled={save.isSuccess}
              onPress={() => submitRule()}
            />
          }
        />
      }
      footer={
        (isSummaryFixed || errorMessage !== null) && (
          <>
            <FieldError message={errorMessage} />
            {isSummaryFixed && <RuleSummary rule={draft} numberOfLines={3} />}
          </>
        )
      }
    >
      {storedRule?.needsReview && (
        <Banner
          icon="fact-check"
          message="This rule was imported. Check that it names the right contacts, groups, calendars and SIMs, then save."
        />
      )}
      {!storedRule && isListFull && !isSaving && (
        <Banner
          tone="warning"
          icon="warning"
          message={`You have ${MAX_RULE_COUNT} rules, the most that fit. Delete one before adding another.`}
        />
      )}
      <RuleFields form={form} draft={draft} />
      {!isSummaryFixed && <RuleSummary rule={draft} className="p-1" />}
      {/* Once stored, a new rule would be compared with itself. */}
      {!isSaving && <DraftWarnings draft={draft} ruleId={ruleId} deviceStatus={deviceStatus} />}
      {!isSaving && <ReplayCard draft={draft} ruleId={ruleId} />}
      {storedRule && (
        <DeleteRuleButton
          rule={storedRule}
          onDeleted={() => exit.exitToRules({ direction: storedRule.direction })}
        />
      )}
      <ConfirmDialog
        destructive
        visible={exit.isConfirmingDiscard}
        title="Discard your changes?"
        message="They haven’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={exit.discardChanges}
        onCancel={exit.cancelDiscard}
      />
      <ConfirmDialog
        visible={isSuggestingTestCall}
        title="Saved. Now try a test call"
        message="Carriers hide numbers in different ways. Before you rely on this rule, call someone you trust and ask what their phone shows."
        confirmLabel="Show me how"
        cancelLabel="Later"
        onConfirm={() => finishEditing("/guide/test-hide-prefix")}
        onCancel={() => finishEditing()}
      />
    </Screen>
  );
}
