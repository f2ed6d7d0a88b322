import type { CallDirection, RuleMirror } from "@/lib/services/call-control";

import { type DeviceState, getDeviceEpochMs, listEnabledSims } from "../device-state";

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
