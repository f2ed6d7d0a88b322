// Lets this file import TypeScript modules.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";
import { parseBuildSettings } from "./plugins/build-settings";
import { BLOCKED_PERMISSIONS, DECLARED_PERMISSIONS } from "./plugins/manifest-permissions";
import { palettes } from "./theme.config";

const ANDROID_10_API_LEVEL = 29;

const config: ExpoConfig = {
  name: "Ringrule",
  slug: "ringrule",
  scheme: "ringrule",
  version,
  platforms: ["android"],
  userInterfaceStyle: "automatic",
  primaryColor: palettes.light.primary,
  icon: "./assets/icon.png",
  android: {
    package: "app.ringrule",
    versionCode: 1,
    allowBackup: false,
    permissions: DECLARED_PERMISSIONS,
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      // Android reads only the alpha channel, so the foreground serves as the themed icon too.
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: palettes.light.primary,
    },
  },
  plugins: [
    "expo-router",
    "./plugins/with-ringrule.ts",
    ["expo-build-properties", { android: { minSdkVersion: ANDROID_10_API_LEVEL } }],
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: palettes.light.primary },
    ],
    ["expo-sharing", { android: { enabled: true, singleShareMimeTypes: ["text/plain"] } }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 160,
        backgroundColor: palettes.light.background,
        dark: { image: "./assets/splash-icon.png", backgroundColor: palettes.dark.background },
      },
    ],
  ],
  extra: parseBuildSettings(process.env),
};

export default config;
