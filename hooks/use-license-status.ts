import { useCurrentTime } from "@/hooks/use-current-time";
import { useLicenseStore, useSettingsStore } from "@/hooks/use-stores";
import { getLicenseStatus, getTrialDaysLeft } from "@/lib/license/status";

export function useLicenseStatus() {
  const license = useLicenseStore((state) => state.license);
  const firstRunAt = useSettingsStore((state) => state.settings.firstRunAt);
  const epochMs = useCurrentTime();

  return {
    status: getLicenseStatus(license, firstRunAt, epochMs),
    trialDaysLeft: getTrialDaysLeft(firstRunAt, epochMs),
  };
}
