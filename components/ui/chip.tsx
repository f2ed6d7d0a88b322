import { View } from "react-native";
import { TINT_CLASSES, type Tone } from "@/constants/theme";
import { mergeClassNames } from "@/lib/class-names";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

/** A status label. In a column, give it a `self-*` class so that it does not stretch. */
export function Chip({ label, tone = "neutral", icon, className }: ChipProps) {
  return (
    <View
      className={mergeClassNames(
        "flex-row items-center gap-1 rounded-lg px-2 py-0.5",
        TINT_CLASSES[tone],
        className,
      )}
    >
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="chip" color={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
