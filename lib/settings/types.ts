import type { HidePrefix } from "@/lib/phone/hide-prefix";
import type { RegionCode } from "@/lib/phone/region";
import type { PermissionName } from "@/lib/services/permissions";

export const RETENTION_DAY_OPTIONS = [30, 90, 365] as const;
export type RetentionDays = (typeof RETENTION_DAY_OPTIONS)[number];

export interface Settings {
  homeRegion: RegionCode;
  /** The calling code of `homeRegion`, such as "+31". */
  homeCountryCode: string;
  autoFormat: boolean;
  retentionDays: RetentionDays;
  firstRunAt: string;
  onboarded: boolean;
  /** Where onboarding resumes. */
  onboardingStepIndex: number;
  hidePrefix: HidePrefix;
  /** The interval during which incoming rules are paused. */
  pause: { from: string; until: string } | null;
  notifyBlockedCalls: boolean;
  /** Whether saving a hide rule has already suggested a test call. */
  hasSuggestedTestCall: boolean;
  /** Missing permissions that a notification has reported, so that each is reported once. */
  reportedMissingPermissions: PermissionName[];
}

/** `homeCountryCode` follows `homeRegion`, and `firstRunAt` never changes. */
export type SettingsUpdate = Partial<Omit<Settings, "homeCountryCode" | "firstRunAt">>;

export interface SettingsState {
  settings: Settings;
  /** Rejects with a `UserError` if the write fails. */
  updateSettings(update: SettingsUpdate): Promise<void>;
}
