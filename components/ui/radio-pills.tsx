import { View } from "react-native";

import { mergeClassNames } from "@/lib/class-names";

import { FilterPill } from "./filter-pill";

export interface RadioPillsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

/** One choice among pills, which wrap. */
export function RadioPills<Value>({
  label,
  options,
  value,
  onChange,
  className,
}: RadioPillsProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClassNames("flex-row flex-wrap gap-x-1.5", className)}
    >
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
  );
}
