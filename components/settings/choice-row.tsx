import { useState } from "react";

import { BottomSheet, GroupedCard, ListRow, SelectableRow, Text } from "@/components/ui";
import type { TileAppearance } from "@/constants/rule-appearance";

interface ChoiceRowProps<Value> extends TileAppearance {
  title: string;
  /** Shown in the sheet, above the options. */
  description: string;
  options: readonly { value: Value; label: string; subtitle?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the current option, and opens a sheet with all of them. */
export function ChoiceRow<Value>({
  description,
  options,
  value,
  onChange,
  ...rowProps
}: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(optionValue: Value) {
    setIsOpen(false);
    if (optionValue !== value) onChange(optionValue);
  }

  return (
    <>
      <ListRow
        chevron
        {...rowProps}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet visible={isOpen} title={rowProps.title} onClose={() => setIsOpen(false)}>
        <Text color="muted" className="px-1 pb-1">
          {description}
        </Text>
        <GroupedCard role="radiogroup" aria-label={rowProps.title}>
          {options.map((option) => (
            <SelectableRow
              key={option.label}
              role="radio"
              title={option.label}
              subtitle={option.subtitle}
              selected={option.value === value}
              onPress={() => selectOption(option.value)}
            />
          ))}
        </GroupedCard>
      </BottomSheet>
    </>
  );
}
