import { describe, expect, it } from "vitest";

import type { ReplayChange } from "@/lib/preview/replay-draft";
import { summarizeReplay } from "@/lib/preview/replay-summary";
import { buildCallEvent } from "@/tests/support/builders";

function buildChange(overrides: Partial<ReplayChange> = {}): ReplayChange {
  return { event: buildCallEvent(), outcome: "blocked", isContact: false, ...overrides };
}

const OUTGOING_CHANGE = buildChange({
  event: buildCallEvent({ direction: "outgoing" }),
  outcome: "modified",
  isContact: true,
});

describe("summarizeReplay", () => {
  it.each([
    ["Wouldn’t have changed any of your last 9 calls", 9, []],
    ["Would have blocked your last call", 1, [buildChange()]],
    [
      "Would have changed 2 of your last 9 calls",
      9,
      [buildChange(), buildChange({ outcome: "allowed" })],
    ],
    [
      "Would have changed 2 of your last 9 calls, 2 to contacts",
      9,
      [OUTGOING_CHANGE, OUTGOING_CHANGE],
    ],
  ])("says “%s”", (expectedHeadline, callCount, changes) => {
    const { headline } = summarizeReplay({ callCount, changes, unknownEvents: [] });

    expect(headline).toBe(expectedHeadline);
  });

  it("counts unknown calls apart from changed ones", () => {
    const result = { callCount: 9, changes: [buildChange()], unknownEvents: [buildCallEvent()] };

    expect(summarizeReplay(result).unknownNote).toMatch(/^Can’t tell for 1 other call:/);
  });
});
