import fc from "fast-check";
import { describe, expect, it, vi } from "vitest";

import { buildPermissions } from "@/dev/fakes/device-state";
import { testCall } from "@/lib/preview/test-call";
import { ACTION_TYPES_BY_DIRECTION, isConditionAllowed } from "@/lib/rules/compatibility";
import { PERMISSIONS_BY_CONDITION_TYPE } from "@/lib/rules/required-permissions";
import { buildAction, buildCondition, buildRule } from "@/tests/support/builders";
import {
  buildHideRule,
  CLIENT_A,
  CLIENT_A_NUMBER,
  installFakeTimers,
  setUpPhone,
} from "@/tests/support/call-phone";

installFakeTimers();

function buildInput(overrides) {
  return {
    direction: "outgoing",
    number: CLIENT_A_NUMBER,
    subscriptionId: 1,
    startedAt: Date.now(),
    verificationStatus: "notVerified",
    wifiSsid: null,
    bluetoothAddresses: [],
    busyEvents: [],
    answers: {},
    ...overrides,
  };
}

function createRulesArbitrary(direction) {
  const conditionTypes = Object.keys(PERMISSIONS_BY_CONDITION_TYPE).filter((type) =>
    isConditionAllowed(type, direction),
  );
  const conditionArbitrary = fc
    .tuple(fc.constantFrom(...conditionTypes), fc.boolean())
    .map(([type, negate]) => buildCondition(type, { negate }));
  const ruleArbitrary = fc.record({
    conditions: fc.array(conditionArbitrary, { minLength: 1, maxLength: 3 }),
    actions: fc.constantFrom(...ACTION_TYPES_BY_DIRECTION[direction]).map((t) => [buildAction(t)]),
    matchMode: fc.constantFrom("all", "any"),
    stopAfterMatch: fc.boolean(),
  });
  return fc.array(
    ruleArbitrary.map((fields) => buildRule({ ...fields, direction })),
    { minLength: 1, maxLength: 5 },
  );
}

const deviceArbitrary = fc.record({
  wifiSsid: fc.constantFrom(null, "Office"),
  connectedAddresses: fc.subarray(["00:11:22:33:44:55"]),
  meeting: fc.constantFrom(null, { calendarId: "work", title: "Review" }),
  permissions: fc.subarray(["location", "bluetooth", "calendar"]).map((n) => buildPermissions(n)),
});

function selectDecision({ outcome, ruleId, trace, dialedNumber, simSubscriptionId }) {
  return { outcome, ruleId, trace, dialedNumber, simSubscriptionId };
}

describe("testCall", () => {
  it.each(["incoming", "outgoing"])("decides like a real %s call", async (direction) => {
    await fc.assert(
      fc.asyncProperty(
        createRulesArbitrary(direction),
        deviceArbitrary,
        fc.constantFrom("0612345678", "+319001234", "+33199001234", "1233", "#31#0612345678"),
        fc.option(fc.boolean()),
        async (rules, device, number, answer) => {
          const { phone, placeCall, receiveCall, listEvents } = await setUpPhone({
            rules,
            spamPatterns: ["+331*"],
            device: {
              ...device,
              contacts: [{ ...CLIENT_A, groupIds: ["family"] }],
              groups: [{ id: "family", name: "Family" }],
              calendars: [{ id: "work", name: "Work", accountName: "Work" }],
            },
          });
          // A prompt that fails takes the default answer at once.
          vi.spyOn(phone.services.questionPrompt, "askQuestion").mockImplementation(async () => {
            if (answer === null) throw new Error("No answer");
            return answer;
          });
          const conditionIds = rules.flatMap(({ conditions }) => conditions.map(({ id }) => id));
          const input = buildInput({
            direction,
            number,
            wifiSsid: device.wifiSsid,
            bluetoothAddresses: device.connectedAddresses,
            busyEvents: device.meeting ? [device.meeting] : [],
            answers: Object.fromEntries(conditionIds.map((id) => [id, answer])),
          });

          const testEvent = await testCall(input, phone.services);
          await (direction === "incoming" ? receiveCall(number) : placeCall(number));

          expect((await listEvents()).map(selectDecision)).toEqual([selectDecision(testEvent)]);
        },
      ),
      { numRuns: 300 },
    );
  });

  it("writes nothing to storage", async () => {
    const { phone } = await setUpPhone({ rules: [buildHideRule()] });
    const multiSet = vi.spyOn(phone.storage, "multiSet");

    await testCall(buildInput({}), phone.services);

    expect(multiSet).not.toHaveBeenCalled();
  });
});
