import type {
  LocalNotification,
  NotificationService,
  QuestionPrompt,
} from "@/lib/services/notifications";

import { type Device, getDeviceEpochMs, isGranted } from "./device-state";
import { createEmitter } from "./emitter";

export function createFakeQuestionPrompt(device: Device) {
  let resolveAnswer: ((answer: boolean) => void) | null = null;

  const questionPrompt: QuestionPrompt = {
    async canShow() {
      const state = device.getState();
      return isGranted(state, "notifications") && !state.isDoNotDisturb;
    },
    askQuestion: (question) =>
      new Promise((resolve) => {
        resolveAnswer = resolve;
        device.setState({ question });
      }),
    async dismissQuestion(questionId) {
      if (device.getState().question?.id === questionId) device.setState({ question: null });
    },
  };

  function answerQuestion(answer: boolean): void {
    if (!device.getState().question) throw new Error("answerQuestion requires an open question");
    resolveAnswer?.(answer);
    device.setState({ question: null });
  }

  return { questionPrompt, answerQuestion };
}

export function createFakeNotifications(device: Device) {
  const taps = createEmitter<string>();

  function dismissNotification(id: string): void {
    device.setState(({ notifications }) => ({
      notifications: notifications.filter((notification) => notification.id !== id),
    }));
  }

  function showNotification(notification: LocalNotification): void {
    if (!isGranted(device.getState(), "notifications")) return;
    dismissNotification(notification.id);
    device.setState(({ notifications }) => ({ notifications: [...notifications, notification] }));
  }

  function cancelScheduledNotification(id: string): void {
    device.setState(({ scheduledNotifications }) => ({
      scheduledNotifications: scheduledNotifications.filter((item) => item.notification.id !== id),
    }));
  }

  function showDueNotifications(): void {
    const state = device.getState();
    for (const { notification, epochMs } of state.scheduledNotifications) {
      if (epochMs > getDeviceEpochMs(state)) continue;
      cancelScheduledNotification(notification.id);
      showNotification(notification);
    }
  }

  function tapNotification(id: string): void {
    const notification = device.getState().notifications.find((item) => item.id === id);
    if (!notification) throw new Error(`No notification with id "${id}" is shown`);
    dismissNotification(id);
    taps.emit(notification.route);
  }

  device.subscribe((state, previous) => {
    const hasClockMoved =
      state.clockOffsetMs !== previous.clockOffsetMs ||
      state.fixedEpochMs !== previous.fixedEpochMs;
    if (hasClockMoved) showDueNotifications();
  });

  const notifications: NotificationService = {
    showNotification: async (notification) => showNotification(notification),
    async scheduleNotification(notification, epochMs) {
      cancelScheduledNotification(notification.id);
      device.setState(({ scheduledNotifications }) => ({
        scheduledNotifications: [...scheduledNotifications, { notification, epochMs }],
      }));
    },
    cancelScheduledNotification: async (id) => cancelScheduledNotification(id),
    subscribeToTaps: taps.subscribe,
  };

  return { notifications, tapNotification, dismissNotification };
}
