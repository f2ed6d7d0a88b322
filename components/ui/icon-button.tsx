import { View } from "react-native";
import type { ContentColor } from "@/constants/theme";
import { mergeClassNames } from "@/lib/class-names";
import { Icon, type IconName } from "./icon";
import { Touchable, type TouchableProps } from "./touchable";

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  /** What a screen reader announces. */
  label: string;
  color?: ContentColor;
  size?: number;
}

export function IconButton({
  icon,
  label,
  color = "primary",
  size = 24,
  className,
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      className={mergeClassNames("h-12 w-12 items-center justify-center rounded-full", className)}
      {...props}
    >
      <View className={props.disabled ? "opacity-40" : "opacity-100"}>
        <Icon name={icon} size={size} color={color} />
      </View>
    </Touchable>
  );
}
