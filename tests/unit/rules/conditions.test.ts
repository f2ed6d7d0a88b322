import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { millisecondsInDay } from "date-fns/constants";

import { CONDITION_EVALUATORS } from "@/lib/rules/engine/condition-evaluators";
import { evaluateRule } from "@/lib/rules/engine/evaluate-rule";
import { UNAVAILABLE_CAUSES } from "@/lib/services/reading";
import { buildCondition, buildRule } from "@/tests/support/builders";
import { buildCallContext, DEFAULT_FACTS, MONDAY_10_00 } from "@/tests/support/call-context";

const CLIENT_A = { id: "client-a", name: "Client A", groupIds: ["family"] };
const MEETING = { calendarId: "work", title: "Weekly Review" };
const SECOND_MS = 1_000;

async function evaluateSingleCondition(condition, contextOptions = {}) {
  const rule = buildRule({ conditions: [condition] });
  return (await evaluateRule(rule, buildCallContext(contextOptions), true)).results[0];
}

function buildActivityOptions(activity) {
  return { facts: { activity: { ...DEFAULT_FACTS.activity, ...activity } } };
}

describe("conditions", () => {
  it.each([
    ["anyCall", "any call", {}],
    ["contactIs", "the named contact", { facts: { contacts: [CLIENT_A] } }],
    [
      "contactIs",
      "the second of two contacts that share the number",
      { facts: { contacts: [{ ...CLIENT_A, id: "other" }, CLIENT_A] } },
    ],
    [
      "contactIs",
      "a contact that was merged",
      {
        facts: { contacts: [{ ...CLIENT_A, id: "new" }], currentContactIds: { "client-a": "new" } },
      },
    ],
    ["inGroup", "a member of the group", { facts: { contacts: [CLIENT_A] } }],
    ["notInContacts", "an unknown caller", {}],
    ["inSpamList", "a listed number", { facts: { spamPattern: "+316*" } }],
    ["numberMatches", "a number in the range", { call: { number: "+319001234" } }],
    ["anonymous", "a hidden caller", { call: { number: null } }],
    ["simIs", "the named SIM", {}],
    ["calendarBusy", "a meeting on the calendar", { facts: { busyEvents: [MEETING] } }],
    ["bluetoothConnected", "the device", { facts: { bluetoothAddresses: ["00:11:22:33:44:55"] } }],
    ["wifiConnected", "the network", { facts: { wifiSsid: "Office" } }],
    ["timeWindow", "a time inside the window", {}],
    [
      "repeatCaller",
      "a call 15 s ago",
      buildActivityOptions({ incomingTimes: [MONDAY_10_00 - 15_000] }),
    ],
    [
      "recentlyDialed",
      "6 days ago",
      buildActivityOptions({ lastDialedAt: MONDAY_10_00 - 6 * millisecondsInDay }),
    ],
    ["internationalNumber", "a foreign number", { facts: { isInternational: true } }],
    [
      "regionIs",
      "a French number",
      { call: { number: "+33199001234" }, facts: { isInternational: true } },
    ],
    ["callerVerificationFailed", "a failed check", { call: { verificationStatus: "failed" } }],
  ])("%s is true for %s", async (type, _, contextOptions) => {
    const result = await evaluateSingleCondition(buildCondition(type), contextOptions);

    expect(result.isTrue).toBe(true);
  });

  it.each([
    ["contactIs", "another contact", { facts: { contacts: [{ ...CLIENT_A, id: "other" }] } }],
    ["inGroup", "a contact outside it", { facts: { contacts: [{ ...CLIENT_A, groupIds: [] }] } }],
    ["notInContacts", "a contact", { facts: { contacts: [CLIENT_A] } }],
    ["inSpamList", "an unlisted number", {}],
    ["numberMatches", "a number outside the range", {}],
    ["numberMatches", "a hidden caller", { call: { number: null } }],
    ["anonymous", "a text caller ID", { call: { number: "ExampleBank" } }],
    ["simIs", "the other SIM", { call: { subscriptionId: 2 } }],
    [
      "calendarBusy",
      "a meeting on another calendar",
      { facts: { busyEvents: [{ ...MEETING, calendarId: "home" }] } },
    ],
    ["bluetoothConnected", "another device", { facts: { bluetoothAddresses: ["AA"] } }],
    ["wifiConnected", "no network", {}],
    [
      "repeatCaller",
      "a call 14 s ago",
      buildActivityOptions({ incomingTimes: [MONDAY_10_00 - 14_000] }),
    ],
    [
      "repeatCaller",
      "a call before the window",
      buildActivityOptions({ incomingTimes: [MONDAY_10_00 - 301 * SECOND_MS] }),
    ],
    [
      "recentlyDialed",
      "8 days ago",
      buildActivityOptions({ lastDialedAt: MONDAY_10_00 - 8 * millisecondsInDay }),
    ],
    ["regionIs", "a Dutch number", {}],
    ["callerVerificationFailed", "an unverified call", {}],
  ])("%s is false for %s", async (type, _, contextOptions) => {
    const result = await evaluateSingleCondition(buildCondition(type), contextOptions);

    expect(result).toMatchObject({ isTrue: false, unavailableCause: null });
  });

  it.each([
    ["contactIs", "targetDeleted", { facts: { currentContactIds: {} } }],
    ["inGroup", "targetDeleted", { facts: { existingGroupIds: [] } }],
    ["calendarBusy", "targetDeleted", { facts: { existingCalendarIds: [] } }],
    ["simIs", "unknownSim", { call: { subscriptionId: null } }],
    ["recentlyDialed", "permissionDenied", { facts: { isDialingTracked: false } }],
  ])("negated %s stays false with the cause %s", async (type, unavailableCause, contextOptions) => {
    const condition = buildCondition(type, { negate: true });

    const result = await evaluateSingleCondition(condition, contextOptions);

    expect(result).toMatchObject({ isTrue: false, unavailableCause });
  });

  it.each([
    ["review", true],
    ["lunch", false],
  ])("calendarBusy with the keyword %s is %s during “Weekly Review”", async (keyword, expected) => {
    const params = { calendarIds: ["work"], keyword };

    const result = await evaluateSingleCondition(buildCondition("calendarBusy", { params }), {
      facts: { busyEvents: [MEETING] },
    });

    expect(result.isTrue).toBe(expected);
  });

  it.each([
    ["Monday 23:00", "2027-01-11T23:00", [1], "21:00", "09:00", true],
    ["Tuesday 08:59", "2027-01-12T08:59", [1], "21:00", "09:00", true],
    ["Tuesday 09:00", "2027-01-12T09:00", [1], "21:00", "09:00", false],
    ["Monday 08:00", "2027-01-11T08:00", [1], "21:00", "09:00", false],
    ["Monday 01:00", "2027-01-11T01:00", [7], "22:00", "07:00", true],
    ["Monday 17:00", "2027-01-11T17:00", [1], "09:00", "17:00", false],
    ["Sunday 23:59", "2027-01-10T23:59", [7], "00:00", "00:00", true],
  ])(
    "timeWindow at %s (%s) for days %j from %s to %s is %s",
    async (_, localTime, daysOfWeek, startTime, endTime, expected) => {
      const condition = buildCondition("timeWindow", {
        params: { daysOfWeek, startTime, endTime },
      });

      const result = await evaluateSingleCondition(condition, {
        call: { startedAt: new Date(localTime).getTime() },
      });

      expect(result.isTrue).toBe(expected);
    },
  );

  it("never lets an unreadable condition make a rule match", async () => {
    const readingTypes = Object.keys(CONDITION_EVALUATORS).filter(
      (type) => CONDITION_EVALUATORS[type].factNames.length > 0,
    );
    const conditionArbitrary = fc
      .tuple(fc.constantFrom(...readingTypes), fc.boolean())
      .map(([type, negate]) => buildCondition(type, { negate }));

    await fc.assert(
      fc.asyncProperty(
        fc.array(conditionArbitrary, { minLength: 1, maxLength: 5 }),
        fc.constantFrom("all", "any"),
        fc.constantFrom(...UNAVAILABLE_CAUSES),
        async (conditions, matchMode, cause) => {
          const unavailableFacts = Object.fromEntries(
            Object.keys(DEFAULT_FACTS).map((name) => [name, cause]),
          );
          const context = buildCallContext({ unavailableFacts });

          const { isMatch } = await evaluateRule(
            buildRule({ conditions, matchMode }),
            context,
            true,
          );

          expect(isMatch).toBe(false);
        },
      ),
    );
  });
});
