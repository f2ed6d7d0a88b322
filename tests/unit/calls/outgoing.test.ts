import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { setSimEnabled } from "@/dev/fakes/device-state";
import { buildCondition } from "@/tests/support/builders";
import {
  buildHideRule,
  buildOutgoingRule,
  CLIENT_A_NUMBER,
  installFakeTimers,
  setUpPhone,
  UNKNOWN_NUMBER,
} from "@/tests/support/call-phone";

const ANY_CALL = [buildCondition("anyCall")];
const SIM_2_RULE = buildOutgoingRule(ANY_CALL, "chooseSim");

installFakeTimers();

describe("hiding the number", () => {
  it("puts #31# before the delivered number", async () => {
    const { placeCall } = await setUpPhone({ rules: [buildHideRule()] });

    expect(await placeCall("0612345678")).toMatchObject({
      dialedNumber: "#31#+31612345678",
      wasPlacedAgain: false,
    });
  });

  it("keeps post-dial digits", async () => {
    const { placeCall } = await setUpPhone({ rules: [buildHideRule()] });

    expect((await placeCall("0612345678,1234#")).dialedNumber).toBe("#31#+31612345678,1234#");
  });

  it.each([
    ["US", "*67", "+12025550143", "*672025550143"],
    ["US", "*67", "+442079460123", "*67011442079460123"],
    ["US", "*67", "*672025550143", "*672025550143"],
    ["US", "*67", "*67+442079460123", "*67011442079460123"],
    ["US", "#31#", "*675550123", "*675550123"],
    ["US", "#31#", "3115550123", "#31#3115550123"],
    ["US", "#31#", "3125550", "#31#3125550"],
    ["GB", "141", "#31#07700900123", "#31#07700900123"],
    ["GB", "141", "+442079460123", "14102079460123"],
    ["GB", "141", "14102079460123", "14102079460123"],
  ])("in %s with the prefix %s, dials %s as %s", async (region, hidePrefix, number, expected) => {
    const setup = {
      device: { region },
      settings: { hidePrefix },
      rules: [buildHideRule(ANY_CALL)],
    };
    const { placeCall } = await setUpPhone(setup);

    expect((await placeCall(number)).dialedNumber).toBe(expected);
  });

  it("still hides from one client after another in the rule is deleted", async () => {
    const params = { contactIds: ["client-a", "client-b"] };
    const rules = [buildHideRule([buildCondition("contactIs", { params })])];
    const { placeCall } = await setUpPhone({ rules });

    expect((await placeCall(CLIENT_A_NUMBER)).dialedNumber).toBe("#31#+31612345678");
  });

  it("keeps hiding while incoming rules are paused", async () => {
    const pause = { from: new Date().toJSON(), until: new Date(Date.now() + 60_000).toJSON() };
    const { placeCall } = await setUpPhone({ rules: [buildHideRule()], settings: { pause } });

    expect((await placeCall(CLIENT_A_NUMBER)).dialedNumber).toBe("#31#+31612345678");
  });

  it("does not log a timeout when a phone without a default SIM places the call again", async () => {
    const setup = { rules: [buildHideRule()], device: { defaultSubscriptionId: null } };
    const { placeCall, listEvents } = await setUpPhone(setup);

    await placeCall(CLIENT_A_NUMBER);

    expect(await listEvents()).toMatchObject([{ outcome: "modified", notes: [] }]);
  });

  it("dials exactly one prefix, whether or not the user typed one", async () => {
    const { placeCall } = await setUpPhone({ rules: [buildHideRule(ANY_CALL), SIM_2_RULE] });

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom("", "#31#"),
        fc.constantFrom("06", "+316", "00316"),
        fc.integer({ min: 10_000_000, max: 57_999_999 }),
        async (typedPrefix, start, digits) => {
          const { dialedNumber } = await placeCall(`${typedPrefix}${start}${digits}`);

          expect(dialedNumber).toBe(`#31#+316${digits}`);
        },
      ),
    );
  });
});

describe("choosing the SIM", () => {
  it("does not override a default SIM in slot 2 when no rule matches", async () => {
    const setup = { rules: [buildHideRule()], device: { defaultSubscriptionId: 2 } };
    const { placeCall } = await setUpPhone(setup);

    expect(await placeCall(UNKNOWN_NUMBER)).toMatchObject({
      subscriptionId: 2,
      dialedNumber: UNKNOWN_NUMBER,
    });
  });

  it("logs the default SIM and “SIM unavailable” when the chosen one is off", async () => {
    const { phone, placeCall, listEvents } = await setUpPhone({ rules: [SIM_2_RULE] });
    setSimEnabled(phone.device, 2, false);

    await placeCall(UNKNOWN_NUMBER);

    expect(await listEvents()).toMatchObject([{ simSubscriptionId: 1, notes: ["simUnavailable"] }]);
  });

  it("calls back on the SIM that rang", async () => {
    const rules = [buildOutgoingRule(ANY_CALL, "chooseLastUsedSim")];
    const { placeCall, receiveCall } = await setUpPhone({ rules });

    await receiveCall(UNKNOWN_NUMBER, { subscriptionId: 2 });

    expect((await placeCall(UNKNOWN_NUMBER)).subscriptionId).toBe(2);
  });

  it("keeps a prefix that the user typed", async () => {
    const { placeCall } = await setUpPhone({ rules: [SIM_2_RULE] });

    expect(await placeCall("#31#0612345678")).toMatchObject({
      dialedNumber: "#31#+31612345678",
      subscriptionId: 2,
    });
  });

  it("leaves the call alone when a typed prefix cannot be restored", async () => {
    const { placeCall } = await setUpPhone({ rules: [SIM_2_RULE] });

    expect((await placeCall("#31#0612345")).dialedNumber).toBe("#31#0612345");
  });
});

describe("blocking", () => {
  const rules = [buildOutgoingRule(ANY_CALL, "block", { name: "No calls" })];

  it("cancels the call and names the rule in a notification", async () => {
    const { phone, placeCall } = await setUpPhone({ rules });

    expect((await placeCall(CLIENT_A_NUMBER)).status).toBe("cancelled");
    expect(phone.device.getState().notifications).toMatchObject([
      { title: "Call to Client A blocked", body: "By your rule “No calls”" },
    ]);
  });
});

describe("exempt numbers", () => {
  it("never changes a dialed emergency number, short code or MMI code", async () => {
    const exemptNumberArbitrary = fc.oneof(
      fc.constantFrom("112", "911", "999", "000", "#31#112", "*#06#", "**21*0612345678#"),
      fc.stringMatching(/^\d{2,5}$/),
      fc.stringMatching(/^\*\d{2,3}(\*\d{1,10})?#$/),
    );

    await fc.assert(
      fc.asyncProperty(
        exemptNumberArbitrary,
        fc.constantFrom("addHidePrefix", "chooseSim", "block"),
        fc.constantFrom("NL", "US", "GB", "AU", "DE"),
        async (number, actionType, region) => {
          const rules = [buildOutgoingRule(ANY_CALL, actionType)];
          const { placeCall } = await setUpPhone({ rules, device: { region } });

          expect(await placeCall(number)).toMatchObject({
            dialedNumber: number,
            subscriptionId: 1,
          });
        },
      ),
      { numRuns: 300 },
    );
  });
});
