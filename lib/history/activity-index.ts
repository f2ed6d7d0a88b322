import type { StorageContext } from "@/lib/storage/context";
import { isRecord } from "@/lib/storage/format";
import { readValidValues } from "@/lib/storage/recovery";
import type { Write } from "@/lib/storage/value-store";

import { HISTORY_PREFIX } from "./log-layout";
import { EMPTY_NUMBER_ACTIVITY } from "./number-activity";
import type { CallEvent, NumberActivity } from "./types";

const getActivityKey = (number: string) => `${HISTORY_PREFIX}activity/${number}`;

const isActivity = (value: unknown) =>
  isRecord(value) &&
  Array.isArray(value.incomingTimes) &&
  [value.lastDialedAt, value.lastSubscriptionId].every(
    (field) => field === null || typeof field === "number",
  );

export async function readActivity(context: StorageContext, number: string) {
  const key = getActivityKey(number);
  const activities = await readValidValues<NumberActivity>(context, [key], isActivity);
  return activities.get(key) ?? EMPTY_NUMBER_ACTIVITY;
}

export function removeCallFromActivity(activity: NumberActivity, event: CallEvent): NumberActivity {
  const epochMs = Date.parse(event.at);
  return {
    ...activity,
    incomingTimes: activity.incomingTimes.filter((time) => time !== epochMs),
    lastDialedAt: activity.lastDialedAt === epochMs ? null : activity.lastDialedAt,
  };
}

/** Applies each event to the activity of its number. An activity without calls is deleted. */
export async function listActivityWrites(
  context: StorageContext,
  events: CallEvent[],
  applyEvent: (activity: NumberActivity, event: CallEvent) => NumberActivity,
): Promise<Write[]> {
  const keyedEvents = events.flatMap((event) =>
    event.number === null ? [] : [{ key: getActivityKey(event.number), event }],
  );
  const keys = [...new Set(keyedEvents.map(({ key }) => key))];
  const activities = await readValidValues<NumberActivity>(context, keys, isActivity);
  const storedKeys = new Set(activities.keys());
  for (const { key, event } of keyedEvents) {
    activities.set(key, applyEvent(activities.get(key) ?? EMPTY_NUMBER_ACTIVITY, event));
  }
  return [...activities].flatMap(([key, activity]): Write[] => {
    if (activity.incomingTimes.length > 0 || activity.lastDialedAt !== null)
      return [[key, activity]];
    return storedKeys.has(key) ? [[key, null]] : [];
  });
}
