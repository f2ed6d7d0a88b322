import { describe, expect, it } from "vitest";

import { formatCopiedNumber } from "@/lib/phone/auto-format";
import { isHiddenCallerId } from "@/lib/phone/caller-id";
import { isEmergencyNumber, isMmiCode } from "@/lib/phone/exempt-numbers";
import { isNormalizedShortCode, normalizePhoneNumber } from "@/lib/phone/normalize";

describe("normalizePhoneNumber", () => {
  it.each([
    ["NL", "112", "112"],
    ["FR", "3949", "3949"],
    ["DE", "116117", "116117"],
    ["AU", "000", "000"],
    ["AU", "131114", "+61131114"],
    ["NL", "31612345678", "+31612345678"],
    ["NL", "447400123456", "+447400123456"],
    ["US", "0031612345678", "+31612345678"],
    ["FR", "0033199001234", "+33199001234"],
    ["IT", "3931234567", "+393931234567"],
    ["RU", "89123456789", "+79123456789"],
    ["BR", "01511912345678", "+5511912345678"],
    ["US", "201-555-0123 x45", "+12015550123"],
    ["US", "2015550123,123,456#", "+12015550123"],
    ["NL", "٠٦١٢٣٤٥٦٧٨", "+31612345678"],
    ["IN", "०८१२३४५६७८९", "+918123456789"],
    ["US", "\uFF0B31612345678", "+31612345678"],
    ["NL", "\u202A06 12345678\u202C", "+31612345678"],
    ["NL", "\u2068+31 6 12345678\u2069", "+31612345678"],
    ["US", "+\u200E31 6 12345678", "+31612345678"],
    ["FR", "06\u202F12\u202F34\u202F56\u202F78", "+33612345678"],
    ["NL", "+44 (0)20 7946 0958", "+442079460958"],
    ["NL", "+44 (0)7700 900123", "+447700900123"],
    ["NL", "+39 (0)2 1234 5678", "+390212345678"],
    ["NL", "#31#0612345678", "+31612345678"],
    ["IT", "0844123456", "+390844123456"],
    ["TH", "+6978123456789", "+6978123456789"],
  ])("normalizes %s %s to %s", (region, input, expected) => {
    expect(normalizePhoneNumber(input, region)).toBe(expected);
  });

  it.each(["*#06#", "**21*0612345678#", "*672015550123", "ExampleBank", "Bank 24, Ltd"])(
    "leaves %s unchanged",
    (input) => {
      expect(normalizePhoneNumber(input, "NL")).toBe(input);
    },
  );
});

describe("isHiddenCallerId", () => {
  it.each([null, "", " ", "-1", "-2", "anonymous", "PRIVATE NUMBER", "Unavailable"])(
    "treats %j as hidden",
    (callerId) => {
      expect(isHiddenCallerId(callerId)).toBe(true);
    },
  );

  it.each(["ExampleBank", "Private Bank", "+31612345678"])("treats %s as shown", (callerId) => {
    expect(isHiddenCallerId(callerId)).toBe(false);
  });
});

describe("numbers that rules never touch", () => {
  it.each([
    ["112", true],
    ["9-1-1", true],
    ["#31#112", true],
    ["*67911", true],
    ["141112", true],
    ["1125", false],
    ["+911", false],
    ["9112345678", false],
  ])("isEmergencyNumber(%s) is %s", (input, expected) => {
    expect(isEmergencyNumber(input)).toBe(expected);
  });

  it.each([
    ["GB", "999", true],
    ["DE", "116117", true],
    ["AU", "131114", false],
    ["NL", "0612345678", false],
  ])("in %s, whether %s is a short code: %s", (region, input, expected) => {
    expect(isNormalizedShortCode(normalizePhoneNumber(input, region))).toBe(expected);
  });

  it.each([
    ["*#06#", true],
    ["**21*0612345678#", true],
    ["#31#", true],
    ["#31#0612345678", false],
    ["2015550123,123#", false],
  ])("isMmiCode(%s) is %s", (input, expected) => {
    expect(isMmiCode(input)).toBe(expected);
  });
});

describe("formatCopiedNumber", () => {
  it.each([
    ["NL", "0612345678", "+31612345678"],
    ["NL", "612345678\n", "+31612345678"],
    ["US", "1 201 555 0123", "+12015550123"],
    ["IT", "02 1234 5678", "+390212345678"],
    ["FR", "06.12.34.56.78", "+33612345678"],
    ["NC", "20.12.34", "+687201234"],
  ])("offers %s %j as %s", (region, text, expected) => {
    expect(formatCopiedNumber(text, region)).toBe(expected);
  });

  it.each([
    ["NL", "2027-01-10"],
    ["NL", "1.234,56"],
    ["NL", "€ 612.345.678"],
    ["NL", "+31612345678"],
    ["NL", "0031612345678"],
    ["NL", "12345"],
    ["DE", "09/11/2026"],
    ["US", "4111 1111 1111 1111"],
  ])("makes no offer in %s for %s", (region, text) => {
    expect(formatCopiedNumber(text, region)).toBeNull();
  });
});
