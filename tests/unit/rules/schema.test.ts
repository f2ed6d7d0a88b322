import { describe, expect, it } from "vitest";

import { createRuleSchema } from "@/lib/rules/schema";
import { summarizeRule } from "@/lib/rules/summary";
import { buildAction, buildCondition, buildRuleDefinition } from "@/tests/support/builders";

const schema = createRuleSchema("FR");

function buildPatternCondition(pattern) {
  return buildCondition("numberMatches", { params: { pattern } });
}

describe("createRuleSchema", () => {
  it.each([
    ["a blank name", { name: "  " }, "Enter a name"],
    ["a name of 61 characters", { name: "n".repeat(61) }, "At most 60 characters"],
    ["no condition", { conditions: [] }, "Add at least one condition"],
    ["no action", { actions: [] }, "Add at least one action"],
    [
      "21 conditions",
      { conditions: Array(21).fill(buildCondition("anyCall")) },
      "At most 20 conditions",
    ],
    ["an unknown condition", { conditions: [{ type: "moonPhase" }] }, "Unknown condition"],
    ["a short range", { conditions: [buildPatternCondition("+1*")] }, "At least 3 digits before *"],
    [
      "an outgoing action",
      { actions: [buildAction("addHidePrefix")] },
      "Not available for incoming calls",
    ],
    [
      "a hidden caller on outgoing calls",
      { direction: "outgoing", conditions: [buildCondition("anonymous")] },
      "Not available for outgoing calls",
    ],
    [
      "block together with allow",
      { actions: [buildAction("block"), buildAction("allow")] },
      "Conflicts with an earlier action",
    ],
  ])("rejects %s", (_, overrides, expectedMessage) => {
    const { error } = schema.safeParse(buildRuleDefinition(overrides));

    expect(error.issues.map(({ message }) => message)).toEqual([expectedMessage]);
  });

  it("normalizes a national pattern for the home region", () => {
    const rule = schema.parse(
      buildRuleDefinition({ conditions: [buildPatternCondition("01 62*")] }),
    );

    expect(rule.conditions[0].params.pattern).toBe("+33162*");
  });

  it("leaves stopAfterMatch off by default", () => {
    const rule = schema.parse(buildRuleDefinition({ stopAfterMatch: undefined }));

    expect(rule.stopAfterMatch).toBe(false);
  });
});

describe("summarizeRule", () => {
  it("joins conditions by the match mode, with their negation and names", () => {
    const group = buildCondition("inGroup", { negate: true, displayNames: { family: "Family" } });
    const conditions = [buildCondition("calendarBusy"), group];

    expect(summarizeRule(buildRuleDefinition({ matchMode: "any", conditions }))).toEqual({
      conditionText: "in a meeting or caller not in Family",
      actionText: "block",
    });
  });
});
