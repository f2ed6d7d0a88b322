import { describe, expect, it } from "vitest";

import { buildCondition, buildRule } from "@/tests/support/builders";
import {
  buildIncomingRule,
  CLIENT_A,
  CONTACTS_ONLY_RULE,
  installFakeTimers,
  setUpPhone,
  UNKNOWN_NUMBER,
} from "@/tests/support/call-phone";

const NOT_IN_CONTACTS = buildCondition("notInContacts");
const SPAM_RULE = buildRule();

installFakeTimers();

describe("spam patterns", () => {
  it.each([
    ["FR", "0162*", "0162000001", "blocked"],
    ["FR", "019900*", "0199001234", "blocked"],
    ["FR", "019900*", "+33199001234", "blocked"],
    ["FR", "019900*", "0033199001234", "blocked"],
    ["RU", "+7912*", "89123456789", "blocked"],
    ["BR", "+5511*", "01511912345678", "blocked"],
    ["US", "1925", "1925", "blocked"],
    ["US", "1925", "+19255550100", "rang"],
    ["US", "+1392*", "ExampleBank", "rang"],
  ])(
    "at home in %s, the entry %s and a call from %s: %s",
    async (region, pattern, from, status) => {
      const setup = { device: { region }, rules: [SPAM_RULE], spamPatterns: [pattern] };
      const { receiveCall } = await setUpPhone(setup);

      expect((await receiveCall(from)).status).toBe(status);
    },
  );

  it("gives the hit to the most specific entry", async () => {
    const spamPatterns = ["+3120*", "+3120555*"];
    const { receiveCall, stores } = await setUpPhone({ rules: [SPAM_RULE], spamPatterns });

    await receiveCall(UNKNOWN_NUMBER);

    expect(stores.spam.getState().entries).toMatchObject([
      { normalized: "+3120555*", hits: 1 },
      { normalized: "+3120*", hits: 0 },
    ]);
  });

  it.each([
    ["+902125550100", "rang"],
    ["+902125550101", "blocked"],
  ])("a range that covers a contact, with NOT in contacts: %s %s", async (number, status) => {
    const { receiveCall } = await setUpPhone({
      device: { contacts: [{ ...CLIENT_A, numbers: ["+902125550100"] }] },
      rules: [buildIncomingRule([buildCondition("inSpamList"), NOT_IN_CONTACTS], "block")],
      spamPatterns: ["+902*"],
    });

    expect((await receiveCall(number)).status).toBe(status);
  });

  it.each([
    ["0212345678", "rang"],
    ["0612345678", "rejected"],
  ])("keeps Italy's leading zero, so that +3902* decides %s: %s", async (number, status) => {
    const milan = buildCondition("numberMatches", { params: { pattern: "+3902*" } });
    const { receiveCall } = await setUpPhone({
      device: { region: "IT", contacts: [] },
      rules: [buildIncomingRule([milan], "allow"), CONTACTS_ONLY_RULE],
    });

    expect((await receiveCall(number)).status).toBe(status);
  });
});
