/** Intent actions of system settings pages. The config plugin makes them visible to the app. */
export const SETTINGS_ACTIONS = {
  defaultApps: "android.settings.MANAGE_DEFAULT_APPS_SETTINGS",
  batteryOptimization: "android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS",
  location: "android.settings.LOCATION_SOURCE_SETTINGS",
} as const;
