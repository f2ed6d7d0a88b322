import { describe, expect, it } from "vitest";

import { buildAllowRule, findEventPattern, isAllowRuleDecisive } from "@/lib/history/caller";
import { describeEffect } from "@/lib/history/effect-labels";
import { describeUnlistedRules, getActionStatus } from "@/lib/history/trace-labels";
import type { CallEvent } from "@/lib/history/types";
import { createRuleSchema } from "@/lib/rules/schema";
import { buildAction, buildCallEvent, buildRule } from "@/tests/support/builders";

it.each<Partial<CallEvent>>([
  { number: null },
  { number: "ExampleBank" },
  { number: "12" },
  { number: "112", notes: ["emergency"] },
])("has no pattern for %j", (overrides) => {
  expect(findEventPattern(buildCallEvent(overrides), "NL")).toBeNull();
});

it("builds a valid allow rule for a long contact name", () => {
  const rule = buildAllowRule("+31612345678", "Client ".repeat(20));

  expect(createRuleSchema("NL").safeParse(rule).error).toBeUndefined();
});

describe("isAllowRuleDecisive", () => {
  const allowRule = buildRule({ priority: 1, actions: [buildAction("allow")] });

  it.each([
    ["an enabled block rule", buildRule(), false],
    ["a disabled block rule", buildRule({ enabled: false }), true],
    ["another allow rule", buildRule({ actions: [buildAction("allow")] }), true],
  ])("depends on %s above it", (_name, ruleAbove, expected) => {
    expect(isAllowRuleDecisive(allowRule, [ruleAbove, allowRule])).toBe(expected);
  });

  it("is false while the rule is off", () => {
    expect(isAllowRuleDecisive({ ...allowRule, enabled: false }, [])).toBe(false);
  });
});

it("does not claim silence for a call that was blocked after it rang", () => {
  const event = buildCallEvent({ outcome: "blocked", notes: ["answeredLate"] });

  expect(describeEffect(event, "past")).toBe("Ended while it was ringing");
});

it("does not blame another rule for an unavailable SIM", () => {
  const action = { type: "chooseSim", label: "Use Work", isApplied: false } as const;

  expect(getActionStatus(action, ["simUnavailable"])).toBe("Not applied");
});

it("counts the omitted and the skipped rules", () => {
  expect(describeUnlistedRules({ rules: [], omittedRuleCount: 1, skippedRuleCount: 3 })).toBe(
    "1 other rule was checked without changing the call. Stopped here. 3 later rules were skipped.",
  );
});
