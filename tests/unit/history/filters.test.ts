import { expect, it } from "vitest";

import { filterEvents } from "@/lib/history/filters";
import { buildCallEvent } from "@/tests/support/builders";

const EVENTS = [
  buildCallEvent({ id: "silenced", outcome: "silenced" }),
  buildCallEvent({ id: "rejected", outcome: "rejected" }),
  buildCallEvent({ id: "cancelled", direction: "outgoing", outcome: "blocked" }),
  buildCallEvent({ id: "failed", direction: "outgoing", outcome: "blocked", notes: ["notPlaced"] }),
];

it.each([
  ["incoming", ["silenced", "rejected"]],
  ["outgoing", ["cancelled", "failed"]],
  ["blocked", ["rejected", "cancelled"]],
])("the %s filter keeps %j", (filter, expectedIds) => {
  expect(filterEvents(EVENTS, filter).map(({ id }) => id)).toEqual(expectedIds);
});
