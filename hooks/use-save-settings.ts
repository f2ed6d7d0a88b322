import { useErrorSnackbar } from "@/hooks/use-error-snackbar";
import { useSettingsStore } from "@/hooks/use-stores";
import type { SettingsUpdate } from "@/lib/settings/types";

/** Returns `updateSettings`, with a failed write shown to the user. */
export function useSaveSettings() {
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const showError = useErrorSnackbar();
  return (update: SettingsUpdate) => void updateSettings(update).catch(showError);
}
