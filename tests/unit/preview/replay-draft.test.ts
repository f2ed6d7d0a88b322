import { describe, expect, it } from "vitest";

import { replayDraft } from "@/lib/preview/replay-draft";
import { buildCallEvent, buildCondition } from "@/tests/support/builders";
import {
  buildIncomingRule,
  CLIENT_A_NUMBER,
  setUpPhone,
  UNKNOWN_NUMBER,
} from "@/tests/support/call-phone";

const ANY_CALL = [buildCondition("anyCall")];
const WIFI = [buildCondition("wifiConnected")];
const BLOCK_ALL = buildIncomingRule(ANY_CALL, "block");

async function replayHistory(draft, history, { rules = [], ruleId = null } = {}) {
  const { phone } = await setUpPhone();
  return replayDraft(draft, ruleId, { history, rules, homeRegion: "NL", services: phone.services });
}

describe("replayDraft", () => {
  const contactCall = buildCallEvent({ number: CLIENT_A_NUMBER });
  const unknownNumberCall = buildCallEvent({ number: UNKNOWN_NUMBER });

  it("lists the calls that the draft would block, and which came from a contact", async () => {
    const { changes } = await replayHistory(BLOCK_ALL, [contactCall, unknownNumberCall]);

    expect(changes).toEqual([
      { event: contactCall, outcome: "blocked", isContact: true },
      { event: unknownNumberCall, outcome: "blocked", isContact: false },
    ]);
  });

  it("leaves out a call that an earlier rule allows", async () => {
    const rules = [buildIncomingRule([buildCondition("contactIs")], "allow")];

    const { changes } = await replayHistory(BLOCK_ALL, [contactCall, unknownNumberCall], { rules });

    expect(changes.map(({ event }) => event)).toEqual([unknownNumberCall]);
  });

  it("puts a new allow rule above the stored rules", async () => {
    const draft = buildIncomingRule([buildCondition("contactIs")], "allow");

    const { changes } = await replayHistory(draft, [contactCall, unknownNumberCall], {
      rules: [BLOCK_ALL],
    });

    expect(changes).toMatchObject([{ event: contactCall, outcome: "allowed" }]);
  });

  it("replaces the stored version of the rule being edited", async () => {
    const options = { rules: [BLOCK_ALL], ruleId: BLOCK_ALL.id };

    const { changes } = await replayHistory(
      buildIncomingRule(ANY_CALL, "silence"),
      [unknownNumberCall],
      options,
    );

    expect(changes).toMatchObject([{ outcome: "silenced" }]);
  });

  it("uses the recorded Wi-Fi name, and reports a call without one as unknown", async () => {
    const officeCall = buildCallEvent({ environment: { wifiSsid: "Office" } });

    const result = await replayHistory(buildIncomingRule(WIFI, "block"), [
      officeCall,
      unknownNumberCall,
    ]);

    expect(result).toMatchObject({
      changes: [{ event: officeCall }],
      unknownEvents: [unknownNumberCall],
    });
  });

  it("reports a call as unknown when an earlier rule might have allowed it", async () => {
    const rules = [buildIncomingRule(WIFI, "allow")];

    const result = await replayHistory(BLOCK_ALL, [unknownNumberCall], { rules });

    expect(result).toMatchObject({ changes: [], unknownEvents: [unknownNumberCall] });
  });

  it("reports a call as unknown when a rule that the draft cuts off might have blocked it", async () => {
    const draft = buildIncomingRule(ANY_CALL, "allow", { stopAfterMatch: true });

    const result = await replayHistory(draft, [unknownNumberCall], {
      rules: [buildIncomingRule(WIFI, "block")],
    });

    expect(result).toMatchObject({ changes: [], unknownEvents: [unknownNumberCall] });
  });

  it("judges a repeat call by the calls before it", async () => {
    const firstCall = buildCallEvent({ at: "2027-01-11T10:00:00.000Z" });
    const secondCall = buildCallEvent({ at: "2027-01-11T10:02:00.000Z" });
    const draft = buildIncomingRule([buildCondition("repeatCaller")], "block");

    const { changes } = await replayHistory(draft, [secondCall, firstCall]);

    expect(changes.map(({ event }) => event)).toEqual([secondCall]);
  });

  it.each([
    ["the latest 200 calls", Array(250).fill(unknownNumberCall), 200],
    ["no call of the other direction", [buildCallEvent({ direction: "outgoing" })], 0],
    ["no emergency callback", [buildCallEvent({ notes: ["emergencyCallback"] })], 0],
  ])("replays %s", async (_, history, expectedCount) => {
    expect((await replayHistory(BLOCK_ALL, history)).callCount).toBe(expectedCount);
  });
});
