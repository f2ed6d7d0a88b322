import { describe, expect, it } from "vitest";

import { addHidePrefix, getHiddenDialRewrites, splitCallerIdPrefix } from "@/lib/phone/hide-prefix";

describe("splitCallerIdPrefix", () => {
  it.each([
    ["NL", "#31#0612345678", "#31#", "0612345678"],
    ["NL", "*31#+31612345678,1", "*31#", "+31612345678,1"],
    ["US", "*67 201 555 0123", "*67", "2015550123"],
    ["GB", "14102079460958", "141", "02079460958"],
  ])("finds the prefix in %s %s", (region, dialString, prefix, number) => {
    expect(splitCallerIdPrefix(dialString, region)).toEqual({ prefix, number });
  });

  it.each([
    ["US", "1-415-555-0123"],
    ["US", "14105550123"],
    ["GB", "1414960123"],
    ["GB", "14155550123"],
    ["FR", "141234567"],
    ["NL", "*67*0612345678#"],
  ])("does not take %s %s as already hidden", (region, number) => {
    expect(splitCallerIdPrefix(number, region)).toEqual({ prefix: null, number });
  });
});

describe("addHidePrefix", () => {
  it.each([
    ["#31#", "NL", "+31612345678", "#31#+31612345678"],
    ["#31#", "NL", "06 12345678,12#", "#31#06 12345678,12#"],
    ["#31#", "US", "14155550123", "#31#14155550123"],
    ["*67", "US", "+12015550123", "*672015550123"],
    ["*67", "US", "+18765230123", "*6718765230123"],
    ["*67", "US", "+31612345678", "*6701131612345678"],
    ["*67", "US", "+12015550123,,45#", "*672015550123,,45#"],
    ["141", "GB", "+442079460958", "14102079460958"],
    ["141", "GB", "+447700900123", "14107700900123"],
    ["141", "GB", "+31612345678", "1410031612345678"],
  ])("puts %s before %s %s", (prefix, region, dialString, expected) => {
    expect(addHidePrefix(dialString, prefix, region)).toBe(expected);
  });

  it.each(["#31#02079460958", "*31#02079460958", "14102079460958", "112"])(
    "leaves %s unchanged",
    (dialString) => {
      expect(addHidePrefix(dialString, "#31#", "GB")).toBe(dialString);
    },
  );
});

describe("getHiddenDialRewrites", () => {
  it("only prepends #31#", () => {
    expect(getHiddenDialRewrites("#31#", "NL")).toEqual([{ from: "", to: "#31#" }]);
  });

  it("replaces the + after 141, domestic numbers first", () => {
    expect(getHiddenDialRewrites("141", "GB")).toEqual([
      { from: "+44", to: "1410" },
      { from: "+", to: "14100" },
      { from: "", to: "141" },
    ]);
  });
});
