import { View } from "react-native";
import { TINT_CLASSES, type Tone } from "@/constants/theme";
import { mergeClassNames } from "@/lib/class-names";
import { Icon, type IconName } from "./icon";

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  shape?: "square" | "round";
  /** Defaults to 40 dp for a square and 44 dp for a round tile. */
  size?: number;
}

export function IconTile({
  icon,
  tone = "primary",
  shape = "square",
  size = shape === "round" ? 44 : 40,
}: IconTileProps) {
  return (
    <View
      className={mergeClassNames(
        "items-center justify-center",
        shape === "round" ? "rounded-full" : "rounded-tile",
        TINT_CLASSES[tone],
      )}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}
