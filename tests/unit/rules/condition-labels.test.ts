import { describe, expect, it } from "vitest";

import { formatSimName, formatTimeOfDay } from "@/lib/rules/condition-labels";

describe("formatTimeOfDay", () => {
  it.each([
    ["00:05", "12:05 AM"],
    ["09:00", "9:00 AM"],
    ["12:00", "12:00 PM"],
    ["23:59", "11:59 PM"],
  ])("writes %s as %s on a 12-hour clock", (time, expected) => {
    expect(formatTimeOfDay(time, false)).toBe(expected);
  });
});

describe("formatSimName", () => {
  it.each([
    ["Work", "Work SIM"],
    ["Simyo", "Simyo SIM"],
    ["Work SIM", "Work SIM"],
    ["eSIM 1", "eSIM 1"],
  ])("names the SIM %s as %s", (name, expected) => {
    expect(formatSimName(2, { 2: name })).toBe(expected);
  });
});
