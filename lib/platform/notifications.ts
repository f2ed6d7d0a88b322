import {
  addNotificationResponseReceivedListener,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  type NotificationResponse,
  type NotificationTriggerInput,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from "expo-notifications";

import type { LocalNotification, NotificationService } from "@/lib/services/notifications";

import { prepareChannel } from "./notification-setup";

async function postNotification(
  { id, channel, title, body, route }: LocalNotification,
  trigger: NotificationTriggerInput,
): Promise<void> {
  await prepareChannel(channel);
  await scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { route } },
    trigger,
  });
}

export const notifications: NotificationService = {
  showNotification: (notification) =>
    postNotification(notification, { channelId: notification.channel }),

  scheduleNotification: (notification, epochMs) =>
    postNotification(notification, {
      type: SchedulableTriggerInputTypes.DATE,
      date: epochMs,
      channelId: notification.channel,
    }),

  cancelScheduledNotification: (id) => cancelScheduledNotificationAsync(id),

  subscribeToTaps(listener) {
    function reportTap(response: NotificationResponse | null): void {
      const route = response?.notification.request.content.data?.route;
      if (typeof route !== "string") return;
      // Otherwise the next subscriber would open the same route again.
      clearLastNotificationResponse();
      listener(route);
    }

    const subscription = addNotificationResponseReceivedListener(reportTap);
    reportTap(getLastNotificationResponse());
    return () => subscription.remove();
  },
};
