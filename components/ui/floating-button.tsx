import { View } from "react-native";

import { MAX_BAR_TEXT_SCALE } from "@/constants/theme";
import { useColors } from "@/hooks/use-colors";

import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
}

/** A screen's main action. Pass it as `Screen`'s `floatingButton`, which positions it. */
export function FloatingButton({ label, onPress }: FloatingButtonProps) {
  const colors = useColors();
  return (
    <View className="self-end rounded-card" style={{ boxShadow: `0 6px 16px ${colors.primary}4D` }}>
      <Touchable
        haptic
        aria-label={label}
        className="min-h-[52px] flex-row items-center gap-1.5 rounded-card bg-primary py-2 pl-4 pr-5"
        onPress={onPress}
      >
        <Icon name="add" size={22} color="on-primary" />
        <Text variant="rowTitle" maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE} color="on-primary">
          {label}
        </Text>
      </Touchable>
    </View>
  );
}
