import { expect, it } from "vitest";

import { getEventSearchFields } from "@/lib/history/filters";
import { buildSearchIndex, searchItems } from "@/lib/search";
import { buildCallEvent } from "@/tests/support/builders";

const eventIndex = buildSearchIndex(
  [
    buildCallEvent({ id: "cafe", number: "+31205550177", contactName: "Café Noord" }),
    buildCallEvent({ id: "spam", number: "+33162000001", ruleName: "Block spam" }),
    buildCallEvent({ id: "hidden", number: null }),
    buildCallEvent({ id: "bank", number: "ExampleBank", notes: ["timeout"] }),
  ],
  getEventSearchFields,
);

it.each([
  ["noord cafe", "cafe"],
  ["020 555", "cafe"],
  ["(020) 555-0177", "cafe"],
  ["+31 20", "cafe"],
  ["0177", "cafe"],
  ["0033 162", "spam"],
  ["block", "spam"],
  ["hidden", "hidden"],
  ["examplebank", "bank"],
  ["timeout", "bank"],
])("finds only the matching call for %j", (query, expectedId) => {
  expect(searchItems(eventIndex, query, "NL").map(({ id }) => id)).toEqual([expectedId]);
});

it("finds the range that covers a whole number", () => {
  const index = buildSearchIndex(["+3120555*", "+3130*"], (number) => ({ text: "", number }));

  expect(searchItems(index, "020 555 0177", "NL")).toEqual(["+3120555*"]);
});
