import { useRouter } from "expo-router";
import { View } from "react-native";

import { ListRow } from "@/components/ui";
import { useAlwaysAllow } from "@/hooks/use-always-allow";
import { useErrorSnackbar } from "@/hooks/use-error-snackbar";

export function AlwaysAllowRow({ pattern, callerName }: { pattern: string; callerName: string }) {
  const router = useRouter();
  const { allowRule, mutation } = useAlwaysAllow(pattern, callerName);
  const showError = useErrorSnackbar();

  return (
    <View aria-live="polite">
      {allowRule ? (
        <ListRow
          chevron
          icon="check-circle"
          tone="success"
          title="Always allowed"
          subtitle="A rule at the top lets this number through"
          accessibilityHint="Edit or delete the rule"
          onPress={() => router.push(`/rule/${allowRule.id}`)}
        />
      ) : (
        <ListRow
          haptic
          icon="verified-user"
          tone="success"
          title="Always allow this caller"
          subtitle="Puts an allow rule above the others"
          disabled={mutation.isPending}
          onPress={() => mutation.mutate(undefined, { onError: showError })}
        />
      )}
    </View>
  );
}
