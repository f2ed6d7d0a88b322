import { Fragment } from "react";
import { type Control, useController } from "react-hook-form";
import { View } from "react-native";

import { Button, FieldError, SectionLabel, SegmentedControl, Text } from "@/components/ui";
import { MAX_CONDITIONS_PER_RULE } from "@/constants/limits";
import { useItemSheet } from "@/hooks/use-item-sheet";
import type { RuleDefinition } from "@/lib/rules/types";

import { ConditionCard } from "./condition-card";
import { ConditionSheet } from "./condition-sheet";

const MATCH_MODE_OPTIONS = [
  { value: "all", label: "All" },
  { value: "any", label: "Any" },
] as const;

export interface SectionProps {
  control: Control<RuleDefinition>;
  /** The form's values, with the current names of their targets. */
  draft: RuleDefinition;
}

export function ConditionsSection({ control, draft }: SectionProps) {
  const { conditions, direction, matchMode } = draft;
  const matchModeField = useController({ control, name: "matchMode" }).field;
  const { field, formState } = useController({ control, name: "conditions" });
  const errors = formState.errors.conditions;
  const { sheet, openSheet, closeSheet, submitItem, removeItem } = useItemSheet(
    conditions,
    field.onChange,
  );

  return (
    <>
      <View className="flex-row items-center justify-between">
        <SectionLabel className="pt-0">If</SectionLabel>
        <SegmentedControl
          compact
          label="Conditions that must match"
          options={MATCH_MODE_OPTIONS}
          value={matchMode}
          onChange={matchModeField.onChange}
        />
      </View>
      {conditions.map((condition, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <Text variant="section" className="-my-1 px-5">
              {matchMode === "all" ? "And" : "Or"}
            </Text>
          )}
          <ConditionCard
            condition={condition}
            direction={direction}
            hasError={errors?.[index] !== undefined}
            onPress={() => openSheet(index)}
          />
          <FieldError message={errors?.[index]?.message} />
        </Fragment>
      ))}
      {conditions.length < MAX_CONDITIONS_PER_RULE ? (
        <Button
          variant="dashed"
          icon="add"
          label="Add condition"
          onPress={() => openSheet(conditions.length)}
        />
      ) : (
        <Text variant="secondary" className="px-1">
          A rule holds at most {MAX_CONDITIONS_PER_RULE} conditions.
        </Text>
      )}
      <FieldError message={errors?.message} />
      <ConditionSheet
        key={sheet.key}
        visible={sheet.isVisible}
        direction={direction}
        initialCondition={sheet.item}
        onSubmit={submitItem}
        onRemove={removeItem}
        onClose={closeSheet}
      />
    </>
  );
}
