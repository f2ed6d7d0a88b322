import fc from "fast-check";
import { describe, expect, it, vi } from "vitest";

import { buildCondition } from "@/tests/support/builders";
import {
  buildHideRule,
  buildIncomingRule,
  CLIENT_A_NUMBER,
  CONTACTS_ONLY_RULE,
  installFakeTimers,
  runUntilSettled,
  setUpPhone,
  UNKNOWN_NUMBER,
} from "@/tests/support/call-phone";

const FAULTS = {
  reject: () => Promise.reject(new Error("Injected rejection")),
  throw: () => {
    throw new Error("Injected exception");
  },
  hang: () => new Promise(() => {}),
};

const READ_METHODS = [
  ["database", "loadConfiguration"],
  ["database", "findSpamPattern"],
  ["contacts", "findContactsByNumber"],
  ["contacts", "resolveContactIds"],
  ["wifi", "getConnectedSsid"],
  ["sims", "listSims"],
  ["permissions", "getStatuses"],
  ["questionPrompt", "canShow"],
  ["questionPrompt", "askQuestion"],
  ["questionPrompt", "dismissQuestion"],
  ["notifications", "showNotification"],
];

const faultsArbitrary = fc.array(
  fc.record({
    target: fc.constantFrom(...READ_METHODS),
    kind: fc.constantFrom(...Object.keys(FAULTS)),
    isTransient: fc.boolean(),
  }),
  { maxLength: 3 },
);
const startDelayArbitrary = fc.constantFrom(0, 2_900, 3_500, 6_000, 20_000);

function injectFaults(services, faults) {
  for (const { target, kind, isTransient } of faults) {
    const spy = vi.spyOn(services[target[0]], target[1]);
    if (isTransient) spy.mockImplementationOnce(FAULTS[kind]);
    else spy.mockImplementation(FAULTS[kind]);
  }
}

installFakeTimers();

describe("an incoming call", () => {
  it.each([
    ["a slow lookup", { readDelaysMs: { contacts: 4_500 } }],
    ["a slow process start", { taskStartDelayMs: 4_500 }],
  ])("rings and logs a timeout after %s", async (_, device) => {
    const { receiveCall, listEvents } = await setUpPhone({ rules: [CONTACTS_ONLY_RULE], device });

    expect((await receiveCall(UNKNOWN_NUMBER)).status).toBe("rang");
    expect(await listEvents()).toMatchObject([
      { outcome: "allowed", ruleName: "", notes: ["timeout"] },
    ]);
  });

  it("records how long the decision took", async () => {
    const setup = { rules: [CONTACTS_ONLY_RULE], device: { readDelaysMs: { contacts: 120 } } };
    const { receiveCall, listEvents } = await setUpPhone(setup);

    await receiveCall(UNKNOWN_NUMBER);

    expect(await listEvents()).toMatchObject([{ decisionTimeMs: 120 }]);
  });

  it("gets one response and one event under any fault", async () => {
    const conditions = ["inSpamList", "notInContacts", "question"].map((type) =>
      buildCondition(type),
    );

    await fc.assert(
      fc.asyncProperty(faultsArbitrary, startDelayArbitrary, async (faults, taskStartDelayMs) => {
        const { phone, receiveCall, listEvents } = await setUpPhone({
          rules: [buildIncomingRule(conditions, "block")],
          spamPatterns: [UNKNOWN_NUMBER],
          device: { taskStartDelayMs },
        });
        injectFaults(phone.services, faults);

        expect((await receiveCall(UNKNOWN_NUMBER)).responseCount).toBe(1);
        expect(await listEvents()).toHaveLength(1);
      }),
      { numRuns: 300 },
    );
  });

  it("is logged whatever text its caller ID holds", async () => {
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: "binary", maxLength: 300 }), async (callerId) => {
        const { receiveCall, listEvents } = await setUpPhone({ rules: [CONTACTS_ONLY_RULE] });

        await receiveCall(callerId);

        expect((await listEvents()).map(({ notes }) => notes)).toEqual([[]]);
      }),
    );
  });
});

describe("an outgoing call with a hide rule", () => {
  it("is placed again hidden after a slow lookup", async () => {
    const setup = { rules: [buildHideRule()], device: { readDelaysMs: { contacts: 3_500 } } };
    const { placeCall, listEvents } = await setUpPhone(setup);

    expect((await placeCall(CLIENT_A_NUMBER)).dialedNumber).toBe("#31#+31612345678");
    expect(await listEvents()).toMatchObject([{ outcome: "modified", notes: ["timeout"] }]);
  });

  it("is placed again hidden when the lookup fails once", async () => {
    const { phone, placeCall } = await setUpPhone({ rules: [buildHideRule()] });
    vi.spyOn(phone.services.contacts, "findContactsByNumber").mockImplementationOnce(FAULTS.throw);

    expect(await placeCall(CLIENT_A_NUMBER)).toMatchObject({
      dialedNumber: "#31#+31612345678",
      wasPlacedAgain: true,
    });
  });

  describe("whose lookup keeps failing", () => {
    const setup = { rules: [buildHideRule()], device: { failingReaders: ["contacts"] } };

    it("is not placed, and says so", async () => {
      const { phone, placeCall, listEvents } = await setUpPhone(setup);

      await placeCall(CLIENT_A_NUMBER);

      expect(phone.device.getState().unplacedCall).toMatchObject({ number: CLIENT_A_NUMBER });
      expect(await listEvents()).toMatchObject([{ notes: ["timeout", "notPlaced"] }]);
    });

    it("is logged as hidden when the user places it from the notification", async () => {
      const { phone, placeCall, listEvents } = await setUpPhone(setup);
      await placeCall(CLIENT_A_NUMBER);

      await runUntilSettled(phone.placeUnplacedCall("placedHidden"));

      expect((await listEvents())[0]).toMatchObject({
        outcome: "modified",
        dialedNumber: "#31#+31612345678",
      });
    });
  });

  it("dials a short code although the rules cannot be loaded", async () => {
    const { phone, placeCall } = await setUpPhone({ rules: [buildHideRule()] });
    vi.spyOn(phone.services.database, "loadConfiguration").mockImplementation(FAULTS.hang);

    expect((await placeCall("1233")).dialedNumber).toBe("1233");
  });

  it("never leaves with the number showing, and is never lost silently", async () => {
    const conditionsArbitrary = fc.subarray(
      ["contactIs", "wifiConnected", "question"].map((type) => buildCondition(type)),
      { minLength: 1 },
    );

    await fc.assert(
      fc.asyncProperty(
        conditionsArbitrary,
        faultsArbitrary,
        startDelayArbitrary,
        async (conditions, faults, taskStartDelayMs) => {
          const { phone, placeCall } = await setUpPhone({
            rules: [buildHideRule(conditions)],
            device: { wifiSsid: "Office", taskStartDelayMs },
          });
          injectFaults(phone.services, faults);

          const { dialedNumber, responseCount } = await placeCall(CLIENT_A_NUMBER);

          const isReportedAsUnplaced = phone.device.getState().unplacedCall !== null;
          expect(dialedNumber).toBe(isReportedAsUnplaced ? null : "#31#+31612345678");
          expect(responseCount).toBe(1);
        },
      ),
      { numRuns: 400 },
    );
  });
});
