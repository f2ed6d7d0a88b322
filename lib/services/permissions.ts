/** In the order that onboarding requests them. The first two are Android roles. */
export const PERMISSION_NAMES = [
  "callScreening",
  "callRedirection",
  "contacts",
  "phone",
  "calendar",
  "bluetooth",
  "location",
  "notifications",
] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** "blocked" means that Android no longer shows its dialog, so only system settings can grant it. */
export type PermissionStatus = "granted" | "denied" | "blocked";

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

/** "phone" covers reading SIMs and placing and ending calls; "location" includes background use. */
export interface PermissionService {
  /** Needs no Activity, so the headless task can call it. */
  getStatuses(): Promise<PermissionStatuses>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Opens the system page where `name` is granted. */
  openSystemSettings(name: PermissionName): Promise<void>;
}
