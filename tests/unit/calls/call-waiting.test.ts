import { describe, expect, it, vi } from "vitest";

import { buildCondition } from "@/tests/support/builders";
import {
  buildHideRule,
  buildIncomingRule,
  CLIENT_A_NUMBER,
  installFakeTimers,
  runUntilSettled,
  setUpPhone,
} from "@/tests/support/call-phone";

installFakeTimers();

describe("a question during another call", () => {
  const device = { isOnAnotherCall: true };
  const question = buildCondition("question", { params: { text: "Apply?", defaultAnswer: true } });

  it("applies its default to the waiting call without a prompt", async () => {
    const { phone } = await setUpPhone({
      rules: [buildIncomingRule([question], "reject")],
      device,
    });
    const askQuestion = vi.spyOn(phone.services.questionPrompt, "askQuestion");

    const call = await runUntilSettled(phone.receiveCall({ number: CLIENT_A_NUMBER }));

    expect(call.status).toBe("rejected");
    expect(askQuestion).not.toHaveBeenCalled();
  });

  it("applies its default to a second outgoing call without cancelling it", async () => {
    const { phone } = await setUpPhone({ rules: [buildHideRule([question])], device });

    const call = await runUntilSettled(phone.placeCall({ number: CLIENT_A_NUMBER }));

    expect(call).toMatchObject({ dialedNumber: `#31#${CLIENT_A_NUMBER}`, wasPlacedAgain: false });
  });
});
