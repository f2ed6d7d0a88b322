import {
  AndroidImportance,
  setNotificationChannelAsync,
  setNotificationHandler,
} from "expo-notifications";

import type { LocalNotification } from "@/lib/services/notifications";

export type ChannelId = LocalNotification["channel"] | "questions";

/** In the foreground, expo-notifications discards a notification unless a handler accepts it. */
export function enableForegroundNotifications(): void {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // `false` would also suppress the heads-up. The channel decides whether a sound plays.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

/**
 * Call this before posting: a notification for a missing channel goes to a fallback channel.
 * Creating a channel again keeps the user's settings for it.
 */
export async function prepareChannel(channelId: ChannelId): Promise<void> {
  const channels = {
    questions: { name: "Questions about calls", importance: AndroidImportance.HIGH },
    blockedCalls: { name: "Blocked calls", importance: AndroidImportance.LOW },
    alerts: { name: "Alerts and reminders", importance: AndroidImportance.DEFAULT },
  };
  enableForegroundNotifications();
  await setNotificationChannelAsync(channelId, channels[channelId]);
}
