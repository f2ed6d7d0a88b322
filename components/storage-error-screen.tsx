import { useState } from "react";
import { ScrollView } from "react-native";

import { Button, ConfirmDialog, EmptyState } from "@/components/ui";
import { CorruptDataError, NewerFormatError } from "@/lib/storage/errors";

interface StorageErrorScreenProps {
  error: unknown;
  onRetry: () => void;
  onQuarantine: () => void;
}

function describeError(error: unknown): { title: string; message: string } {
  if (error instanceof NewerFormatError) {
    return {
      title: "Update Ringrule to continue",
      message: "Your data was saved by a newer version of the app. Nothing has been changed.",
    };
  }
  if (error instanceof CorruptDataError) {
    return {
      title: "Some saved data is damaged",
      message:
        "Ringrule can’t read part of your rules, spam list or settings, so your rules may not be working. Nothing has been deleted.",
    };
  }
  return {
    title: "Couldn’t open your data",
    message: "Nothing has been deleted. If trying again doesn’t help, restart your phone.",
  };
}

/** Shown instead of the navigator, so it cannot use `Screen`. */
export function StorageErrorScreen({ error, onRetry, onQuarantine }: StorageErrorScreenProps) {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <ScrollView contentContainerClassName="grow px-4">
      <EmptyState icon="error-outline" tone="warning" {...describeError(error)}>
        <Button label="Try again" onPress={onRetry} />
        {error instanceof CorruptDataError && (
          <Button
            variant="text"
            label="Continue without it"
            onPress={() => setIsConfirming(true)}
          />
        )}
      </EmptyState>
      <ConfirmDialog
        visible={isConfirming}
        title="Continue without the damaged data?"
        message="Everything that can be read stays in use. The damaged part is set aside on this phone, and you can import an export file to get your rules and spam list back."
        confirmLabel="Continue"
        onConfirm={onQuarantine}
        onCancel={() => setIsConfirming(false)}
      />
    </ScrollView>
  );
}
