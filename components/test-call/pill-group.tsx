import { View } from "react-native";

import { FilterPill, Text } from "@/components/ui";

interface PillGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice among labelled pills. */
export function PillGroup<Value>({ label, options, value, onChange }: PillGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <Text variant="secondary" className="px-1">
        {label}
      </Text>
      <View className="flex-row flex-wrap gap-x-1.5">
        {options.map((option) => (
          <FilterPill
            key={String(option.value)}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}
