import { View } from "react-native";

import { HeroIcon, type IconName, Text } from "@/components/ui";

interface HeroHeadingProps {
  icon: IconName;
  title: string;
  message: string;
}

export function HeroHeading({ icon, title, message }: HeroHeadingProps) {
  return (
    <View className="gap-2 pb-4">
      <HeroIcon icon={icon} />
      <Text role="heading" variant="display" className="pt-3 text-center">
        {title}
      </Text>
      <Text variant="lead" color="muted" className="px-2 text-center">
        {message}
      </Text>
    </View>
  );
}
