import { HIDE_PREFIXES } from "@/lib/phone/hide-prefix";
import { getCallingCode, isRegionCode, type RegionCode } from "@/lib/phone/region";
import type { Clock } from "@/lib/services/system";
import type { DocumentDefinition } from "@/lib/storage/document";
import { isRecord } from "@/lib/storage/format";
import { getTimestamp } from "@/lib/storage/store-services";

import { RETENTION_DAY_OPTIONS, type Settings, type SettingsUpdate } from "./types";

const FALLBACK_REGION: RegionCode = "US";

const getCountryCode = (region: RegionCode) => `+${getCallingCode(region)}`;
const isDate = (value: unknown) => typeof value === "string" && !Number.isNaN(Date.parse(value));

function isWellFormedSettings(value: unknown): boolean {
  if (!isRecord(value)) return false;
  const { homeRegion, pause } = value;
  return (
    typeof homeRegion === "string" &&
    isRegionCode(homeRegion) &&
    isDate(value.firstRunAt) &&
    RETENTION_DAY_OPTIONS.some((dayCount) => dayCount === value.retentionDays) &&
    HIDE_PREFIXES.some((prefix) => prefix === value.hidePrefix) &&
    (pause === null || (isRecord(pause) && isDate(pause.from) && isDate(pause.until))) &&
    Array.isArray(value.reportedMissingPermissions)
  );
}

export function applySettingsUpdate(settings: Settings, update: SettingsUpdate): Settings {
  const definedFields = Object.entries(update).filter(([, value]) => value !== undefined);
  const updated: Settings = { ...settings, ...Object.fromEntries(definedFields) };
  if (!isWellFormedSettings(updated)) {
    throw new TypeError(`update holds an invalid setting: ${JSON.stringify(update)}`);
  }
  return { ...updated, homeCountryCode: getCountryCode(updated.homeRegion) };
}

export function defineSettingsDocument(
  clock: Clock,
  getDefaultRegion: () => Promise<string | null>,
): DocumentDefinition<Settings> {
  async function createDefault(): Promise<Settings> {
    const region = await getDefaultRegion().catch(() => null);
    const homeRegion = region !== null && isRegionCode(region) ? region : FALLBACK_REGION;
    return {
      homeRegion,
      homeCountryCode: getCountryCode(homeRegion),
      autoFormat: true,
      retentionDays: 90,
      firstRunAt: getTimestamp(clock),
      onboarded: false,
      onboardingStepIndex: 0,
      hidePrefix: "#31#",
      pause: null,
      notifyBlockedCalls: false,
      hasSuggestedTestCall: false,
      reportedMissingPermissions: [],
    };
  }
  return { key: "settings", isWellFormed: isWellFormedSettings, createDefault };
}
