import type { ReactNode } from "react";
import { View } from "react-native";
import type { Tone } from "@/constants/theme";
import { useStackedLayout } from "@/hooks/use-stacked-layout";
import { mergeClassNames } from "@/lib/class-names";
import { Icon, type IconName } from "./icon";
import { IconTile } from "./icon-tile";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

export interface ListRowProps extends Omit<TouchableProps, "children" | "style"> {
  /** A string gets the row's text style; an element is rendered as it is. */
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** Shown before the text, such as an `Avatar`. */
  leading?: ReactNode;
  value?: string;
  chevron?: boolean;
  /** In a row with `onPress`, this must not be a control: controls cannot be nested. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  chevron = false,
  trailing,
  className,
  ...props
}: ListRowProps) {
  const isStacked = useStackedLayout();
  const Container = props.onPress ? Touchable : View;

  return (
    <Container
      className={mergeClassNames(
        "min-h-14 flex-row items-center gap-3 px-3.5 py-2",
        props.disabled && "opacity-50",
        className,
      )}
      {...props}
    >
      {leading}
      {icon && !isStacked && (
        <View className="py-1">
          <IconTile icon={icon} tone={tone} />
        </View>
      )}
      {/* The value wraps below the title when both do not fit. */}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 py-1">
        <View className="max-w-full shrink grow gap-px">
          {typeof title === "string" ? <Text variant="rowTitle">{title}</Text> : title}
          {typeof subtitle === "string" ? <Text variant="secondary">{subtitle}</Text> : subtitle}
        </View>
        {value !== undefined && (
          <Text color="muted" className="max-w-full">
            {value}
          </Text>
        )}
      </View>
      {trailing}
      {chevron && <Icon name="chevron-right" color="muted" />}
    </Container>
  );
}
