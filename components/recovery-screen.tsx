import type { ErrorBoundaryProps } from "expo-router";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button, EmptyState, Text } from "@/components/ui";

/** Replaces the root layout after a rendering error, so it uses none of that layout's providers. */
export function RecoveryScreen({ error, retry }: ErrorBoundaryProps) {
  const insets = useSafeAreaInsets();

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <ScrollView contentContainerClassName="grow px-4">
        <EmptyState
          icon="error-outline"
          tone="warning"
          title="This screen ran into a problem"
          message="Your rules still handle your calls, and everything you saved is still there."
        >
          <Button label="Try again" onPress={retry} />
          <Text selectable variant="caption" numberOfLines={4} className="pt-2 text-center">
            {String(error)}
          </Text>
        </EmptyState>
      </ScrollView>
    </View>
  );
}
