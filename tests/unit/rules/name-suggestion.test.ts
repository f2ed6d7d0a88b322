import { describe, expect, it } from "vitest";

import { MAX_RULE_NAME_LENGTH } from "@/constants/limits";
import { suggestRuleName } from "@/lib/rules/name-suggestion";
import { buildCondition, buildRuleDefinition } from "@/tests/support/builders";

describe("suggestRuleName", () => {
  it.each([
    [buildCondition("inGroup", { displayNames: { family: "Family" } }), "Block Family"],
    [buildCondition("numberMatches"), "Block +31 900*"],
    [buildCondition("inSpamList", { negate: true }), "Block calls"],
  ])("names the subject only where that is true: case %#", (condition, expectedName) => {
    expect(suggestRuleName(buildRuleDefinition({ conditions: [condition] }))).toBe(expectedName);
  });

  it("stays within the name limit", () => {
    const conditions = [buildCondition("inGroup", { displayNames: { family: "x".repeat(100) } })];

    expect(suggestRuleName(buildRuleDefinition({ conditions }))).toHaveLength(MAX_RULE_NAME_LENGTH);
  });
});
