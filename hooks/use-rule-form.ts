import { useEffect, useState } from "react";
import { useForm, useWatch } from "react-hook-form";

import { useHomeRegion } from "@/hooks/use-stores";
import { createRuleResolver } from "@/lib/rules/form-resolver";
import { suggestRuleName } from "@/lib/rules/name-suggestion";
import type { RuleDefinition } from "@/lib/rules/types";
import type { CallDirection } from "@/lib/services/call-control";

const VALIDATED_FIELD_NAMES = ["name", "conditions", "actions"] as const;

/** "name", "name and actions", "name, conditions and actions". */
function formatFieldNames(names: string[]): string {
  return [names.slice(0, -1).join(", "), names.at(-1)].filter(Boolean).join(" and ");
}

export function useRuleForm(initialValues: RuleDefinition) {
  const homeRegion = useHomeRegion();
  const { control, formState, handleSubmit, setValue, trigger } = useForm<RuleDefinition>({
    defaultValues: initialValues,
    resolver: createRuleResolver(homeRegion),
    mode: "onChange",
  });
  const values = useWatch({ control }) as RuleDefinition;

  const [isNameTyped, setIsNameTyped] = useState(initialValues.name !== "");
  const suggestedName = isNameTyped ? null : suggestRuleName(values);
  useEffect(() => {
    if (suggestedName === null) return;
    setValue("name", suggestedName, { shouldValidate: suggestedName !== "" });
  }, [suggestedName, setValue]);

  /** Conditions and actions that the new direction lacks stay, with an error, for the user to remove. */
  function changeDirection(direction: CallDirection) {
    setValue("direction", direction, { shouldDirty: true });
    if (values.conditions.length > 0) void trigger("conditions");
    if (values.actions.length > 0) void trigger("actions");
  }

  const invalidFieldNames = VALIDATED_FIELD_NAMES.filter((name) => formState.errors[name]);

  return {
    control,
    values,
    isDirty: formState.isDirty,
    /** Names the invalid fields after a refused save, since they may be scrolled out of view. */
    submitError:
      formState.isSubmitted && invalidFieldNames.length > 0
        ? `Not saved. Check the ${formatFieldNames(invalidFieldNames)}.`
        : null,
    handleSubmit,
    changeDirection,
    stopSuggestingName: () => setIsNameTyped(true),
  };
}
