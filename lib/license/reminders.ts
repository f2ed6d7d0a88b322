import { millisecondsInHour } from "date-fns/constants";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";

import type { LocalNotification } from "@/lib/services/notifications";
import type { Services } from "@/lib/services/types";

import { getTrialEndMs } from "./status";

function createReminder(id: string, title: string): LocalNotification {
  return {
    id,
    channel: "alerts",
    title,
    body: "All your rules will stop, including those that hide your number. Unlock once to keep them working.",
    route: "/purchase",
  };
}

function listReminders(firstRunAt: string) {
  const endMs = getTrialEndMs(firstRunAt);
  return [
    {
      notification: createReminder("trial-ends-soon", "Your Ringrule trial ends in 3 days"),
      epochMs: subDays(endMs, 3).getTime(),
    },
    {
      notification: createReminder("trial-ends-today", "Your Ringrule trial ends today"),
      // Ahead of the expiry, so that the user knows before a call goes out with the number showing.
      epochMs: Math.max(startOfDay(endMs).getTime(), endMs - millisecondsInHour),
    },
  ];
}

/**
 * Schedules the reminders that are still ahead, or cancels all of them once unlocked. Android checks
 * the notification permission on delivery, so a permission granted later still shows them.
 */
export async function syncTrialReminders(
  { clock, notifications }: Pick<Services, "clock" | "notifications">,
  firstRunAt: string,
  isUnlocked: boolean,
): Promise<void> {
  await Promise.all(
    listReminders(firstRunAt).map(async ({ notification, epochMs }) => {
      if (isUnlocked) await notifications.cancelScheduledNotification(notification.id);
      else if (epochMs > clock.getEpochMs())
        await notifications.scheduleNotification(notification, epochMs);
    }),
  );
}
