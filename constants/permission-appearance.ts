import type { PermissionName } from "@/lib/services/permissions";

import type { TileAppearance } from "./rule-appearance";

export const PERMISSION_TILES: Record<PermissionName, TileAppearance> = {
  callScreening: { icon: "phone-callback", tone: "primary" },
  callRedirection: { icon: "phone-forwarded", tone: "primary" },
  contacts: { icon: "contacts", tone: "primary" },
  phone: { icon: "sim-card", tone: "accent" },
  calendar: { icon: "event", tone: "warning" },
  bluetooth: { icon: "bluetooth", tone: "primary" },
  location: { icon: "location-on", tone: "success" },
  notifications: { icon: "notifications", tone: "accent" },
};

/** Google Play requires this disclosure before an app requests background location. */
export const LOCATION_DISCLOSURE =
  "Ringrule uses location access to read your Wi-Fi network’s name during a call, even when the app is closed or not in use. It never reads your position.";
