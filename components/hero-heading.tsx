import { useWindowDimensions, View } from "react-native";

import { HeroIcon, type IconName, IconTile, Text } from "@/components/ui";

/** In dp at font scale 1. Below it, the large icon would push the text out of view. */
const MIN_HERO_WINDOW_HEIGHT = 740;

interface HeroHeadingProps {
  icon: IconName;
  title: string;
  message: string;
}

export function HeroHeading({ icon, title, message }: HeroHeadingProps) {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_HERO_WINDOW_HEIGHT;

  return (
    <View className="gap-2 pb-4">
      <View className="items-center">
        {isCompact ? <IconTile icon={icon} shape="round" size={56} /> : <HeroIcon icon={icon} />}
      </View>
      <Text
        role="heading"
        variant={isCompact ? "tabTitle" : "display"}
        className={isCompact ? "text-center" : "pt-3 text-center"}
      >
        {title}
      </Text>
      <Text variant={isCompact ? "body" : "lead"} color="muted" className="px-2 text-center">
        {message}
      </Text>
    </View>
  );
}
