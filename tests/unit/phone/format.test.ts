import { expect, it } from "vitest";

import { formatDialString, formatPattern, formatPhoneNumber } from "@/lib/phone/format";

it.each([
  ["+31612345678", "+31 6 1234 5678"],
  ["+12015550123", "+1 201 555 0123"],
  ["1925", "1925"],
  ["ExampleBank", "ExampleBank"],
])("shows the number %s as %s", (normalized, expected) => {
  expect(formatPhoneNumber(normalized)).toBe(expected);
});

it.each([
  ["+33162*", "+33 162*"],
  ["+1800*", "+1 800*"],
  ["+353*", "+353*"],
  ["+31612345678", "+31 6 1234 5678"],
])("shows the pattern %s as %s", (normalized, expected) => {
  expect(formatPattern(normalized)).toBe(expected);
});

it.each([
  ["#31#+31612345678", "#31#+31 6 1234 5678"],
  ["+31612345678,12#", "+31 6 1234 5678,12#"],
  ["*672015550123", "*672015550123"],
])("shows the dial string %s as %s", (dialString, expected) => {
  expect(formatDialString(dialString)).toBe(expected);
});
