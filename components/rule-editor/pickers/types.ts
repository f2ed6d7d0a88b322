import type { ConditionError } from "@/lib/rules/draft-validation";
import type { ConditionDefinition, ConditionOfType, ConditionType } from "@/lib/rules/types";
import type { CallDirection } from "@/lib/services/call-control";

export type ConditionByType = { [Type in ConditionType]: ConditionOfType<Type> };

export interface PickerProps<Type extends ConditionType> {
  condition: ConditionByType[Type];
  direction: CallDirection;
  /** Null until the user has tried to confirm the condition. */
  error: ConditionError | null;
  onChange: (condition: ConditionDefinition) => void;
}
