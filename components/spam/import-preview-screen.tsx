import { useMutation } from "@tanstack/react-query";

import { Button, FieldError, Screen, StackHeader } from "@/components/ui";
import { useNormalizedContacts } from "@/hooks/use-covered-contacts";
import { useSnackbar } from "@/hooks/use-snackbar";
import { useImportCommands } from "@/hooks/use-stores";
import type { SpamImportPreview } from "@/lib/spam/import-preview";
import { formatCount } from "@/lib/text";
import { getUserMessage } from "@/lib/user-error";

import { ImportPreviewList } from "./import-preview-list";

interface ImportPreviewScreenProps {
  sourceName: string;
  preview: SpamImportPreview;
  onBack: () => void;
  onImported: () => void;
}

export function ImportPreviewScreen({ onBack, onImported, ...props }: ImportPreviewScreenProps) {
  const { additions, limitMessage } = props.preview;
  const { importBatch } = useImportCommands();
  const { showSnackbar } = useSnackbar();
  // The import waits until the contacts that it covers have been named.
  const isChecking = useNormalizedContacts().isPending;

  const { mutate, isPending, error } = useMutation({
    mutationFn: () => importBatch({ rules: [], spamEntries: additions }),
    onSuccess(result) {
      const count = formatCount(result.additions.spamEntries.length, "entry", "entries");
      showSnackbar({ message: `${count} added` });
      onImported();
    },
  });

  const footer =
    additions.length > 0 && limitMessage === null ? (
      <>
        <FieldError message={error && getUserMessage(error)} />
        <Button
          haptic
          label={`Import ${formatCount(additions.length, "entry", "entries")}`}
          loading={isPending || isChecking}
          onPress={() => mutate()}
        />
      </>
    ) : (
      <Button variant="tonal" label="Choose another list" onPress={onBack} />
    );

  return (
    <Screen
      scrollable={false}
      header={<StackHeader title="Import preview" onBack={onBack} />}
      footer={footer}
    >
      <ImportPreviewList {...props} />
    </Screen>
  );
}
