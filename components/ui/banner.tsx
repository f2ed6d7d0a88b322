import { View } from "react-native";

import { TINT_CLASSES, type Tone } from "@/constants/theme";
import { useStackedLayout } from "@/hooks/use-stacked-layout";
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
  const isStacked = useStackedLayout();

  return (
    <View
      // An attached banner mounts whenever its list scrolls, so it is not announced.
      aria-live={attached ? "off" : "polite"}
      className={mergeClassNames(
        isStacked ? "flex-col" : "flex-row items-center",
        !attached && "rounded-xl",
        TINT_CLASSES[tone],
        className,
      )}
    >
      <View
        className={mergeClassNames(
          "min-h-11 shrink grow flex-row items-center gap-2 pl-3.5",
          (isStacked || !actionLabel) && "pr-3.5",
        )}
      >
        {icon && <Icon name={icon} size={attached ? 16 : 18} color={tone} />}
        <Text
          variant={attached ? "secondary" : "body"}
          color={tone}
          className={mergeClassNames("shrink py-2.5", !attached && "font-medium")}
        >
          {message}
        </Text>
      </View>
      {actionLabel ? (
        <Button
          pill
          variant="text"
          color={tone}
          label={actionLabel}
          className={isStacked ? "-mt-3 self-end" : "max-w-[50%]"}
          onPress={onAction}
        />
      ) : null}
    </View>
  );
}
