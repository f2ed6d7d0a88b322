import { describe, expect, it } from "vitest";

import { countStoppedCallsByDay, insertDayHeaders } from "@/lib/history/days";
import type { CallEvent } from "@/lib/history/types";
import { formatDay } from "@/lib/time-text";
import { buildCallEvent } from "@/tests/support/builders";

const NOW_MS = Date.parse("2027-01-13T15:00");

function buildEventAt(localTime: string, overrides: Partial<CallEvent> = {}) {
  return buildCallEvent({ at: new Date(localTime).toISOString(), ...overrides });
}

it("starts a section at each local midnight", () => {
  const times = ["2027-01-13T09:00", "2027-01-13T00:00", "2027-01-12T23:59", "2026-12-31T12:00"];

  const items = insertDayHeaders(times.map((time) => buildEventAt(time)));

  expect(
    items.map((item) => ("at" in item ? "call" : formatDay(item.dayStartEpochMs, NOW_MS))),
  ).toEqual(["Today", "call", "call", "Yesterday", "call", "Thu 31 Dec 2026", "call"]);
});

describe("countStoppedCallsByDay", () => {
  const listCounts = (events: CallEvent[]) =>
    countStoppedCallsByDay(events, NOW_MS).map(({ count }) => count);

  it("covers today and the six days before", () => {
    const times = ["2027-01-14T00:00", "2027-01-13T09:00", "2027-01-07T00:00", "2027-01-06T23:59"];

    const events = times.map((time) => buildEventAt(time, { outcome: "blocked" }));

    expect(listCounts(events)).toEqual([1, 0, 0, 0, 0, 0, 1]);
  });

  it.each<[Partial<CallEvent>, number]>([
    [{ outcome: "rejected" }, 1],
    [{ outcome: "silenced" }, 0],
    [{ outcome: "blocked", notes: ["notPlaced"] }, 0],
  ])("counts %j as %i", (overrides, expectedCount) => {
    expect(listCounts([buildEventAt("2027-01-13T09:00", overrides)]).at(-1)).toBe(expectedCount);
  });
});
