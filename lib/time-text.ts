import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

/** "14:15" or "2:15 PM". */
export function formatClockTime(epochMs: number, uses24HourClock: boolean): string {
  return format(epochMs, uses24HourClock ? "HH:mm" : "h:mm a");
}

/** "Today", "Yesterday", "Mon 4 Jan", and "Mon 4 Jan 2027" in another year. */
export function formatDay(epochMs: number, currentEpochMs: number): string {
  const dayCount = differenceInCalendarDays(currentEpochMs, epochMs);
  if (dayCount === 0) return "Today";
  if (dayCount === 1) return "Yesterday";
  return format(epochMs, isSameYear(epochMs, currentEpochMs) ? "EEE d MMM" : "EEE d MMM yyyy");
}
