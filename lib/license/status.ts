import { addDays } from "date-fns/addDays";
import { millisecondsInDay } from "date-fns/constants";

import { TRIAL_DAYS } from "@/constants/limits";

import type { License, LicenseStatus } from "./types";

export function getTrialEndMs(firstRunAt: string): number {
  return addDays(Date.parse(firstRunAt), TRIAL_DAYS).getTime();
}

/** A started day counts as a whole one, so the last hours read "1 day left". */
export function getTrialDaysLeft(firstRunAt: string, epochMs: number): number {
  const dayCount = Math.ceil((getTrialEndMs(firstRunAt) - epochMs) / millisecondsInDay);
  return Math.min(Math.max(dayCount, 0), TRIAL_DAYS);
}

export function getLicenseStatus(
  license: License,
  firstRunAt: string,
  epochMs: number,
): LicenseStatus {
  if (license.unlockToken !== null) return "unlocked";
  return epochMs < getTrialEndMs(firstRunAt) ? "trial" : "expired";
}
