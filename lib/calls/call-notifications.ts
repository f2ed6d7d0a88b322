import { PERMISSION_LABELS } from "@/constants/permission-labels";
import type { CallEvent } from "@/lib/history/types";
import { getLicenseStatus } from "@/lib/license/status";
import { listMissingPermissions } from "@/lib/rules/required-permissions";
import type { CallServices } from "@/lib/services/types";

import { describeCall } from "./call-description";

/** A blocked outgoing call is always reported, because the dialer gives no reason. */
export async function notifyStoppedCall(event: CallEvent, services: CallServices): Promise<void> {
  const isStopped = event.outcome === "blocked" || event.outcome === "rejected";
  if (!isStopped || event.ruleId === null) return;

  const isOutgoing = event.direction === "outgoing";
  const { settings } = await services.database.loadConfiguration();
  if (!isOutgoing && !settings.notifyBlockedCalls) return;

  await services.notifications.showNotification({
    id: `call:${event.id}`,
    channel: isOutgoing ? "alerts" : "blockedCalls",
    title: `${describeCall(event)} ${event.outcome}`,
    body: `By your rule “${event.ruleName}”`,
    route: `/call/${event.id}`,
  });
}

/** Reports each permission that an enabled rule has lost, once until it is granted again. */
export async function notifyMissingPermissions(services: CallServices): Promise<void> {
  const { rules, settings, license } = await services.database.loadConfiguration();
  if (getLicenseStatus(license, settings.firstRunAt, services.clock.getEpochMs()) === "expired") {
    return;
  }

  const statuses = await services.permissions.getStatuses();
  if (statuses.notifications !== "granted") return;
  const enabledRules = rules.filter(({ enabled }) => enabled);
  const missing = [
    ...new Set(enabledRules.flatMap((rule) => listMissingPermissions(rule, statuses))),
  ];

  const reported = settings.reportedMissingPermissions;
  const hasUnreported = missing.some((name) => !reported.includes(name));
  if (hasUnreported) {
    const requirements = missing.map((name) => PERMISSION_LABELS[name].requirement).join(", ");
    await services.notifications.showNotification({
      id: "missing-permissions",
      channel: "alerts",
      title: "Some of your rules aren’t working",
      body: `Ringrule needs ${requirements}. Tap to fix it.`,
      route: "/settings",
    });
  }
  if (hasUnreported || missing.length !== reported.length) {
    await services.database.updateSettings({ reportedMissingPermissions: missing });
  }
}
