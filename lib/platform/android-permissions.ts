function qualifyNames(...names: string[]): string[] {
  return names.map((name) => `android.permission.${name}`);
}

/** The runtime permissions behind each permission that the user sees. app.config.ts declares them. */
export const RUNTIME_PERMISSIONS = {
  contacts: qualifyNames("READ_CONTACTS"),
  phone: qualifyNames("READ_PHONE_STATE", "CALL_PHONE", "ANSWER_PHONE_CALLS"),
  // expo-calendar refuses to list calendars without write access. The app writes nothing.
  calendar: qualifyNames("READ_CALENDAR", "WRITE_CALENDAR"),
  bluetooth: qualifyNames("BLUETOOTH_CONNECT"),
  // Android 12 ignores a request for fine location that omits coarse location.
  foregroundLocation: qualifyNames("ACCESS_FINE_LOCATION", "ACCESS_COARSE_LOCATION"),
  backgroundLocation: qualifyNames("ACCESS_BACKGROUND_LOCATION"),
  notifications: qualifyNames("POST_NOTIFICATIONS"),
};
