import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { BottomSheet, Button, TextField } from "@/components/ui";
import { usePurchase } from "@/hooks/use-purchase";

const MAX_CODE_INPUT_LENGTH = 2_000;

export function RestoreSheet({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  const { restoreUnlock } = usePurchase();
  const [code, setCode] = useState("");
  const [error, setError] = useState<string | null>(null);

  // A valid code replaces the whole screen, and this sheet with it.
  const restoration = useMutation({
    mutationFn: restoreUnlock,
    onSuccess: (result) =>
      result === "invalid" && setError("This code isn’t valid. Check that you copied all of it."),
    onError: () => setError("Couldn’t check the code. Please try again."),
  });

  function changeCode(text: string) {
    setCode(text);
    setError(null);
  }

  function submitCode() {
    if (code.trim() === "") setError("Enter your unlock code");
    else restoration.mutate(code);
  }

  return (
    <BottomSheet
      visible={visible}
      title="Restore with code"
      onClose={onClose}
      footer={<Button label="Restore" loading={restoration.isPending} onPress={submitCode} />}
    >
      <TextField
        multiline
        label="Unlock code"
        hint="Paste the code you got when you bought Ringrule."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_CODE_INPUT_LENGTH}
        value={code}
        error={error}
        onChangeText={changeCode}
      />
    </BottomSheet>
  );
}
