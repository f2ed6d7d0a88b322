import { Card, SwitchRow, Text } from "@/components/ui";
import { CONDITION_APPEARANCES } from "@/constants/rule-appearance";
import type { ConditionType } from "@/lib/rules/types";

import { ConditionPicker, hasVirtualizedPicker } from "./pickers/condition-picker";
import type { PickerProps } from "./pickers/types";

/** A condition's picker and its NOT switch. */
export function ConditionFields(props: Omit<PickerProps<ConditionType>, "listHeader">) {
  const { condition, onChange } = props;
  const { type, negate } = condition;

  const negationRow = (
    <SwitchRow
      title="NOT"
      subtitle="Match when this isn’t true"
      value={negate}
      onValueChange={(value) => onChange({ ...condition, negate: value })}
    />
  );

  if (hasVirtualizedPicker(type)) {
    const listHeader = <Card className="mx-3 mb-1 mt-0.5">{negationRow}</Card>;
    return <ConditionPicker type={type} pickerProps={{ ...props, listHeader }} />;
  }
  return (
    <>
      <Text color="muted" className="px-1">
        {CONDITION_APPEARANCES[type].description}
      </Text>
      <ConditionPicker type={type} pickerProps={{ ...props, listHeader: null }} />
      {/* "Not any call" could never match. */}
      {(type !== "anyCall" || negate) && <Card>{negationRow}</Card>}
    </>
  );
}
