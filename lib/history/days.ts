import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";

import { wasStoppedByRule } from "./filters";
import type { CallEvent } from "./types";

export const STATISTICS_DAY_COUNT = 7;

/** A local day. Its bounds are ISO strings, so that 20,000 events need no date parsing. */
interface Day {
  startEpochMs: number;
  start: string;
  end: string;
}

function getDay(date: Date): Day {
  const start = startOfDay(date);
  const end = startOfDay(addDays(start, 1));
  return { startEpochMs: start.getTime(), start: start.toISOString(), end: end.toISOString() };
}

function isOnDay({ at }: CallEvent, day: Day): boolean {
  return at >= day.start && at < day.end;
}

export interface DayHeader {
  id: string;
  dayStartEpochMs: number;
}

/** Puts a header before each run of events from the same local day. */
export function insertDayHeaders(events: readonly CallEvent[]): (DayHeader | CallEvent)[] {
  const items: (DayHeader | CallEvent)[] = [];
  let day: Day | null = null;
  for (const event of events) {
    if (!day || !isOnDay(event, day)) {
      day = getDay(new Date(event.at));
      // Keyed by the event, because a day can occur twice after the clock was set back.
      items.push({ id: `day-${event.id}`, dayStartEpochMs: day.startEpochMs });
    }
    items.push(event);
  }
  return items;
}

export interface DailyCount {
  dayStartEpochMs: number;
  count: number;
}

/** The blocked and rejected calls on each of the last seven days, today last. */
export function countStoppedCallsByDay(
  events: readonly CallEvent[],
  currentEpochMs: number,
): DailyCount[] {
  const firstDay = addDays(startOfDay(currentEpochMs), 1 - STATISTICS_DAY_COUNT);
  const start = firstDay.toISOString();
  const stoppedEvents = events.filter((event) => event.at >= start && wasStoppedByRule(event));

  return Array.from({ length: STATISTICS_DAY_COUNT }, (_, index) => {
    const day = getDay(addDays(firstDay, index));
    const count = stoppedEvents.filter((event) => isOnDay(event, day)).length;
    return { dayStartEpochMs: day.startEpochMs, count };
  });
}
