import { notifications } from "@/lib/platform/notifications";

import {
  AndroidImportance,
  pressNotification,
  resetNotifications,
  scheduleNotificationAsync,
  system,
} from "./fake-expo-notifications";

jest.mock("expo-notifications", () => require("./fake-expo-notifications"));

const reminder = {
  id: "trial",
  channel: "alerts",
  title: "Trial ended",
  body: "Rules are paused.",
  route: "/purchase",
} as const;

beforeEach(resetNotifications);

describe("notifications", () => {
  it.each([
    ["alerts", AndroidImportance.DEFAULT],
    ["blockedCalls", AndroidImportance.LOW],
  ] as const)("posts to the %s channel", async (channel, importance) => {
    await notifications.showNotification({ ...reminder, channel });

    expect(system.presented.get("trial")).toMatchObject({
      importance,
      content: { title: "Trial ended", body: "Rules are paused." },
    });
  });

  it("shows a notification while the app is in the foreground", async () => {
    system.isAppInForeground = true;

    await notifications.showNotification(reminder);

    expect(system.presented.has("trial")).toBe(true);
  });

  it("rejects when posting fails", async () => {
    scheduleNotificationAsync.mockRejectedValueOnce(new Error("Failed to schedule"));

    await expect(notifications.showNotification(reminder)).rejects.toThrow("Failed to schedule");
  });

  it("schedules a notification for its time and channel", async () => {
    await notifications.scheduleNotification(reminder, 1_800_000_000_000);

    expect(system.scheduled.get("trial")).toMatchObject({
      trigger: { date: 1_800_000_000_000 },
      importance: AndroidImportance.DEFAULT,
    });
  });

  it("cancels a scheduled notification", async () => {
    await notifications.scheduleNotification(reminder, 1_800_000_000_000);

    await notifications.cancelScheduledNotification("trial");

    expect(system.scheduled.size).toBe(0);
  });
});

describe("subscribeToTaps", () => {
  const listener = jest.fn();

  beforeEach(async () => {
    listener.mockClear();
    await notifications.showNotification(reminder);
  });

  it("reports the route of a tapped notification", () => {
    notifications.subscribeToTaps(listener);

    pressNotification("trial");

    expect(listener.mock.calls).toEqual([["/purchase"]]);
  });

  it("reports the tap that launched the app, once", () => {
    pressNotification("trial");

    notifications.subscribeToTaps(listener)();
    notifications.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([["/purchase"]]);
  });

  it("ignores a notification without a route", () => {
    system.presented.set("question-q1", { identifier: "question-q1", content: {} });
    notifications.subscribeToTaps(listener);

    pressNotification("question-q1", "yes");

    expect(listener).not.toHaveBeenCalled();
  });

  it("reports nothing after unsubscribing", () => {
    notifications.subscribeToTaps(listener)();

    pressNotification("trial");

    expect(listener).not.toHaveBeenCalled();
  });
});
