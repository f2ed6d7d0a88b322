import { View } from "react-native";

import { ListRow, useSnackbar } from "@/components/ui";
import { useAlwaysAllow } from "@/hooks/use-always-allow";
import { getUserMessage } from "@/lib/user-error";

export function AlwaysAllowRow({ pattern, callerName }: { pattern: string; callerName: string }) {
  const { isAllowed, mutation } = useAlwaysAllow(pattern, callerName);
  const { showSnackbar } = useSnackbar();

  function allowCaller() {
    mutation.mutate(undefined, {
      onError: (error) => showSnackbar({ message: getUserMessage(error) }),
    });
  }

  return (
    <View aria-live="polite">
      {isAllowed ? (
        <ListRow
          icon="check-circle"
          tone="success"
          title="Always allowed"
          subtitle="A rule at the top lets this number through"
        />
      ) : (
        <ListRow
          haptic
          icon="verified-user"
          tone="success"
          title="Always allow this caller"
          subtitle="Puts an allow rule above the others"
          disabled={mutation.isPending}
          onPress={allowCaller}
        />
      )}
    </View>
  );
}
