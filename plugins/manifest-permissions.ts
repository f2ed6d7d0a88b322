import { RUNTIME_PERMISSIONS } from "../lib/platform/android-permissions";

/** The manifest of modules/call-control adds the install-time permissions that only it needs. */
export const DECLARED_PERMISSIONS = [
  ...Object.values(RUNTIME_PERMISSIONS).flat(),
  // The rule pack catalogue.
  "android.permission.INTERNET",
  // Trial reminders are scheduled again after a restart.
  "android.permission.RECEIVE_BOOT_COMPLETED",
  "android.permission.VIBRATE",
];

/** Removed from the merged manifest, whichever library asks for them. */
export const BLOCKED_PERMISSIONS = [
  // The app keeps its own history, and Google Play restricts these to default dialers.
  "android.permission.READ_CALL_LOG",
  "android.permission.WRITE_CALL_LOG",
  "android.permission.PROCESS_OUTGOING_CALLS",

  // Expo's template, expo-image, expo-file-system and expo-contacts.
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.WRITE_CONTACTS",

  // Firebase Messaging and Install Referrer, which come with expo-notifications.
  "android.permission.WAKE_LOCK",
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",

  // ShortcutBadger, which comes with expo-notifications. The app sets no launcher badge.
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];
