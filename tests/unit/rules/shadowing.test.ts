import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { evaluateRules } from "@/lib/rules/engine/evaluate-rules";
import { findShadowingRule } from "@/lib/rules/shadowing";
import { buildAction, buildCondition, buildRule } from "@/tests/support/builders";
import { buildCallContext } from "@/tests/support/call-context";

const ANY_CALL = buildCondition("anyCall");
const SPAM = buildCondition("inSpamList");
const WIFI = buildCondition("wifiConnected");
const UNKNOWN_NUMBER = buildCondition("notInContacts");
const HIDDEN = buildCondition("anonymous");
const QUESTION = buildCondition("question");
const WIDE_RANGE = buildCondition("numberMatches", { params: { pattern: "+316*" } });
const NARROW_RANGE = buildCondition("numberMatches", { params: { pattern: "+31612*" } });

function buildActionRule(conditions, actionType, overrides = {}) {
  return buildRule({ conditions, actions: [buildAction(actionType)], ...overrides });
}

describe("findShadowingRule", () => {
  it.each([
    ["a block of any call", buildActionRule([ANY_CALL], "block"), buildActionRule([SPAM], "allow")],
    ["fewer conditions", buildActionRule([SPAM], "allow"), buildActionRule([SPAM, WIFI], "block")],
    [
      "a wider range",
      buildActionRule([WIDE_RANGE], "block"),
      buildActionRule([NARROW_RANGE], "allow"),
    ],
    [
      "unknown callers",
      buildActionRule([UNKNOWN_NUMBER], "reject"),
      buildActionRule([HIDDEN], "silence"),
    ],
  ])("names an earlier rule with %s", (_, earlier, later) => {
    expect(findShadowingRule(later, [earlier, later])).toBe(earlier);
  });

  it.each([
    ["is disabled", buildActionRule([SPAM], "block", { enabled: false }), [SPAM]],
    ["only silences", buildActionRule([SPAM], "silence"), [SPAM]],
    ["has more conditions", buildActionRule([SPAM, WIFI], "allow"), [SPAM]],
    ["has a narrower range", buildActionRule([NARROW_RANGE], "allow"), [WIDE_RANGE]],
    ["asks a question", buildActionRule([QUESTION], "allow"), [QUESTION]],
  ])("names none when the earlier rule %s", (_, earlier, conditions) => {
    const later = buildActionRule(conditions, "block");

    expect(findShadowingRule(later, [earlier, later])).toBeNull();
  });

  it.each([
    ["incoming", ["block", "reject", "silence", "allow", "logOnly"]],
    ["outgoing", ["addHidePrefix", "chooseSim", "chooseLastUsedSim", "block", "allow", "logOnly"]],
  ])("warns about an %s rule only if removing it changes no call", async (direction, types) => {
    const conditionArbitrary = fc
      .tuple(fc.constantFrom(ANY_CALL, SPAM, WIFI, WIDE_RANGE, NARROW_RANGE), fc.boolean())
      .map(([condition, negate]) => ({ ...condition, negate }));
    const ruleArbitrary = fc
      .record({
        conditions: fc.array(conditionArbitrary, { minLength: 1, maxLength: 2 }),
        actions: fc.constantFrom(...types).map((type) => [buildAction(type)]),
        matchMode: fc.constantFrom("all", "any"),
        stopAfterMatch: fc.boolean(),
      })
      .map((fields) => buildRule({ ...fields, direction }));
    const contextArbitrary = fc.record({
      call: fc.record({
        direction: fc.constant(direction),
        number: fc.constantFrom("+31612345678", "+31687654321", "+33199001234"),
      }),
      facts: fc.record({
        spamPattern: fc.constantFrom(null, "+316*"),
        wifiSsid: fc.constantFrom(null, "Office"),
      }),
    });
    const getEffect = async (rules, options) => {
      const decision = await evaluateRules(rules, buildCallContext(options));
      return [decision.outcome, decision.shouldHideNumber, decision.subscriptionId];
    };

    await fc.assert(
      fc.asyncProperty(
        fc.array(ruleArbitrary, { minLength: 2, maxLength: 5 }),
        contextArbitrary,
        async (rules, options) => {
          const shadowedRule = rules.find((rule) => findShadowingRule(rule, rules));
          fc.pre(shadowedRule !== undefined);
          const otherRules = rules.filter((rule) => rule !== shadowedRule);

          expect(await getEffect(otherRules, options)).toEqual(await getEffect(rules, options));
        },
      ),
      { numRuns: 1_000 },
    );
  });
});
