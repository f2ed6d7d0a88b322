import { MIN_REPEAT_INTERVAL_MS } from "@/constants/limits";

import type { CallEvent, NumberActivity } from "./types";

export const EMPTY_NUMBER_ACTIVITY: NumberActivity = {
  incomingTimes: [],
  lastDialedAt: null,
  lastSubscriptionId: null,
};

/** A later call can only be a repeat of a recent call, or of the latest call before those. */
function appendIncomingTime(times: number[], epochMs: number): number[] {
  const cutoff = epochMs - MIN_REPEAT_INTERVAL_MS;
  const olderTimes = times.filter((time) => time <= cutoff);
  const recentTimes = times.filter((time) => time > cutoff && time < epochMs);
  return [...olderTimes.slice(-1), ...recentTimes, epochMs];
}

export function addCallToActivity(activity: NumberActivity, event: CallEvent): NumberActivity {
  const epochMs = Date.parse(event.at);
  const lastSubscriptionId = event.simSubscriptionId ?? activity.lastSubscriptionId;

  if (event.direction === "incoming") {
    const incomingTimes = appendIncomingTime(activity.incomingTimes, epochMs);
    return { ...activity, incomingTimes, lastSubscriptionId };
  }
  const wasPlaced = event.outcome !== "blocked";
  return wasPlaced ? { ...activity, lastDialedAt: epochMs, lastSubscriptionId } : activity;
}
