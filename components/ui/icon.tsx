import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { getContentColor, type ContentColor } from "@/constants/theme";
import { useColors } from "@/hooks/use-colors";

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
}

/** A decorative icon. Screen readers skip it, so the control around it needs a label. */
export function Icon({ name, size = 20, color = "foreground" }: IconProps) {
  const colors = useColors();
  return (
    <MaterialIcons aria-hidden name={name} size={size} color={getContentColor(colors, color)} />
  );
}
