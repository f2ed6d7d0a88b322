import type { ReactNode } from "react";
import { View } from "react-native";

import { type ContentColor, Icon, type IconName, Text } from "@/components/ui";
import { useStackedLayout } from "@/hooks/use-stacked-layout";

export interface Marker {
  icon: IconName;
  color: ContentColor;
}

interface TraceLineProps extends Marker {
  label: string;
  status: string;
  remark?: string | null;
}

/** A label with its status at the right, or below it when text is large. */
export function StatusLine({ children, status }: { children: ReactNode; status: ReactNode }) {
  const isStacked = useStackedLayout();
  return (
    <View className={isStacked ? "flex-1 items-start gap-1" : "flex-1 flex-row items-start gap-2"}>
      <View className={isStacked ? "max-w-full" : "flex-1"}>{children}</View>
      <View className={isStacked ? undefined : "max-w-[40%]"}>{status}</View>
    </View>
  );
}

export function TraceLine({ icon, color, label, status, remark }: TraceLineProps) {
  return (
    <View accessible className="flex-row items-start gap-2">
      <Icon name={icon} color={color} />
      <StatusLine
        status={
          <Text variant="secondary" className="pt-px">
            {status}
          </Text>
        }
      >
        <Text>{label}</Text>
        {remark ? <Text variant="secondary">{remark}</Text> : null}
      </StatusLine>
    </View>
  );
}
