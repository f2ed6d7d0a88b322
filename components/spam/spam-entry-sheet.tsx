import { useMemo, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { View } from "react-native";

import { BottomSheet, Button, ConfirmDialog, FieldError } from "@/components/ui";
import { useCoveredContacts } from "@/hooks/use-covered-contacts";
import { useErrorSnackbar } from "@/hooks/use-error-snackbar";
import { useSnackbar } from "@/hooks/use-snackbar";
import { useHomeRegion, useSpamStore } from "@/hooks/use-stores";
import { formatPattern } from "@/lib/phone/format";
import { parsePattern } from "@/lib/phone/pattern";
import { useServices } from "@/lib/services/context";
import type { SpamEntry } from "@/lib/spam/types";
import { getUserMessage } from "@/lib/user-error";

import { SpamEntryFields, type SpamEntryValues } from "./spam-entry-fields";

interface SpamEntrySheetProps {
  /** The entry to edit. Without it the sheet adds one. */
  entry?: SpamEntry;
  /** Normalized. */
  initialPattern?: string;
  /** Called when the sheet has closed. Mount it again to reopen it. */
  onHidden: () => void;
}

export function SpamEntrySheet({ entry, initialPattern = "", onHidden }: SpamEntrySheetProps) {
  const { haptics } = useServices();
  const { showSnackbar } = useSnackbar();
  const showError = useErrorSnackbar();
  const { addEntry, updateEntry, deleteEntry, restoreEntry } = useSpamStore();
  const homeRegion = useHomeRegion();
  const [stage, setStage] = useState<"editing" | "confirmingDiscard" | "closing">("editing");

  const { control, formState, handleSubmit, setError } = useForm<SpamEntryValues>({
    defaultValues: {
      pattern: formatPattern(entry?.normalized ?? initialPattern),
      note: entry?.note ?? "",
    },
  });
  const { isDirty, isSubmitting, errors } = formState;

  const patternText = useWatch({ control, name: "pattern" });
  const parsed = useMemo(() => parsePattern(patternText, homeRegion), [patternText, homeRegion]);
  const patterns = useMemo(() => (parsed.isValid ? [parsed.normalized] : []), [parsed]);
  const coveredContacts = useCoveredContacts(patterns);
  // A range is saved only after its contacts have been named.
  const isBusy = isSubmitting || (coveredContacts.isChecking && parsed.isValid && parsed.isRange);

  async function saveEntry(values: SpamEntryValues) {
    if (isBusy || stage === "closing") return;
    try {
      await (entry ? updateEntry(entry.id, values) : addEntry(values));
      haptics.playSuccess();
      setStage("closing");
    } catch (error) {
      haptics.playError();
      setError("pattern", { message: getUserMessage(error) });
    }
  }

  async function removeEntry(id: string) {
    if (stage === "closing") return;
    try {
      const deletedEntry = await deleteEntry(id);
      setStage("closing");
      showSnackbar({
        message: "Entry deleted",
        actionLabel: "Undo",
        onAction: () => restoreEntry(deletedEntry).catch(showError),
      });
    } catch (error) {
      setError("root", { message: getUserMessage(error) });
    }
  }

  const submitForm = handleSubmit(saveEntry);
  const footer = (
    <>
      <FieldError message={errors.root?.message} />
      <View className="flex-row gap-2">
        {entry && (
          <Button
            variant="danger"
            label="Delete"
            className="flex-1"
            onPress={() => removeEntry(entry.id)}
          />
        )}
        <Button
          label={entry ? "Save" : "Add"}
          loading={isBusy}
          className="flex-1"
          onPress={() => submitForm()}
        />
      </View>
    </>
  );

  return (
    <BottomSheet
      visible={stage !== "closing"}
      title={entry ? "Edit entry" : "Add to spam list"}
      footer={footer}
      onClose={() => setStage(isDirty && stage !== "closing" ? "confirmingDiscard" : "closing")}
      onHidden={onHidden}
    >
      <SpamEntryFields
        control={control}
        parsedPattern={parsed}
        coveredContactNames={coveredContacts.names}
        onSubmit={() => submitForm()}
      />
      <ConfirmDialog
        destructive
        visible={stage === "confirmingDiscard"}
        title="Discard what you typed?"
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => setStage("closing")}
        onCancel={() => setStage("editing")}
      />
    </BottomSheet>
  );
}
