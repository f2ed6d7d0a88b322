import { describe, expect, it, vi } from "vitest";

import {
  buildHideRule,
  CLIENT_A_NUMBER,
  installFakeTimers,
  runUntilSettled,
  setUpPhone,
} from "@/tests/support/call-phone";

installFakeTimers();

describe("“Call without rules” on a call that was not placed", () => {
  async function placeCallWithoutRules() {
    const { phone, listEvents } = await setUpPhone({ rules: [buildHideRule()] });
    vi.spyOn(phone.services.contacts, "findContactsByNumber").mockRejectedValue(
      new Error("The contacts provider is down"),
    );
    await runUntilSettled(phone.placeCall({ number: CLIENT_A_NUMBER }));
    const call = await runUntilSettled(phone.placeUnplacedCall("placedWithoutRules"));
    return { call, listEvents };
  }

  it("dials the number without a prefix", async () => {
    const { call } = await placeCallWithoutRules();

    expect(call).toMatchObject({ status: "placed", dialedNumber: CLIENT_A_NUMBER });
  });

  it("logs the user's choice after the call that did not go out", async () => {
    const { listEvents } = await placeCallWithoutRules();

    expect(await listEvents()).toMatchObject([
      { outcome: "allowed", notes: ["placedWithoutRules"] },
      { notes: ["timeout", "notPlaced"] },
    ]);
  });
});
