import { View } from "react-native";
import { mergeClassNames } from "@/lib/class-names";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

interface FilterPillProps extends Omit<TouchableProps, "children"> {
  label: string;
  selected: boolean;
  icon?: IconName;
  /** "radio" for one of several, "button" for a pill that opens a picker. */
  role?: "checkbox" | "radio" | "button";
}

/** Its 48 dp target includes vertical spacing, so wrapped rows need only `gap-x-1.5`. */
export function FilterPill({
  label,
  selected,
  icon,
  role = "checkbox",
  ...props
}: FilterPillProps) {
  const color = selected ? "on-primary" : "muted";
  return (
    <Touchable
      haptic
      ripple={false}
      role={role}
      aria-label={label}
      aria-checked={role === "button" ? undefined : selected}
      className="min-h-12 min-w-12 max-w-full justify-center py-1"
      {...props}
    >
      <View
        className={mergeClassNames(
          "min-h-[34px] flex-row items-center justify-center gap-1.5 rounded-3xl border px-3.5 py-1",
          selected ? "border-primary bg-primary" : "border-border bg-surface",
        )}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="secondary" color={color} className="shrink font-semibold">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
