import { Controller } from "react-hook-form";

import { Card, SegmentedControl, SwitchRow, TextField } from "@/components/ui";
import { DIRECTION_OPTIONS } from "@/constants/directions";
import type { useRuleForm } from "@/hooks/use-rule-form";
import type { RuleDefinition } from "@/lib/rules/types";

import { ActionsSection } from "./actions-section";
import { ConditionsSection } from "./conditions-section";

interface RuleFieldsProps {
  form: ReturnType<typeof useRuleForm>;
  draft: RuleDefinition;
}

export function RuleFields({ form, draft }: RuleFieldsProps) {
  const { control } = form;

  return (
    <>
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Name"
            placeholder="Name this rule"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={(name) => {
              form.stopSuggestingName();
              field.onChange(name);
            }}
          />
        )}
      />
      <SegmentedControl
        label="Direction"
        className="-mb-1"
        options={DIRECTION_OPTIONS}
        value={draft.direction}
        onChange={form.changeDirection}
      />
      <ConditionsSection control={control} draft={draft} />
      <ActionsSection
        control={control}
        draft={draft}
        onMakeOutgoing={() => form.changeDirection("outgoing")}
      />
      <Controller
        control={control}
        name="stopAfterMatch"
        render={({ field }) => (
          <Card className="mt-1.5">
            <SwitchRow
              title="Stop after this rule"
              subtitle="Later rules are skipped when it matches"
              value={field.value}
              onValueChange={field.onChange}
            />
          </Card>
        )}
      />
    </>
  );
}
