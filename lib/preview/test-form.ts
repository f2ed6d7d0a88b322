import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { getISODay } from "date-fns/getISODay";

import type { CallEvent } from "@/lib/history/types";
import { formatPhoneNumber } from "@/lib/phone/format";
import type { CallDirection } from "@/lib/services/call-control";
import type { BusyEvent } from "@/lib/services/device";

import type { TestCallInput } from "./test-call";

const TIME_FORMAT = "HH:mm";
const DAYS_PER_WEEK = 7;

export interface WeekTime {
  /** ISO numbering: Monday is 1. */
  dayOfWeek: number;
  /** "HH:mm". */
  time: string;
}

export interface TestForm {
  direction: CallDirection;
  numberText: string;
  isHidden: boolean;
  wifiSsid: string | null;
  bluetoothAddresses: string[];
  meeting: BusyEvent | null;
  /** Null for the current time. */
  weekTime: WeekTime | null;
  /** Null for the first SIM. */
  subscriptionId: number | null;
  hasFailedVerification: boolean;
  answers: Record<string, boolean>;
}

export function getWeekTime(epochMs: number): WeekTime {
  return { dayOfWeek: getISODay(epochMs), time: format(epochMs, TIME_FORMAT) };
}

/** The time on the nearest such weekday, today included. */
function resolveWeekTime({ dayOfWeek, time }: WeekTime, currentEpochMs: number): number {
  const dayCount = (dayOfWeek - getISODay(currentEpochMs) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const [hours = 0, minutes = 0] = time.split(":").map(Number);
  return addDays(currentEpochMs, dayCount).setHours(hours, minutes, 0, 0);
}

export function createTestForm(direction: CallDirection): TestForm {
  return {
    direction,
    numberText: "",
    isHidden: false,
    wifiSsid: null,
    bluetoothAddresses: [],
    meeting: null,
    weekTime: null,
    subscriptionId: null,
    hasFailedVerification: false,
    answers: {},
  };
}

/** Repeats a past call. Its time is kept only if `usesTime`, since "now" is clearer otherwise. */
export function createTestFormFromEvent(event: CallEvent, usesTime: boolean): TestForm {
  const { wifiSsid = null, bluetoothAddresses = [], busyEvents = [] } = event.environment;
  return {
    direction: event.direction,
    numberText: event.number === null ? "" : formatPhoneNumber(event.number),
    isHidden: event.number === null,
    wifiSsid,
    bluetoothAddresses,
    meeting: busyEvents[0] ?? null,
    weekTime: usesTime ? getWeekTime(Date.parse(event.at)) : null,
    subscriptionId: event.simSubscriptionId,
    hasFailedVerification: event.verificationStatus === "failed",
    answers: {},
  };
}

export function hasHiddenCaller(form: TestForm): boolean {
  return form.direction === "incoming" && form.isHidden;
}

export function isTestFormComplete(form: TestForm): boolean {
  return hasHiddenCaller(form) || form.numberText.trim() !== "";
}

export function buildTestInput(
  form: TestForm,
  subscriptionId: number | null,
  currentEpochMs: number,
): TestCallInput {
  const isFailed = form.direction === "incoming" && form.hasFailedVerification;
  return {
    direction: form.direction,
    number: hasHiddenCaller(form) ? null : form.numberText.trim(),
    subscriptionId,
    startedAt: form.weekTime ? resolveWeekTime(form.weekTime, currentEpochMs) : currentEpochMs,
    verificationStatus: isFailed ? "failed" : "notVerified",
    wifiSsid: form.wifiSsid,
    bluetoothAddresses: form.bluetoothAddresses,
    busyEvents: form.meeting ? [form.meeting] : [],
    answers: form.answers,
  };
}
