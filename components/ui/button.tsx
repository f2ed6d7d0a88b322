import { ActivityIndicator, View } from "react-native";
import { getContentColor, type ContentColor } from "@/constants/theme";
import { useColors } from "@/hooks/use-colors";
import { mergeClassNames } from "@/lib/class-names";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

const VARIANTS = {
  primary: { className: "bg-primary", color: "on-primary" },
  tonal: { className: "bg-primary-tint", color: "primary" },
  text: { className: "", color: "primary" },
  danger: { className: "bg-danger-tint", color: "danger" },
  dashed: { className: "min-h-12 border border-dashed border-primary", color: "primary" },
  // For a button on a primary card.
  inverse: { className: "bg-on-primary", color: "primary" },
} satisfies Record<string, { className: string; color: ContentColor }>;

export interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  variant?: keyof typeof VARIANTS;
  /** A compact, fully rounded shape for headers, rows and cards. */
  pill?: boolean;
  icon?: IconName;
  /** Overrides the variant's label and icon color. */
  color?: ContentColor;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
}

export function Button({
  label,
  variant = "primary",
  pill = false,
  icon,
  color = VARIANTS[variant].color,
  loading = false,
  disabled,
  className,
  ...props
}: ButtonProps) {
  const colors = useColors();
  const isSmallLabel = pill || variant === "dashed" || variant === "text";

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      ripple={!pill}
      className={mergeClassNames("min-h-12 justify-center rounded-control", className)}
      {...props}
    >
      <View
        className={mergeClassNames(
          "flex-row items-center justify-center gap-1.5 px-4 py-2",
          pill ? "my-1 min-h-9 rounded-full py-1.5" : "min-h-[50px] rounded-control",
          VARIANTS[variant].className,
          disabled && "opacity-40",
        )}
      >
        {loading && <ActivityIndicator aria-hidden color={getContentColor(colors, color)} />}
        {!loading && icon && <Icon name={icon} size={isSmallLabel ? 18 : 20} color={color} />}
        <Text
          variant={isSmallLabel ? "label" : "rowTitle"}
          color={color}
          className="shrink text-center"
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
