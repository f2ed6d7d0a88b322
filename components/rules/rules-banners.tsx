import { useRouter } from "expo-router";

import { Banner } from "@/components/ui";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useLicenseStatus } from "@/hooks/use-license-status";
import { usePause } from "@/hooks/use-pause";
import { useSettingsStore, useStorageNoticesStore } from "@/hooks/use-stores";
import type { CallDirection } from "@/lib/services/call-control";
import { useServices } from "@/lib/services/context";
import { isPaused } from "@/lib/settings/pause";
import { formatCount } from "@/lib/text";
import { formatClockTime } from "@/lib/time-text";

import { RoleBanner } from "./role-banner";

/** Every banner that applies to the tab, the most serious first. */
export function RulesBanners({ direction }: { direction: CallDirection }) {
  const router = useRouter();
  const { locale } = useServices();
  const { resumeRules } = usePause();
  const { notices, dismissNotice } = useStorageNoticesStore();
  const pause = useSettingsStore(({ settings }) => settings.pause);
  const { status: licenseStatus, trialDaysLeft } = useLicenseStatus();
  const epochMs = useCurrentTime();

  const showsPause =
    direction === "incoming" && licenseStatus !== "expired" && isPaused({ pause }, epochMs);
  const openPurchase = () => router.navigate("/purchase");

  return (
    <>
      {notices.map(({ id, message }) => (
        <Banner
          key={id}
          tone="warning"
          icon="storage"
          message={message}
          actionLabel="OK"
          onAction={() => dismissNotice(id)}
        />
      ))}
      <RoleBanner direction={direction} consequence={`${direction} rules do nothing`} />
      {licenseStatus === "expired" && (
        <Banner
          tone="danger"
          icon="lock"
          message="Trial ended – rules paused"
          actionLabel="Unlock"
          onAction={openPurchase}
        />
      )}
      {pause && showsPause && (
        <Banner
          tone="warning"
          icon="pause-circle"
          message={`Paused until ${formatClockTime(Date.parse(pause.until), locale.uses24HourClock())}`}
          actionLabel="Resume"
          onAction={resumeRules}
        />
      )}
      {licenseStatus === "trial" && (
        <Banner
          icon="schedule"
          message={`${formatCount(trialDaysLeft, "day")} left in your trial`}
          actionLabel="Unlock"
          onAction={openPurchase}
        />
      )}
    </>
  );
}
