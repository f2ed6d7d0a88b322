import { describe, expect, it, vi } from "vitest";
import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";

import { buildPermissions } from "@/dev/fakes/device-state";
import { buildCondition } from "@/tests/support/builders";
import {
  BLOCK_ALL_RULE,
  buildIncomingRule,
  CLIENT_A,
  CLIENT_A_NUMBER,
  CONTACTS_ONLY_RULE,
  installFakeTimers,
  setUpPhone,
  UNKNOWN_NUMBER,
} from "@/tests/support/call-phone";

const NOT_IN_CONTACTS = buildCondition("notInContacts");

installFakeTimers();

describe("a rule that rejects unknown callers", () => {
  it("lets a contact saved in national format ring from its international number", async () => {
    const device = { region: "FR", contacts: [{ ...CLIENT_A, numbers: ["06 39 98 12 34"] }] };
    const { receiveCall } = await setUpPhone({ device, rules: [CONTACTS_ONLY_RULE] });

    expect((await receiveCall("+33639981234")).status).toBe("rang");
  });

  it("lets every number ring without the contacts permission", async () => {
    const device = { permissions: buildPermissions(["contacts"]) };
    const { receiveCall } = await setUpPhone({ device, rules: [CONTACTS_ONLY_RULE] });

    expect((await receiveCall(UNKNOWN_NUMBER)).status).toBe("rang");
  });

  it("lets a contact ring that was added after an earlier call", async () => {
    const setup = { device: { contacts: [] }, rules: [CONTACTS_ONLY_RULE] };
    const { phone, receiveCall } = await setUpPhone(setup);
    await receiveCall(CLIENT_A_NUMBER);

    phone.device.setState({ contacts: [CLIENT_A] });

    expect((await receiveCall(CLIENT_A_NUMBER)).status).toBe("rang");
  });

  it.each([
    [1, "rang"],
    [2, "rejected"],
    [null, "rang"],
  ])("limited to SIM 2, an unknown caller on SIM %s: %s", async (subscriptionId, status) => {
    const simIs = buildCondition("simIs", { params: { subscriptionId: 2 } });
    const rules = [buildIncomingRule([simIs, NOT_IN_CONTACTS], "reject")];
    const { receiveCall } = await setUpPhone({ rules });

    expect((await receiveCall(UNKNOWN_NUMBER, { subscriptionId })).status).toBe(status);
  });

  it("lets a repeat call through after 90 s, but not an instant redial", async () => {
    const rules = [
      buildIncomingRule([buildCondition("repeatCaller")], "allow"),
      CONTACTS_ONLY_RULE,
    ];
    const { receiveCall } = await setUpPhone({ rules });
    const startMs = Date.now();

    const statuses = [];
    for (const offsetMs of [0, 3_000, 90_000]) {
      vi.setSystemTime(startMs + offsetMs);
      statuses.push((await receiveCall(UNKNOWN_NUMBER)).status);
    }

    expect(statuses).toEqual(["rejected", "rejected", "rang"]);
  });

  it("lets a number that the user dialed call back", async () => {
    const allowDialed = buildIncomingRule([buildCondition("recentlyDialed")], "allow");
    const { placeCall, receiveCall } = await setUpPhone({
      rules: [allowDialed, CONTACTS_ONLY_RULE],
    });

    await placeCall("020 555 0142");

    expect((await receiveCall(UNKNOWN_NUMBER)).status).toBe("rang");
  });
});

describe("a rule that rejects calls from the US, on a Canadian phone", () => {
  it.each([
    ["a US number", "+12025550143", "rejected"],
    ["a toll-free number that both countries share", "+18005550100", "rang"],
    ["an unassigned number with a Canadian area code", "+14161111111", "rang"],
  ])("decides %s, %s: %s", async (_, number, expectedStatus) => {
    const condition = buildCondition("regionIs", { params: { regionCodes: ["US"] } });
    const rules = [buildIncomingRule([condition], "reject")];
    const { receiveCall } = await setUpPhone({ rules, device: { region: "CA" } });

    expect((await receiveCall(number)).status).toBe(expectedStatus);
  });
});

describe("caller IDs", () => {
  const rules = [buildIncomingRule([buildCondition("anonymous")], "reject")];

  it.each([null, "", "-1", "-2", "anonymous", "PRIVATE NUMBER", "Unavailable"])(
    "logs %j as a rejected hidden caller",
    async (callerId) => {
      const { receiveCall, listEvents } = await setUpPhone({ rules });

      await receiveCall(callerId);

      expect(await listEvents()).toMatchObject([{ number: null, outcome: "rejected" }]);
    },
  );

  it("logs a text caller ID as received, and not as hidden", async () => {
    const { receiveCall, listEvents } = await setUpPhone({ rules });

    await receiveCall("ExampleBank");

    expect(await listEvents()).toMatchObject([{ number: "ExampleBank", outcome: "allowed" }]);
  });
});

describe("priority", () => {
  it.each([
    [{ calendarId: "work", title: "Review" }, "rejected", "In a meeting"],
    [null, "allowed", "Client rings"],
  ])("with the meeting %j, a contact is %s by %s", async (meeting, outcome, ruleName) => {
    const { receiveCall, listEvents } = await setUpPhone({
      device: { calendars: [{ id: "work", name: "Work", accountName: "Work" }], meeting },
      rules: [
        buildIncomingRule([buildCondition("calendarBusy")], "reject", { name: "In a meeting" }),
        buildIncomingRule([buildCondition("contactIs")], "allow", { name: "Client rings" }),
      ],
    });

    await receiveCall(CLIENT_A_NUMBER);

    expect(await listEvents()).toMatchObject([{ outcome, ruleName, contactName: "Client A" }]);
  });
});

describe("calls that no rule may touch", () => {
  async function expectCallToRing({ receiveCall, listEvents }, number, note) {
    expect((await receiveCall(number)).status).toBe("rang");
    expect((await listEvents())[0]).toMatchObject({ outcome: "allowed", notes: [note] });
  }

  it("lets an emergency number ring", async () => {
    await expectCallToRing(await setUpPhone({ rules: [BLOCK_ALL_RULE] }), "112", "emergency");
  });

  it("lets a hidden callback ring after an emergency call", async () => {
    const setup = await setUpPhone({ rules: [BLOCK_ALL_RULE] });

    await setup.placeCall("112");

    await expectCallToRing(setup, null, "emergencyCallback");
  });

  it("lets calls ring once the trial has ended", async () => {
    const setup = await setUpPhone({ rules: [BLOCK_ALL_RULE] });

    vi.setSystemTime(Date.now() + 30 * millisecondsInDay);

    await expectCallToRing(setup, UNKNOWN_NUMBER, "trialExpired");
  });

  describe("during a pause of one hour", () => {
    const setUpPausedPhone = () => {
      const pause = {
        from: new Date().toJSON(),
        until: new Date(Date.now() + millisecondsInHour).toJSON(),
      };
      return setUpPhone({ rules: [BLOCK_ALL_RULE], settings: { pause } });
    };

    it("lets calls ring", async () => {
      await expectCallToRing(await setUpPausedPhone(), UNKNOWN_NUMBER, "paused");
    });

    it.each([millisecondsInHour, -millisecondsInHour])(
      "resumes when the clock moves by %i ms",
      async (offsetMs) => {
        const { receiveCall } = await setUpPausedPhone();

        vi.setSystemTime(Date.now() + offsetMs);

        expect((await receiveCall(UNKNOWN_NUMBER)).status).toBe("blocked");
      },
    );
  });
});
