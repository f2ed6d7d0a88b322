import { describe, expect, it } from "vitest";

import {
  coversPattern,
  listCandidatePatterns,
  matchesPattern,
  parsePattern,
} from "@/lib/phone/pattern";

const RANGE_INPUTS = ["0800*", "0162*", "800*", "1800*", "011 44*", "8 495*", "0303*", "140*"];
/** One result for each input, without its "*". A dash means that the input is rejected. */
const RANGE_RESULTS = {
  NL: "+31800 +31162 +31800 +311800 +311144 +318495 +31303 +31140",
  FR: "+33800 +33162 +33800 +331800 +331144 +338495 +33303 +33140",
  US: "- - +1800 +1800 - +18495 - +140",
  GB: "+44800 +44162 +44800 +441800 +441144 +448495 +44303 +44140",
  IT: "+390800 +390162 +39800 +391800 +3901144 +398495 +390303 +39140",
  RU: "- - +7800 +71800 - +7495 - +7140",
  BR: "+55800 +55162 +55800 +551800 +551144 +558495 +55303 +55140",
  IN: "+91800 +91162 +91800 +911800 +911144 +918495 +91303 +91140",
  AR: "+54800 +54162 +54800 +541800 +541144 +548495 +54303 +54140",
  MX: "- - +52800 +521800 - +528495 - +52140",
  HU: "- - +36800 +361800 - +368495 - +36140",
  AU: "+61800 +61162 +61800 +611800 +611144 +618495 +61303 +61140",
};

describe("parsePattern", () => {
  it.each(Object.entries(RANGE_RESULTS))("converts national ranges in %s", (region, expected) => {
    const results = RANGE_INPUTS.map((input) => parsePattern(input, region));

    expect(
      results.map((result) => (result.isValid ? result.normalized.slice(0, -1) : "-")).join(" "),
    ).toBe(expected);
  });

  it.each([
    ["US", "0044 70*", "+4470*"],
    ["US", "011 44 70*", "+4470*"],
    ["HU", "06 90*", "+3690*"],
    ["AR", "011 15*", "+54911*"],
    ["RU", "812*", "+7812*"],
    ["NL", "\u202A+1 (800)-*", "+1800*"],
    ["NL", "06.12.34.56.78", "+31612345678"],
    ["US", "1925", "1925"],
  ])("normalizes %s %s to %s", (region, input, normalized) => {
    const isRange = normalized.endsWith("*");

    expect(parsePattern(input, region)).toEqual({ isValid: true, normalized, isRange });
  });

  it.each([
    [" ", "Enter a number"],
    ["+1*", "At least 3 digits before *"],
    ["0044*", "At least 3 digits before *"],
    ["+1", "At least 3 digits"],
    ["06a1#a", "Use only digits, + and *. Remove “a”, “#”"],
    ["06+123", "+ can only be at the start"],
    ["061*23", "Use one *, at the end"],
    ["061**", "Use one *, at the end"],
    ["1".repeat(21), "At most 20 digits"],
  ])("explains why %j is rejected", (input, message) => {
    expect(parsePattern(input, "NL")).toEqual({ isValid: false, message });
  });

  it("rejects input above 10,000 characters", () => {
    expect(parsePattern("0612345678".padEnd(10_001), "NL").message).toBe(
      "At most 10,000 characters",
    );
  });
});

it.each([
  ["+1800*", "+18005550100", true],
  ["+1800*", "+18015550100", false],
  ["+18005550100", "+180055501001", false],
  ["1925", "1925", true],
  ["1925", "+19255550100", false],
  ["+1800*", "+1800FLOWERS", false],
])("matchesPattern(%s, %s) is %s", (pattern, number, expected) => {
  expect(matchesPattern(pattern, number)).toBe(expected);
});

it.each([
  ["+316*", "+3161*", true],
  ["+316*", "+31612345678", true],
  ["+3161*", "+316*", false],
  ["+3161", "+3161*", false],
])("coversPattern(%s, %s) is %s", (outer, inner, expected) => {
  expect(coversPattern(outer, inner)).toBe(expected);
});

describe("listCandidatePatterns", () => {
  it("puts the most specific pattern first", () => {
    expect(listCandidatePatterns("+31612")).toEqual(["+31612", "+31612*", "+3161*", "+316*"]);
  });

  it("is empty for a text caller ID", () => {
    expect(listCandidatePatterns("ExampleBank")).toEqual([]);
  });
});
