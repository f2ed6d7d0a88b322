import type { ReactNode } from "react";

import type { ConditionDefinition, ConditionOfType, ConditionType } from "@/lib/rules/types";
import type { CallDirection } from "@/lib/services/call-control";

export type ConditionByType = { [Type in ConditionType]: ConditionOfType<Type> };

export interface PickerProps<Type extends ConditionType> {
  condition: ConditionByType[Type];
  direction: CallDirection;
  /** The error of the picker's text field. The sheet shows a list's error above its buttons. */
  textError: string | undefined;
  /** A virtualized picker shows this above its rows. */
  listHeader: ReactNode;
  onChange: (condition: ConditionDefinition) => void;
}
