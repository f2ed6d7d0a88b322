import { useState } from "react";

import { ConfirmDialog, IconButton } from "@/components/ui";
import { useErrorSnackbar } from "@/hooks/use-error-snackbar";
import { useSnackbar } from "@/hooks/use-snackbar";
import { useHistoryStore } from "@/hooks/use-stores";

export function ClearHistoryButton() {
  const clearHistory = useHistoryStore((state) => state.clearHistory);
  const { showSnackbar } = useSnackbar();
  const showError = useErrorSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleConfirm() {
    setIsConfirming(false);
    try {
      await clearHistory();
      showSnackbar({ message: "History cleared" });
    } catch (error) {
      showError(error);
    }
  }

  return (
    <>
      <IconButton icon="delete-sweep" label="Clear history" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title="Clear all calls?"
        message="This can’t be undone. Rules that look at earlier calls start over. Your phone’s own call log stays as it is."
        confirmLabel="Clear"
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
