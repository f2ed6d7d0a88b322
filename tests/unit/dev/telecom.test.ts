import { describe, expect, it } from "vitest";
import { millisecondsInHour } from "date-fns/constants";

import { waitForDelay } from "@/dev/fakes/delay";
import { buildPermissions, createDevice } from "@/dev/fakes/device-state";
import { createFakeTelecom } from "@/dev/fakes/telecom";
import { installFakeTimers, runUntilSettled } from "@/tests/support/call-phone";

const NUMBER = "+31612345678";
const HIDE_RESPONSE = { action: "redirect", dialString: `#31#${NUMBER}`, subscriptionId: null };

/** A phone whose task responds with `response` after `delayMs`, and asks first if told to. */
function createPhone({ response, delayMs = 0, defaultResponse, state } = {}) {
  const device = createDevice(state);
  const requests = [];
  const statuses = [];
  const telecom = createFakeTelecom(device, async (request) => {
    const { callControl } = telecom;
    requests.push(request);
    if (defaultResponse) callControl.holdForQuestion(request.requestId, defaultResponse);
    await waitForDelay(delayMs);
    if (response && !request.bypassReason) {
      statuses.push(callControl.respondToCall(request.requestId, response).status);
    }
    callControl.finishCall(request.requestId);
  });
  return { ...telecom, device, requests, statuses };
}

installFakeTimers();

describe("an incoming call", () => {
  const block = { action: "block" };

  it.each([
    [3_999, "blocked"],
    [4_001, "rang"],
  ])("that is blocked after %i ms ends as %s", async (delayMs, status) => {
    const phone = createPhone({ response: block, delayMs });
    expect(await runUntilSettled(phone.receiveCall({ number: NUMBER }))).toMatchObject({ status });
  });

  it("never reaches the app without the screening role", async () => {
    const phone = createPhone({ state: { permissions: buildPermissions(["callScreening"]) } });
    await runUntilSettled(phone.receiveCall({ number: NUMBER }));
    expect(phone.requests).toEqual([]);
  });

  it("from a contact never reaches the app without the contacts permission", async () => {
    const contacts = [{ id: "mum", name: "Mum", numbers: ["06 1234 5678"], groupIds: [] }];
    const phone = createPhone({ state: { contacts, permissions: buildPermissions(["contacts"]) } });
    await runUntilSettled(phone.receiveCall({ number: NUMBER }));
    expect(phone.requests).toEqual([]);
  });

  it("has no SIM before Android 12", async () => {
    const phone = createPhone({ state: { canDetectRingingSim: false } });
    await runUntilSettled(phone.receiveCall({ number: NUMBER, subscriptionId: 2 }));
    expect(phone.requests[0].subscriptionId).toBeNull();
  });

  it("bypasses the rules after the mirror's last active period", async () => {
    const direction = { ruleIds: ["rule"], activePeriods: [{ from: null, until: Date.now() }] };
    const ruleMirror = { incoming: direction, outgoing: direction, hiddenDialRewrites: [] };
    const phone = createPhone({ state: { ruleMirror } });
    await runUntilSettled(phone.receiveCall({ number: NUMBER }));
    expect(phone.requests[0].bypassReason).toBe("noActiveRules");
  });

  it.each([
    [2 * millisecondsInHour - 1_000, "rang"],
    [2 * millisecondsInHour, "blocked"],
  ])("%i ms after an emergency call ends as %s", async (clockOffsetMs, status) => {
    const phone = createPhone({ response: block });
    await runUntilSettled(phone.placeCall({ number: "112" }));
    phone.device.setState({ clockOffsetMs });
    expect(await runUntilSettled(phone.receiveCall({ number: null }))).toMatchObject({ status });
  });

  it("is ended by a late answer while it still rings", async () => {
    const phone = createPhone({ defaultResponse: block, response: block, delayMs: 6_000 });
    const result = await runUntilSettled(phone.receiveCall({ number: NUMBER }));
    expect(result.status).toBe("endedWhileRinging");
  });

  it("is not ended by a late answer after the caller hung up", async () => {
    const phone = createPhone({ defaultResponse: block, response: block, delayMs: 6_000 });
    setTimeout(phone.hangUp, 5_000);
    expect((await runUntilSettled(phone.receiveCall({ number: NUMBER }))).status).toBe("silenced");
  });
});

describe("an outgoing call", () => {
  it.each([
    ["06 1234 5678", NUMBER],
    ["0612345678,,123#", NUMBER],
    ["#31#0612345678", "310612345678"],
    ["*670612345678", "670612345678"],
    ["*#06#", "*#06#"],
    ["1200", "1200"],
  ])("typed as %s is delivered as %s", async (number, deliveredNumber) => {
    const phone = createPhone({ response: { action: "proceed" } });
    await runUntilSettled(phone.placeCall({ number }));
    expect(phone.requests[0].number).toBe(deliveredNumber);
  });

  it("dials what was typed when it is not changed", async () => {
    const phone = createPhone({ response: { action: "proceed" } });
    const result = await runUntilSettled(phone.placeCall({ number: "#31#0612345678" }));
    expect(result.dialedNumber).toBe("#31#0612345678");
  });

  it.each([
    ["keeps its post-dial digits when redirected", 2_999, `#31#${NUMBER},123`],
    ["loses its post-dial digits when placed again", 3_001, `#31#${NUMBER}`],
    ["is dropped 15 seconds after it was cancelled", 18_001, null],
  ])("%s", async (_name, delayMs, dialedNumber) => {
    const phone = createPhone({ response: HIDE_RESPONSE, delayMs });
    const result = await runUntilSettled(phone.placeCall({ number: "0612345678,123" }));
    expect(result.dialedNumber).toBe(dialedNumber);
  });

  it("cannot be placed again without the phone permission", async () => {
    const state = { permissions: buildPermissions(["phone"]) };
    const phone = createPhone({ response: HIDE_RESPONSE, delayMs: 4_000, state });
    await runUntilSettled(phone.placeCall({ number: NUMBER }));
    expect(phone.statuses).toEqual(["notPlaced"]);
  });

  it("is dropped when another call starts while it is pending", async () => {
    const phone = createPhone({ response: HIDE_RESPONSE, delayMs: 5_000 });
    setTimeout(() => phone.placeCall({ number: "0205550100" }), 4_000);
    expect((await runUntilSettled(phone.placeCall({ number: NUMBER }))).status).toBe("notPlaced");
  });

  it('can be placed hidden from "Call not placed"', async () => {
    const phone = createPhone();
    await runUntilSettled(phone.placeCall({ number: NUMBER }));
    const result = await runUntilSettled(phone.placeUnplacedCall("placedHidden"));
    expect(result.dialedNumber).toBe(`#31#${NUMBER}`);
  });

  it("lets one redial use an unused redial token", async () => {
    const state = { keepsRedialToken: true };
    const phone = createPhone({ response: HIDE_RESPONSE, delayMs: 4_000, state });
    await runUntilSettled(phone.placeCall({ number: NUMBER }));

    const redial = await runUntilSettled(phone.placeCall({ number: NUMBER }));
    await runUntilSettled(phone.placeCall({ number: NUMBER }));

    expect(redial.dialedNumber).toBe(`#31#${NUMBER}`);
    expect(phone.requests).toHaveLength(2);
  });
});
