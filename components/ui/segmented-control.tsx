import { View } from "react-native";
import { mergeClassNames } from "@/lib/class-names";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sizes the segments to their labels instead of filling the width. */
  compact?: boolean;
  className?: string;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  compact = false,
  className,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClassNames("flex-row px-[3px]", className)}
    >
      {/* The track is inset so that the segments keep 48 dp targets. */}
      <View className="absolute bottom-1 left-0 right-0 top-1 rounded-xl bg-neutral-tint" />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            haptic
            ripple={false}
            role="radio"
            aria-checked={isSelected}
            className={mergeClassNames("min-h-12 py-[7px]", compact ? "min-w-[68px]" : "flex-1")}
            onPress={() => !isSelected && onChange(option.value)}
          >
            <View
              className={mergeClassNames(
                "grow justify-center rounded-[9px] px-2 py-1",
                isSelected ? "bg-segment" : "bg-transparent",
              )}
            >
              <Text
                variant="label"
                color={isSelected ? "primary" : "muted"}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
