import { describe, expect, it } from "vitest";

import {
  getNumberRegion,
  isInternationalNumber,
  isNumberFromRegion,
  isRegionCode,
} from "@/lib/phone/region";
import { listRegions } from "@/lib/phone/region-names";

it.each([
  ["NL", true],
  ["nl", false],
  ["ZZ", false],
  ["constructor", false],
])("isRegionCode(%s) is %s", (value, expected) => {
  expect(isRegionCode(value)).toBe(expected);
});

it.each([
  ["+31612345678", "NL"],
  ["+18765230123", "JM"],
  ["+881612345678", null],
  ["112", null],
])("getNumberRegion(%s) is %s", (number, expected) => {
  expect(getNumberRegion(number)).toBe(expected);
});

it.each([
  ["+14165550123", "CA", true],
  ["+14165550123", "US", false],
  ["+18005550100", "JM", false],
  ["+447700900123", "GB", true],
  ["+447700900123", "JE", false],
])("isNumberFromRegion(%s, %s) is %s", (number, region, expected) => {
  expect(isNumberFromRegion(number, region)).toBe(expected);
});

describe("isInternationalNumber", () => {
  it.each([
    ["another calling code", "+31612345678", "US"],
    ["Jamaica from the US", "+18765230123", "US"],
    ["Canada from the US", "+14165550123", "US"],
    ["a satellite number", "+881612345678", "NL"],
    ["an invalid foreign number", "+4412", "NL"],
  ])("is true for %s", (_, number, homeRegion) => {
    expect(isInternationalNumber(number, homeRegion)).toBe(true);
  });

  it.each([
    ["a domestic number", "+12015550123", "US"],
    ["a shared toll-free number", "+18005550100", "CA"],
    ["an unassigned number under the home code", "+15555550100", "CA"],
    ["a short code", "1925", "US"],
    ["a text caller ID", "ExampleBank", "US"],
  ])("is false for %s", (_, number, homeRegion) => {
    expect(isInternationalNumber(number, homeRegion)).toBe(false);
  });
});

describe("listRegions", () => {
  it("gives each region its name and calling code", () => {
    expect(listRegions()).toContainEqual({ region: "XK", name: "Kosovo", callingCode: "383" });
  });

  it("sorts by name, ignoring accents", () => {
    const names = listRegions().map(({ name }) => name);

    expect(names.indexOf("Türkiye")).toBe(names.indexOf("Tunisia") + 1);
  });
});
