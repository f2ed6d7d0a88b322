import { describe, expect, it } from "vitest";

import { evaluateRules } from "@/lib/rules/engine/evaluate-rules";
import { buildAction, buildCondition, buildRule } from "@/tests/support/builders";
import { buildCallContext, DEFAULT_FACTS } from "@/tests/support/call-context";

const TRUE_CONDITION = buildCondition("anyCall");
const FALSE_CONDITION = buildCondition("anonymous");
const QUESTION = buildCondition("question", { params: { text: "Block?", defaultAnswer: false } });

function buildMatchingRule(actionType, overrides = {}) {
  const actions = [buildAction(actionType)];
  return buildRule({ name: actionType, conditions: [TRUE_CONDITION], actions, ...overrides });
}

function buildOutgoingRule(actionType, overrides = {}) {
  return buildMatchingRule(actionType, { direction: "outgoing", ...overrides });
}

function buildOutgoingContext(options = {}) {
  return buildCallContext({ ...options, call: { direction: "outgoing" } });
}

describe("matching", () => {
  it.each([
    ["all", "allowed"],
    ["any", "blocked"],
  ])("in %s mode, one true and one false condition gives %s", async (matchMode, expected) => {
    const rule = buildRule({ matchMode, conditions: [FALSE_CONDITION, TRUE_CONDITION] });

    expect((await evaluateRules([rule], buildCallContext())).outcome).toBe(expected);
  });

  it("inverts a negated condition", async () => {
    const rule = buildRule({ conditions: [{ ...FALSE_CONDITION, negate: true }] });

    expect((await evaluateRules([rule], buildCallContext())).outcome).toBe("blocked");
  });

  it.each([
    ["a disabled rule", { enabled: false }],
    ["a rule of the other direction", { direction: "outgoing" }],
  ])("ignores %s", async (_, overrides) => {
    const decision = await evaluateRules(
      [buildMatchingRule("block", overrides)],
      buildCallContext(),
    );

    expect(decision.evaluations).toEqual([]);
  });

  it("skips later rules after a match with stopAfterMatch", async () => {
    const rules = [
      buildMatchingRule("logOnly", { stopAfterMatch: true }),
      buildMatchingRule("block"),
    ];

    const decision = await evaluateRules(rules, buildCallContext());

    expect(decision).toMatchObject({ outcome: "allowed", skippedRuleCount: 1 });
  });

  it("reads a fact once for all rules", async () => {
    const rule = buildRule({ conditions: [buildCondition("wifiConnected")] });
    const context = buildCallContext();

    await evaluateRules([rule, { ...rule }], context);

    expect(context.readers.wifiSsid).toHaveBeenCalledTimes(1);
  });

  it("reads nothing for a rule that a cheaper condition has decided", async () => {
    const rule = buildRule({ conditions: [buildCondition("wifiConnected"), FALSE_CONDITION] });
    const context = buildCallContext();

    await evaluateRules([rule], context);

    expect(context.readers.wifiSsid).not.toHaveBeenCalled();
  });
});

describe("conflicts", () => {
  it.each([
    [["reject", "block"], "rejected", "reject"],
    [["allow", "block"], "allowed", "allow"],
    [["allow", "silence"], "allowed", "allow"],
    [["silence", "reject"], "rejected", "reject"],
    [["silence", "allow"], "silenced", "silence"],
    [["silence", "allow", "block"], "silenced", "silence"],
    [["logOnly", "allow"], "allowed", "allow"],
    [["logOnly"], "allowed", "logOnly"],
  ])("incoming %j gives %s, decided by %s", async (actionTypes, outcome, name) => {
    const rules = actionTypes.map((type) => buildMatchingRule(type));

    expect(await evaluateRules(rules, buildCallContext())).toMatchObject({
      outcome,
      rule: { name },
    });
  });

  it.each([
    [["allow", "addHidePrefix"], { outcome: "modified", shouldHideNumber: true }],
    [["allow", "block", "chooseSim"], { outcome: "modified", subscriptionId: 2 }],
    [["addHidePrefix", "block"], { outcome: "blocked", shouldHideNumber: false }],
    [
      ["chooseSim", "addHidePrefix"],
      { subscriptionId: 2, shouldHideNumber: true, rule: { name: "chooseSim" } },
    ],
  ])("outgoing %j gives %j", async (actionTypes, expected) => {
    const rules = actionTypes.map((type) => buildOutgoingRule(type));

    expect(await evaluateRules(rules, buildOutgoingContext())).toMatchObject(expected);
  });
});

describe("SIM choice", () => {
  const buildSimRule = (subscriptionId) =>
    buildOutgoingRule("chooseSim", { actions: [buildAction("chooseSim", { subscriptionId })] });

  it("keeps the selected SIM when the first rule chooses it", async () => {
    const decision = await evaluateRules(
      [buildSimRule(1), buildSimRule(2)],
      buildOutgoingContext(),
    );

    expect(decision).toMatchObject({ outcome: "allowed", subscriptionId: null });
  });

  it("uses the system default when the first chosen SIM is absent", async () => {
    const decision = await evaluateRules(
      [buildSimRule(9), buildSimRule(2)],
      buildOutgoingContext(),
    );

    expect(decision).toMatchObject({ subscriptionId: null, isSimUnavailable: true });
  });

  it("chooses the SIM last used with the number", async () => {
    const facts = { activity: { ...DEFAULT_FACTS.activity, lastSubscriptionId: 2 } };
    const rules = [buildOutgoingRule("chooseLastUsedSim")];

    expect((await evaluateRules(rules, buildOutgoingContext({ facts }))).subscriptionId).toBe(2);
  });

  it("leaves the choice to a later rule when the number was never called", async () => {
    const rules = [buildOutgoingRule("chooseLastUsedSim"), buildSimRule(2)];

    expect((await evaluateRules(rules, buildOutgoingContext())).subscriptionId).toBe(2);
  });
});

describe("questions", () => {
  it.each([
    ["all", "true", TRUE_CONDITION, 1],
    ["all", "false", FALSE_CONDITION, 0],
    ["any", "true", TRUE_CONDITION, 0],
    ["any", "false", FALSE_CONDITION, 1],
  ])("in %s mode beside a %s condition, asks only if it can decide", async (...parameters) => {
    const [matchMode, , condition, expectedCount] = parameters;
    const context = buildCallContext();

    await evaluateRules([buildRule({ matchMode, conditions: [QUESTION, condition] })], context);

    expect(context.askQuestion).toHaveBeenCalledTimes(expectedCount);
  });

  it("does not ask about a block that an earlier allow has overridden", async () => {
    const context = buildCallContext();

    await evaluateRules(
      [buildMatchingRule("allow"), buildRule({ conditions: [QUESTION] })],
      context,
    );

    expect(context.askQuestion).not.toHaveBeenCalled();
  });

  it.each([
    [true, "blocked"],
    [null, "allowed"],
  ])("with the answer %s and the default No, the call is %s", async (answer, expected) => {
    const rule = buildRule({ conditions: [QUESTION] });

    expect((await evaluateRules([rule], buildCallContext({ answer }))).outcome).toBe(expected);
  });
});

describe("a hide rule with an unavailable condition", () => {
  const WIFI = buildCondition("wifiConnected");
  const OTHER_SIM = buildCondition("simIs", { params: { subscriptionId: 2 } });

  it.each([
    ["undecided after a failed read", "readFailed", [WIFI], true],
    ["decided when the user withheld the permission", "permissionDenied", [WIFI], false],
    ["decided when another condition is false", "readFailed", [WIFI, OTHER_SIM], false],
  ])("is %s", async (_, cause, conditions, expected) => {
    const rules = [buildOutgoingRule("addHidePrefix", { conditions })];
    const context = buildOutgoingContext({ unavailableFacts: { wifiSsid: cause } });

    expect((await evaluateRules(rules, context)).isHidingUndecided).toBe(expected);
  });
});

describe("spam hits", () => {
  const SPAM = buildCondition("inSpamList");
  const facts = { spamPattern: "+316*" };

  it("reports the pattern that a matching rule used", async () => {
    const decision = await evaluateRules([buildRule()], buildCallContext({ facts }));

    expect(decision.hitSpamPattern).toBe("+316*");
  });

  it("reports no pattern when the rule that used it did not match", async () => {
    const rule = buildRule({ conditions: [SPAM, buildCondition("wifiConnected")] });

    expect((await evaluateRules([rule], buildCallContext({ facts }))).hitSpamPattern).toBeNull();
  });
});
