import { removeSeparators } from "@/lib/phone/characters";
import { splitDialString } from "@/lib/phone/dial-string";
import { parseNumber } from "@/lib/phone/library";
import type { RegionCode } from "@/lib/phone/region";
import type { CallDirection, RuleMirror } from "@/lib/services/call-control";

import { type DeviceState, getDeviceEpochMs, listEnabledSims } from "../device-state";

/** Converts a typed dial string to what Android hands to the redirection service. */
export function toDeliveredNumber(typedNumber: string, region: RegionCode): string {
  const { gsmPrefix, number } = splitDialString(typedNumber);
  const dialString = gsmPrefix + removeSeparators(number);

  const hasCallerIdPrefix = /^(?:[#*]31#|\*67)\+?\d+$/.test(dialString);
  if (hasCallerIdPrefix) return dialString.replace(/\D/g, "");

  const parsed = /^\+?\d+$/.test(dialString) ? parseNumber(dialString, region) : undefined;
  return parsed?.isValid() ? parsed.number : dialString;
}

/** Null means that Android asks the user for the SIM. */
export function getDefaultSubscriptionId(state: DeviceState): number | null {
  const ids = listEnabledSims(state).map(({ subscriptionId }) => subscriptionId);
  if (ids.length === 1) return ids[0] ?? null;
  return ids.find((id) => id === state.defaultSubscriptionId) ?? null;
}

export function hasActiveRule(state: DeviceState, direction: CallDirection): boolean {
  if (!state.ruleMirror) return true;
  const { ruleIds, activePeriods } = state.ruleMirror[direction];
  const epochMs = getDeviceEpochMs(state);
  return (
    ruleIds.length > 0 &&
    activePeriods.some(
      ({ from, until }) => (from ?? -Infinity) <= epochMs && epochMs < (until ?? Infinity),
    )
  );
}

export function applyHiddenDialRewrites(number: string, mirror: RuleMirror | null): string {
  const rewrite = mirror?.hiddenDialRewrites.find(({ from }) => number.startsWith(from));
  return rewrite ? rewrite.to + number.slice(rewrite.from.length) : `#31#${number}`;
}
