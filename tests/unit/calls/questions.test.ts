import { describe, expect, it, vi } from "vitest";

import { buildPermissions } from "@/dev/fakes/device-state";
import { buildCondition } from "@/tests/support/builders";
import {
  buildHideRule,
  buildIncomingRule,
  buildOutgoingRule,
  CLIENT_A_NUMBER,
  installFakeTimers,
  runUntilSettled,
  setUpPhone,
} from "@/tests/support/call-phone";

installFakeTimers();

function buildQuestion(defaultAnswer, text = "Hide your number?") {
  return buildCondition("question", { params: { text, defaultAnswer } });
}

async function answerAfterDelay(delayMs, phone, pendingCall, answer) {
  await vi.advanceTimersByTimeAsync(delayMs);
  phone.answerQuestion(answer);
  return runUntilSettled(pendingCall);
}

describe("an outgoing question", () => {
  const rules = [buildHideRule([buildQuestion(false)])];

  it("names the contact in the prompt", async () => {
    const { phone } = await setUpPhone({ rules });

    void phone.placeCall({ number: CLIENT_A_NUMBER });
    await vi.advanceTimersByTimeAsync(100);

    expect(phone.device.getState().question).toMatchObject({
      text: "Hide your number?",
      callDescription: "Call to Client A",
    });
  });

  it("places the call hidden after Yes at 9 s", async () => {
    const { phone } = await setUpPhone({ rules });

    const call = await answerAfterDelay(
      9_000,
      phone,
      phone.placeCall({ number: CLIENT_A_NUMBER }),
      true,
    );

    expect(call).toMatchObject({ dialedNumber: "#31#+31612345678", wasPlacedAgain: true });
  });

  it("places the call by the default answer when nobody answers", async () => {
    const { placeCall } = await setUpPhone({ rules });

    expect((await placeCall(CLIENT_A_NUMBER)).dialedNumber).toBe(CLIENT_A_NUMBER);
  });

  it("keeps a typed prefix on the call that it places again", async () => {
    const { placeCall } = await setUpPhone({ rules });

    expect((await placeCall("#31#0612345678")).dialedNumber).toBe("#31#+31612345678");
  });

  it("is not asked when a typed prefix cannot be restored", async () => {
    const { placeCall } = await setUpPhone({ rules });

    expect((await placeCall("#31#18888")).dialedNumber).toBe("#31#18888");
  });

  it("removes the prompt when it times out", async () => {
    const { phone, placeCall } = await setUpPhone({ rules });

    await placeCall(CLIENT_A_NUMBER);

    expect(phone.device.getState().question).toBeNull();
  });

  it("shares 10 seconds among the questions of one call", async () => {
    const simRule = buildOutgoingRule([buildQuestion(true, "Work SIM?")], "chooseSim");
    const { phone } = await setUpPhone({ rules: [...rules, simRule] });
    const onPlaced = vi.fn();

    void phone.placeCall({ number: CLIENT_A_NUMBER }).then(onPlaced);
    await vi.advanceTimersByTimeAsync(8_000);
    phone.answerQuestion(true);
    await vi.advanceTimersByTimeAsync(2_100);

    expect(onPlaced).toHaveBeenCalledWith(
      expect.objectContaining({ dialedNumber: "#31#+31612345678", subscriptionId: 2 }),
    );
  });

  it.each([
    ["Do Not Disturb", { isDoNotDisturb: true }],
    ["car mode", { isCarMode: true }],
    ["notifications off", { permissions: buildPermissions(["notifications"]) }],
    ["no permission to place calls", { permissions: buildPermissions(["phone"]) }],
  ])("applies the default without cancelling the call under %s", async (_, device) => {
    const { placeCall } = await setUpPhone({
      rules: [buildHideRule([buildQuestion(true)])],
      device,
    });

    expect(await placeCall(CLIENT_A_NUMBER)).toMatchObject({
      dialedNumber: "#31#+31612345678",
      wasPlacedAgain: false,
    });
  });

  it("drops the pending call when the user dials another number", async () => {
    const { phone, placeCall } = await setUpPhone({ rules });

    const pendingCall = phone.placeCall({ number: CLIENT_A_NUMBER });
    await vi.advanceTimersByTimeAsync(1_000);
    await placeCall("1234");

    expect((await pendingCall).status).toBe("notPlaced");
  });
});

describe("an incoming question about rejecting", () => {
  it.each([
    [false, true, 2_000, "rejected", { outcome: "rejected", notes: [] }],
    [true, false, 2_000, "rang", { outcome: "allowed", notes: [] }],
    [false, true, 7_000, "endedWhileRinging", { outcome: "rejected", notes: ["answeredLate"] }],
    [false, false, 7_000, "rang", { outcome: "allowed", notes: [] }],
    [true, false, 7_000, "silenced", { outcome: "silenced", notes: ["answeredLate"] }],
  ])(
    "with the default %s and the answer %s after %i ms: %s",
    async (defaultAnswer, answer, delayMs, status, event) => {
      const rules = [buildIncomingRule([buildQuestion(defaultAnswer)], "reject")];
      const { phone, listEvents } = await setUpPhone({ rules });

      const pendingCall = phone.receiveCall({ number: CLIENT_A_NUMBER });
      const call = await answerAfterDelay(delayMs, phone, pendingCall, answer);

      expect(call.status).toBe(status);
      expect(await listEvents()).toMatchObject([event]);
    },
  );

  it("does not end a call that has stopped ringing", async () => {
    const rules = [buildIncomingRule([buildQuestion(true)], "reject")];
    const { phone } = await setUpPhone({ rules });

    const pendingCall = phone.receiveCall({ number: CLIENT_A_NUMBER });
    await vi.advanceTimersByTimeAsync(6_000);
    phone.hangUp();

    expect((await runUntilSettled(pendingCall)).status).toBe("silenced");
  });
});
