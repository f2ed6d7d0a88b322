/** Stands in for expo-notifications, with the foreground rule of its Android implementation. */
const responseListeners = new Set();
let foregroundHandler = null;
let lastResponse = null;

export const system = {
  isAppInForeground: false,
  channels: new Map(),
  categories: new Map(),
  presented: new Map(),
  scheduled: new Map(),
};

export function resetNotifications() {
  responseListeners.clear();
  foregroundHandler = null;
  lastResponse = null;
  system.isAppInForeground = false;
  [system.channels, system.categories, system.presented, system.scheduled].forEach((map) =>
    map.clear(),
  );
}

export function pressNotification(
  identifier,
  actionIdentifier = "expo.modules.notifications.actions.DEFAULT",
) {
  const response = {
    actionIdentifier,
    notification: { request: system.presented.get(identifier) },
  };
  lastResponse = response;
  responseListeners.forEach((listener) => listener(response));
}

export const AndroidImportance = { LOW: 4, DEFAULT: 5, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: "date" };

export const setNotificationChannelAsync = jest.fn(async (id, channel) =>
  system.channels.set(id, channel),
);
export const setNotificationCategoryAsync = async (id, actions) =>
  system.categories.set(id, actions);
export const setNotificationHandler = (handler) => (foregroundHandler = handler);
export const getLastNotificationResponse = () => lastResponse;
export const clearLastNotificationResponse = () => (lastResponse = null);
export const dismissNotificationAsync = async (id) => system.presented.delete(id);
export const cancelScheduledNotificationAsync = async (id) => system.scheduled.delete(id);
export const getPresentedNotificationsAsync = async () =>
  [...system.presented.values()].map((request) => ({ request }));

export function addNotificationResponseReceivedListener(listener) {
  responseListeners.add(listener);
  return { remove: () => responseListeners.delete(listener) };
}

export const scheduleNotificationAsync = jest.fn(async (request) => {
  const importance = system.channels.get(request.trigger?.channelId)?.importance;
  if (request.trigger?.type === "date") {
    system.scheduled.set(request.identifier, { ...request, importance });
    return;
  }
  const behavior = system.isAppInForeground
    ? await foregroundHandler?.handleNotification()
    : { shouldShowBanner: true, shouldPlaySound: true };
  if (!behavior?.shouldShowBanner) return;
  const isHeadsUp = importance === AndroidImportance.HIGH && behavior.shouldPlaySound;
  const actions = system.categories.get(request.content.categoryIdentifier);
  system.presented.set(request.identifier, { ...request, importance, isHeadsUp, actions });
});
