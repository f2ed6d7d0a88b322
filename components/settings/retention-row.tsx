import { useState } from "react";

import { ConfirmDialog } from "@/components/ui";
import { useSaveSettings } from "@/hooks/use-save-settings";
import { useSettingsStore } from "@/hooks/use-stores";
import { RETENTION_DAY_OPTIONS, type RetentionDays } from "@/lib/settings/types";

import { ChoiceRow } from "./choice-row";

const RETENTION_OPTIONS = RETENTION_DAY_OPTIONS.map((value) => ({ value, label: `${value} days` }));

export function RetentionRow() {
  const retentionDays = useSettingsStore((state) => state.settings.retentionDays);
  const saveSettings = useSaveSettings();
  // Separate from the visibility, so that the dialog keeps its text while it fades out.
  const [pendingDays, setPendingDays] = useState(retentionDays);
  const [isConfirming, setIsConfirming] = useState(false);

  function changeRetention(dayCount: RetentionDays) {
    if (dayCount > retentionDays) return saveSettings({ retentionDays: dayCount });
    setPendingDays(dayCount);
    setIsConfirming(true);
  }

  function confirmRetention() {
    setIsConfirming(false);
    saveSettings({ retentionDays: pendingDays });
  }

  return (
    <>
      <ChoiceRow
        icon="history"
        tone="success"
        title="Keep history"
        description="Older calls are deleted from Ringrule’s History. Your phone app’s call log isn’t affected."
        options={RETENTION_OPTIONS}
        value={retentionDays}
        onChange={changeRetention}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={`Keep only ${pendingDays} days?`}
        message={`Calls older than ${pendingDays} days are deleted from History right away. This can’t be undone.`}
        confirmLabel="Delete"
        onConfirm={confirmRetention}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
