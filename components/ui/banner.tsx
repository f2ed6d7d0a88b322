import { View } from "react-native";
import { TINT_CLASSES, type Tone } from "@/constants/theme";
import { mergeClassNames } from "@/lib/class-names";
import { Button } from "./button";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  actionLabel?: string;
  onAction?: () => void;
  /** Square corners and smaller text, for the bottom edge of a card. */
  attached?: boolean;
  className?: string;
}

export function Banner({
  message,
  tone = "primary",
  icon,
  actionLabel,
  onAction,
  attached = false,
  className,
}: BannerProps) {
  return (
    <View
      className={mergeClassNames(
        "min-h-11 flex-row items-center gap-2 pl-3.5",
        !attached && "rounded-xl",
        !actionLabel && "pr-3.5",
        TINT_CLASSES[tone],
        className,
      )}
    >
      {icon && <Icon name={icon} size={attached ? 16 : 18} color={tone} />}
      <Text
        aria-live="polite"
        variant={attached ? "secondary" : "body"}
        color={tone}
        className={mergeClassNames("flex-1 py-2.5", !attached && "font-medium")}
      >
        {message}
      </Text>
      {actionLabel ? (
        <Button
          pill
          variant="text"
          color={tone}
          label={actionLabel}
          className="max-w-[50%]"
          onPress={onAction}
        />
      ) : null}
    </View>
  );
}
