import { useMutation } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import { useState } from "react";

import { Button, ConfirmDialog } from "@/components/ui";
import { useErrorSnackbar } from "@/hooks/use-error-snackbar";
import { useSnackbar } from "@/hooks/use-snackbar";
import { useImportCommands } from "@/hooks/use-stores";
import { describePackRemoval } from "@/lib/packs/imported-packs";
import type { Lists } from "@/lib/storage/types";

export function RemovePackButton({ packId, lists }: { packId: string; lists: Lists }) {
  const router = useRouter();
  const { removePack } = useImportCommands();
  const { showSnackbar } = useSnackbar();
  const showError = useErrorSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);

  const { mutate, isPending } = useMutation({
    mutationFn: () => removePack(packId),
    onSuccess() {
      showSnackbar({ message: "Pack removed" });
      router.dismissTo("/packs");
    },
    onError: showError,
  });

  function confirmRemoval() {
    setIsConfirming(false);
    mutate();
  }

  return (
    <>
      <Button
        variant="danger"
        label="Remove pack"
        loading={isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title="Remove this pack?"
        message={describePackRemoval(lists, packId)}
        confirmLabel="Remove"
        onConfirm={confirmRemoval}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
