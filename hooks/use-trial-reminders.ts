import { useEffect } from "react";

import { useLicenseStore, useSettingsStore } from "@/hooks/use-stores";
import { ignoreError } from "@/lib/ignore-error";
import { syncTrialReminders } from "@/lib/license/reminders";
import { useServices } from "@/lib/services/context";

export function useTrialReminders(): void {
  const services = useServices();
  const firstRunAt = useSettingsStore((state) => state.settings.firstRunAt);
  const isUnlocked = useLicenseStore((state) => state.license.unlockToken !== null);

  useEffect(() => {
    syncTrialReminders(services, firstRunAt, isUnlocked).catch(ignoreError);
  }, [services, firstRunAt, isUnlocked]);
}
