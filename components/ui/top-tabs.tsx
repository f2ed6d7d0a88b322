import { View } from "react-native";
import { MAX_BAR_TEXT_SCALE } from "@/constants/theme";
import { useStackedLayout } from "@/hooks/use-stacked-layout";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface TopTabsProps<Value> {
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Underlined tabs below a header. */
export function TopTabs<Value extends string>({ options, value, onChange }: TopTabsProps<Value>) {
  const isStacked = useStackedLayout();
  return (
    <View role="tablist" className="flex-row border-b border-border">
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? "primary" : "muted";
        return (
          <Touchable
            key={option.value}
            haptic
            role="tab"
            aria-selected={isSelected}
            className="min-h-12 flex-1 flex-row items-center justify-center gap-1.5 p-2"
            onPress={() => onChange(option.value)}
          >
            {option.icon && !isStacked && <Icon name={option.icon} size={17} color={color} />}
            <Text
              variant="label"
              color={color}
              maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
              className="shrink"
            >
              {option.label}
            </Text>
            {isSelected && <View className="absolute bottom-0 left-0 right-0 h-[3px] bg-primary" />}
          </Touchable>
        );
      })}
    </View>
  );
}
