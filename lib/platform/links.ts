import { Linking } from "react-native";

import type { LinkService } from "@/lib/services/system";

import { SETTINGS_ACTIONS } from "./settings-actions";

/** Opens the app's own settings page instead on a phone whose maker removed `page`. */
export async function openSettingsPage(page: keyof typeof SETTINGS_ACTIONS): Promise<void> {
  await Linking.sendIntent(SETTINGS_ACTIONS[page]).catch(() => Linking.openSettings());
}

export const links: LinkService = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openBatterySettings: () => openSettingsPage("batteryOptimization"),
  openLocationSettings: () => openSettingsPage("location"),
};
