import { useErrorSnackbar } from "@/hooks/use-error-snackbar";
import { useSettingsStore } from "@/hooks/use-stores";
import { useServices } from "@/lib/services/context";
import type { PauseOption } from "@/lib/settings/pause-options";
import type { Settings } from "@/lib/settings/types";

/** Pauses and resumes the incoming rules. A failed write is shown in a snackbar. */
export function usePause() {
  const { clock } = useServices();
  const showError = useErrorSnackbar();
  const updateSettings = useSettingsStore((state) => state.updateSettings);

  const savePause = (pause: Settings["pause"]) => updateSettings({ pause }).catch(showError);

  return {
    pauseRules(option: PauseOption) {
      const epochMs = clock.getEpochMs();
      const from = new Date(epochMs).toISOString();
      return savePause({ from, until: option.getEnd(epochMs).toISOString() });
    },
    resumeRules: () => savePause(null),
  };
}
