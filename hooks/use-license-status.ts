import { getLicenseStatus, getTrialDaysLeft } from "@/lib/license/status";

import { useCurrentTime } from "./use-current-time";
import { useLicenseStore, useSettingsStore } from "./use-stores";

export function useLicenseStatus() {
  const license = useLicenseStore((state) => state.license);
  const firstRunAt = useSettingsStore((state) => state.settings.firstRunAt);
  const epochMs = useCurrentTime();

  return {
    status: getLicenseStatus(license, firstRunAt, epochMs),
    trialDaysLeft: getTrialDaysLeft(firstRunAt, epochMs),
  };
}
