import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { View } from "react-native";
import { MAX_BAR_TEXT_SCALE } from "@/constants/theme";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

export interface TabDefinition {
  routeName: string;
  title: string;
  icon: IconName;
}

export function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: readonly TabDefinition[] }) {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {tabs.map(({ routeName, title, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? "primary" : "muted";
        return (
          <Touchable
            key={routeName}
            haptic
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            className="min-h-[60px] flex-1 items-center gap-0.5 pb-2 pt-2.5"
            onPress={() => navigation.navigate(routeName)}
          >
            <Icon name={icon} size={24} color={color} />
            <Text
              variant="chip"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
