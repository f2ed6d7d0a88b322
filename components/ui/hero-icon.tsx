import { View } from "react-native";
import { useColors } from "@/hooks/use-colors";
import { Icon, type IconName } from "./icon";

export function HeroIcon({ icon }: { icon: IconName }) {
  const colors = useColors();
  return (
    <View className="h-[148px] w-[148px] items-center justify-center self-center rounded-full bg-primary-tint">
      <View
        className="h-[92px] w-[92px] items-center justify-center rounded-[28px] bg-primary"
        style={{ boxShadow: `0 10px 24px ${colors.primary}4D` }}
      >
        <Icon name={icon} size={48} color="on-primary" />
      </View>
    </View>
  );
}
