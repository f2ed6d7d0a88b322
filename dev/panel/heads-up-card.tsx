import type { ReactNode } from "react";
import { View } from "react-native";

import { Card, IconButton, type IconName, ListRow } from "@/components/ui";

interface HeadsUpCardProps {
  icon: IconName;
  title: string;
  body: string;
  /** Swipes the notification away. */
  onClear?: () => void;
  /** The notification's buttons. */
  children: ReactNode;
}

export function HeadsUpCard({ icon, title, body, onClear, children }: HeadsUpCardProps) {
  return (
    <Card
      role="alertdialog"
      aria-label={title}
      className="rounded-sheet pt-1"
      style={{ boxShadow: "0 8px 28px rgba(0, 0, 0, 0.3)" }}
    >
      <ListRow
        icon={icon}
        title={title}
        subtitle={body}
        className="pb-0 pr-1"
        trailing={
          onClear && (
            <IconButton
              icon="close"
              label="Clear notification"
              color="muted"
              size={20}
              onPress={onClear}
            />
          )
        }
      />
      <View className="flex-row flex-wrap justify-end gap-x-1.5 px-3 pb-1">{children}</View>
    </Card>
  );
}
