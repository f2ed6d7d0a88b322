import type { ReactNode } from "react";
import { View } from "react-native";
import type { Tone } from "@/constants/theme";
import { useStackedLayout } from "@/hooks/use-stacked-layout";
import { mergeClassNames } from "@/lib/class-names";
import { HeroIcon } from "./hero-icon";
import type { IconName } from "./icon";
import { IconTile } from "./icon-tile";
import { Text } from "./text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Shows a small tile in this tone instead of the hero icon: for sheets, searches and errors. */
  tone?: Tone;
  /** Buttons, stacked below the message. */
  children?: ReactNode;
}

/** Centers itself in its parent. Put it in a scrolling parent, since large text can overflow. */
export function EmptyState({ icon, title, message, tone, children }: EmptyStateProps) {
  const isStacked = useStackedLayout();
  return (
    <View
      className={mergeClassNames("grow justify-center gap-5 px-4", isStacked ? "py-3" : "py-8")}
    >
      <View className="items-center">
        {tone || isStacked ? (
          <IconTile icon={icon} tone={tone} shape="round" size={64} />
        ) : (
          <HeroIcon icon={icon} />
        )}
      </View>
      <View className="gap-1.5">
        <Text
          role="heading"
          aria-level={1}
          variant={tone ? "title" : "headline"}
          className="text-center"
        >
          {title}
        </Text>
        {message ? (
          <Text color="muted" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View className="gap-2 pt-1">{children}</View> : null}
    </View>
  );
}
