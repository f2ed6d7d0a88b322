import type { CallNote } from "@/lib/history/types";
import { getLicenseStatus } from "@/lib/license/status";
import { isEmergencyNumber, isMmiCode } from "@/lib/phone/exempt-numbers";
import { isNormalizedShortCode } from "@/lib/phone/normalize";
import { hasLostPrefixSymbols } from "@/lib/phone/typed-prefix";
import type { Call } from "@/lib/rules/engine/call-context";
import { isPaused } from "@/lib/settings/pause";
import type { Configuration } from "@/lib/storage/types";

import type { CallDetails } from "./parse-call";

/** Typed before a number, it asks the network to show the caller ID on this call. */
const SHOW_CALLER_ID_CODE = "*31#";

/** Why no rule may touch this number. Needs no stored data, so a storage fault cannot stop it. */
export function findNumberExemption({
  direction,
  number,
}: Pick<CallDetails, "direction" | "number">): CallNote | null {
  if (number === null) return null;
  if (isEmergencyNumber(number)) return "emergency";
  if (direction === "incoming") return null;
  const isServiceCode =
    isNormalizedShortCode(number) ||
    number.startsWith(SHOW_CALLER_ID_CODE) ||
    (isMmiCode(number) && !/^\*67\+?\d+$/.test(number));
  return isServiceCode ? "serviceCode" : null;
}

/** Why no rule runs on `call`, or null when the rules do run. */
export function findExemption(call: Call, { settings, license }: Configuration): CallNote | null {
  const numberExemption =
    findNumberExemption(call) ??
    findNumberExemption({ direction: call.direction, number: call.dialString });
  if (numberExemption) return numberExemption;
  // The prefix could not be restored, so any redirect would dial a wrong number.
  if (hasLostPrefixSymbols(call.dialString, call.homeRegion)) return "serviceCode";
  if (getLicenseStatus(license, settings.firstRunAt, call.startedAt) === "expired") {
    return "trialExpired";
  }
  // Outgoing rules keep running, so that a pause never reveals a number.
  return call.direction === "incoming" && isPaused(settings, call.startedAt) ? "paused" : null;
}
