import { useRouter } from "expo-router";
import { memo } from "react";

import { Banner } from "@/components/ui";
import { useApplyRemedy } from "@/hooks/use-apply-remedy";
import { useCurrentTime } from "@/hooks/use-current-time";
import { usePermissionStatuses } from "@/hooks/use-device-queries";
import { useLicenseStatus } from "@/hooks/use-license-status";
import { usePause } from "@/hooks/use-pause";
import { useRulesStore, useSettingsStore } from "@/hooks/use-stores";
import { isPaused } from "@/lib/settings/pause";
import { buildSpamRule, isWorkingSpamRule } from "@/lib/spam/spam-rule";

import { SuggestedRuleCard } from "./suggested-rule-card";

/** Says why listed numbers still ring, with the one tap that fixes it. Nothing when they don't. */
export const SpamRuleNotice = memo(function SpamRuleNotice({ className }: { className?: string }) {
  const router = useRouter();
  const rules = useRulesStore((state) => state.rules);
  const license = useLicenseStatus();
  const { data: statuses } = usePermissionStatuses();
  const applyRemedy = useApplyRemedy();
  const pause = useSettingsStore((state) => state.settings.pause);
  const { resumeRules } = usePause();
  const epochMs = useCurrentTime();

  if (!statuses) return null;
  if (!rules.some((rule) => isWorkingSpamRule(rule, statuses))) {
    return <SuggestedRuleCard definition={buildSpamRule(statuses)} className={className} />;
  }
  if (statuses.callScreening !== "granted") {
    return (
      <Banner
        tone="danger"
        icon="error"
        message="Call screening is off, so spam numbers still ring"
        actionLabel="Fix"
        className={className}
        onAction={() => applyRemedy("callScreening")}
      />
    );
  }
  if (license.status === "expired") {
    return (
      <Banner
        tone="warning"
        icon="lock"
        message="Your trial has ended, so spam numbers still ring"
        actionLabel="Unlock"
        className={className}
        onAction={() => router.push("/purchase")}
      />
    );
  }
  if (!isPaused({ pause }, epochMs)) return null;
  return (
    <Banner
      tone="warning"
      icon="pause-circle"
      message="Rules are paused, so spam numbers ring"
      actionLabel="Resume"
      className={className}
      onAction={resumeRules}
    />
  );
});
