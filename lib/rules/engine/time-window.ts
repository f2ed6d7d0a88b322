import type { ConditionOfType } from "@/lib/rules/types";

type TimeWindow = ConditionOfType<"timeWindow">["params"];

function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Uses local time. The end is exclusive, and a window across midnight belongs to its start day. */
export function isInsideTimeWindow(window: TimeWindow, epochMs: number): boolean {
  const date = new Date(epochMs);
  const isoDay = date.getDay() || 7;
  const minute = date.getHours() * 60 + date.getMinutes();
  const startMinute = parseMinuteOfDay(window.startTime);
  const endMinute = parseMinuteOfDay(window.endTime);

  const hasStartedToday = minute >= startMinute && window.daysOfWeek.includes(isoDay);
  if (startMinute < endMinute) return hasStartedToday && minute < endMinute;

  const previousIsoDay = isoDay === 1 ? 7 : isoDay - 1;
  return hasStartedToday || (minute < endMinute && window.daysOfWeek.includes(previousIsoDay));
}
