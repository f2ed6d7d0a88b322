import { ActivityIndicator, View } from "react-native";
import { useColors } from "@/hooks/use-colors";
import { Text } from "./text";

export function LoadingState({ label = "Loading…" }: { label?: string }) {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      className="grow items-center justify-center gap-3 p-8"
    >
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <Text color="muted" className="text-center">
        {label}
      </Text>
    </View>
  );
}
