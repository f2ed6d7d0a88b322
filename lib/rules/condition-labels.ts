import { formatPattern } from "@/lib/phone/format";
import { getRegionName } from "@/lib/phone/region-names";
import type { CallDirection } from "@/lib/services/call-control";
import { formatCount } from "@/lib/text";

import type { ConditionDefinition } from "./types";

const MAX_LISTED_NAME_COUNT = 2;

/** ISO order: index 0 is day 1. */
export const WEEKDAY_NAMES = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"] as const;

const DAY_SET_LABELS: Record<string, string> = {
  "1234567": "every day",
  "12345": "weekdays",
  "67": "weekends",
};

/** "Client A or Client B", then "Client A or 3 others". */
function formatAlternatives(names: string[]): string {
  if (names.length <= MAX_LISTED_NAME_COUNT) return names.join(" or ");
  return `${names[0]} or ${formatCount(names.length - 1, "other")}`;
}

function formatSelection(ids: string[], condition: ConditionDefinition, noun: string): string {
  const names = ids.flatMap((id) => condition.displayNames?.[id] ?? []);
  if (names.length === ids.length) return formatAlternatives(names);
  return ids.length === 1 ? `a chosen ${noun}` : `one of ${formatCount(ids.length, noun)}`;
}

export function formatDaysOfWeek(daysOfWeek: number[]): string {
  const sortedDays = [...new Set(daysOfWeek)].sort();
  return (
    DAY_SET_LABELS[sortedDays.join("")] ??
    sortedDays.map((day) => WEEKDAY_NAMES[day - 1]).join(", ")
  );
}

/** Converts "HH:mm" to "22:00" or "10:00 PM", without the date library that a call would load. */
export function formatTimeOfDay(time: string, uses24HourClock: boolean): string {
  if (uses24HourClock) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? "AM" : "PM"}`;
}

export function formatTimeRange(
  { startTime, endTime }: { startTime: string; endTime: string },
  uses24HourClock: boolean,
): string {
  return [startTime, endTime].map((time) => formatTimeOfDay(time, uses24HourClock)).join("–");
}

/** "Work SIM", because a group or a calendar is often named "Work" too. */
export function formatSimName(
  subscriptionId: number,
  displayNames: Record<string, string> | undefined,
): string {
  const name = displayNames?.[subscriptionId] ?? `SIM ${subscriptionId}`;
  return /sim(?![a-z])/i.test(name) ? name : `${name} SIM`;
}

/** The condition as it reads after "IF", negation included: "caller not in Family". */
export function describeCondition(
  condition: ConditionDefinition,
  direction: CallDirection,
  uses24HourClock = true,
): string {
  const subject = direction === "incoming" ? "caller" : "number";
  const not = condition.negate ? "not " : "";

  switch (condition.type) {
    case "anyCall":
      return condition.negate ? "no call" : "any call";
    case "contactIs":
      return `contact is ${not}${formatSelection(condition.params.contactIds, condition, "contact")}`;
    case "inGroup":
      return `${subject} ${not}in ${formatSelection(condition.params.groupIds, condition, "group")}`;
    case "notInContacts":
      return condition.negate ? "in contacts" : "not in contacts";
    case "inSpamList":
      return `${subject} ${not}in spam list`;
    case "numberMatches":
      return `number ${condition.negate ? "doesn’t match" : "matches"} ${formatPattern(condition.params.pattern)}`;
    case "anonymous":
      return `caller is ${not}hidden`;
    case "simIs":
      return `${not}on ${formatSimName(condition.params.subscriptionId, condition.displayNames)}`;
    case "calendarBusy":
      return `${not}in a meeting${condition.params.keyword ? ` about “${condition.params.keyword}”` : ""}`;
    case "bluetoothConnected":
      return `${formatSelection(condition.params.deviceAddresses, condition, "device")} ${not}connected`;
    case "wifiConnected":
      return `Wi-Fi is ${not}${formatAlternatives(condition.params.ssids)}`;
    case "question":
      return `you say ${condition.negate ? "no" : "yes"} to “${condition.params.text}”`;
    case "timeWindow": {
      const { params } = condition;
      const hours = `${formatTimeRange(params, uses24HourClock)} ${formatDaysOfWeek(params.daysOfWeek)}`;
      return condition.negate ? `outside ${hours}` : `it’s ${hours}`;
    }
    case "repeatCaller":
      return `${not}a repeat call within ${condition.params.windowMinutes} min`;
    case "recentlyDialed":
      return `${not}dialed by you within ${formatCount(condition.params.windowDays, "day")}`;
    case "internationalNumber":
      return `${subject} ${not}from abroad`;
    case "regionIs":
      return `${subject} ${not}from ${formatAlternatives(condition.params.regionCodes.map(getRegionName))}`;
    case "callerVerificationFailed":
      return condition.negate ? "caller ID check didn’t fail" : "caller ID check failed";
  }
}
