import { describe, expect, it } from "vitest";

import { setSimEnabled } from "@/dev/fakes/device-state";
import { buildCondition } from "@/tests/support/builders";
import {
  buildHideRule,
  buildOutgoingRule,
  CLIENT_A_NUMBER,
  installFakeTimers,
  setUpPhone,
} from "@/tests/support/call-phone";

const ON_SIM_2 = buildCondition("simIs", { params: { subscriptionId: 2 } });
const HIDE_RULE = buildHideRule([ON_SIM_2]);
const SIM_2_RULE = buildOutgoingRule([buildCondition("anyCall")], "chooseSim");

installFakeTimers();

describe("a rule that hides the number on SIM 2", () => {
  it.each([
    ["an earlier", [SIM_2_RULE, HIDE_RULE]],
    ["a later", [HIDE_RULE, SIM_2_RULE]],
  ])("hides a call that %s rule moves to SIM 2", async (_, rules) => {
    const { placeCall } = await setUpPhone({ rules });

    expect(await placeCall(CLIENT_A_NUMBER, { subscriptionId: 1 })).toMatchObject({
      dialedNumber: "#31#+31612345678",
      subscriptionId: 2,
    });
  });

  it("does not hide a call that stays on SIM 1 because SIM 2 is off", async () => {
    const { phone, placeCall } = await setUpPhone({ rules: [SIM_2_RULE, HIDE_RULE] });
    setSimEnabled(phone.device, 2, false);

    expect((await placeCall(CLIENT_A_NUMBER)).dialedNumber).toBe(CLIENT_A_NUMBER);
  });

  it("holds a moved call when another of its conditions cannot be read", async () => {
    const rules = [SIM_2_RULE, buildHideRule([ON_SIM_2, buildCondition("contactIs")])];
    const { placeCall } = await setUpPhone({ rules, device: { failingReaders: ["contacts"] } });

    expect((await placeCall(CLIENT_A_NUMBER)).status).toBe("notPlaced");
  });
});
