import fc from "fast-check";
import { describe, expect, it, vi } from "vitest";
import { millisecondsInDay } from "date-fns/constants";

import { createAppStores } from "@/lib/storage/app-stores";
import { buildCondition, buildRule } from "@/tests/support/builders";
import {
  buildHideRule,
  buildIncomingRule,
  CLIENT_A_NUMBER,
  installFakeTimers,
  runUntilSettled,
  setUpPhone,
  UNKNOWN_NUMBER,
} from "@/tests/support/call-phone";
import { buildBatch, buildDistinctRule, buildPatterns } from "@/tests/support/storage-device";

const SETUP = { rules: [buildRule(), buildHideRule()], spamPatterns: [UNKNOWN_NUMBER] };
const HIDDEN_CLIENT_NUMBER = `#31#${CLIENT_A_NUMBER}`;

function delayWrites({ storage }, delayMs) {
  const { multiSet } = storage;
  vi.spyOn(storage, "multiSet").mockImplementation(async (rows) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    await multiSet(rows);
  });
}

async function reopenApp(phone) {
  const stores = await runUntilSettled(createAppStores(phone.restart()));
  await runUntilSettled(stores.spam.getState().loadEntries());
  return {
    rules: stores.rules.getState().rules,
    spamEntries: stores.spam.getState().entries,
    noticeIds: stores.storageNotices.getState().notices.map(({ id }) => id),
  };
}

installFakeTimers();

describe("calls that overlap other writes", () => {
  it("lose no event, hit or edit at any timing", async () => {
    const delaysArbitrary = fc.array(fc.nat(100), { minLength: 8, maxLength: 8 });

    await fc.assert(
      fc.asyncProperty(delaysArbitrary, async (delaysMs) => {
        const { phone, stores, listEvents } = await setUpPhone(SETUP);
        const rules = stores.rules.getState();
        const spam = stores.spam.getState();
        const deletedRule = await rules.deleteRule((await rules.addRule(buildDistinctRule(1))).id);
        const receiveSpamCall = () => phone.receiveCall({ number: UNKNOWN_NUMBER });
        const operations = [
          receiveSpamCall,
          receiveSpamCall,
          receiveSpamCall,
          () => phone.placeCall({ number: CLIENT_A_NUMBER }),
          () => rules.restoreRule(deletedRule),
          () => rules.addRule(buildDistinctRule(2)),
          () => spam.updateEntry(spam.entries[0].id, { pattern: UNKNOWN_NUMBER, note: "Loans" }),
          () => stores.imports.importBatch(buildBatch({ patterns: buildPatterns(2) })),
        ];
        delayWrites(phone, 10);

        operations.forEach((operation, index) => setTimeout(operation, delaysMs[index]));
        await vi.runAllTimersAsync();

        const stored = await reopenApp(phone);
        const outcomes = (await listEvents()).map(({ outcome }) => outcome).sort();
        expect(outcomes).toEqual(["blocked", "blocked", "blocked", "modified"]);
        expect(stored.rules).toHaveLength(4);
        expect(stored.spamEntries).toMatchObject([{}, {}, { hits: 3, note: "Loans" }]);
      }),
    );
  });

  it("are decided in time behind an import that outlasts the deadline", async () => {
    const { phone, stores, receiveCall } = await setUpPhone(SETUP);
    delayWrites(phone, 6_000);

    void stores.imports.importBatch(buildBatch({ patterns: buildPatterns(2) }));

    expect((await receiveCall(UNKNOWN_NUMBER)).status).toBe("blocked");
  });
});

const STORAGE_FAULTS = {
  "a full disk": ({ storage }) =>
    vi.spyOn(storage, "multiSet").mockRejectedValue(new Error("database or disk is full")),
  "deleted storage": async ({ storage }) => storage.multiRemove([...(await storage.getAllKeys())]),
  "every value corrupt": async ({ storage }) =>
    storage.multiSet((await storage.getAllKeys()).map((key) => [key, "{"])),
};

describe.each(Object.entries(STORAGE_FAULTS))("a new process with %s", (_, injectFault) => {
  async function setUpFaultyPhone() {
    const setup = await setUpPhone(SETUP);
    await setup.receiveCall(CLIENT_A_NUMBER);
    await injectFault(setup.phone);
    setup.phone.restart();
    return setup;
  }

  it("blocks a spam call", async () => {
    const { receiveCall } = await setUpFaultyPhone();

    expect(await receiveCall(UNKNOWN_NUMBER)).toMatchObject({
      status: "blocked",
      responseCount: 1,
    });
  });

  it("hides the number", async () => {
    const { placeCall } = await setUpFaultyPhone();

    expect((await placeCall(CLIENT_A_NUMBER)).dialedNumber).toBe(HIDDEN_CLIENT_NUMBER);
  });

  it("keeps the rules, the spam list and a notice for the next start", async () => {
    const { phone, receiveCall } = await setUpFaultyPhone();
    await receiveCall(UNKNOWN_NUMBER);
    vi.restoreAllMocks();
    await receiveCall(UNKNOWN_NUMBER);

    expect(await reopenApp(phone)).toMatchObject({
      rules: SETUP.rules.map(({ id }) => ({ id })),
      spamEntries: [{ normalized: UNKNOWN_NUMBER }],
      noticeIds: expect.arrayContaining([expect.any(String)]),
    });
  });
});

describe("rules that can be neither read nor restored", () => {
  async function setUpCorruptPhone() {
    const setup = await setUpPhone(SETUP);
    await setup.phone.storage.multiSet([["rules", "{"]]);
    await setup.phone.files.writeFile("rules.json", "{");
    setup.phone.restart();
    return setup;
  }

  it("let an incoming call ring", async () => {
    const { receiveCall } = await setUpCorruptPhone();

    expect((await receiveCall(UNKNOWN_NUMBER)).status).toBe("rang");
  });

  it("do not let an outgoing call leave with the number showing", async () => {
    const { placeCall } = await setUpCorruptPhone();

    expect((await placeCall(CLIENT_A_NUMBER)).status).toBe("notPlaced");
  });
});

describe("a clock change between calls", () => {
  it("purges expired calls without the app being opened", async () => {
    const { receiveCall, listEvents } = await setUpPhone(SETUP);
    await receiveCall(UNKNOWN_NUMBER);
    vi.setSystemTime(Date.now() + 91 * millisecondsInDay);

    await receiveCall(CLIENT_A_NUMBER);

    expect(await listEvents()).toMatchObject([{ number: CLIENT_A_NUMBER }]);
  });

  it("does not make a call a repeat of one that is dated later", async () => {
    const { receiveCall } = await setUpPhone({
      rules: [buildIncomingRule([buildCondition("repeatCaller")], "reject")],
    });
    await receiveCall(UNKNOWN_NUMBER);
    vi.setSystemTime(Date.now() - 60_000);

    expect((await receiveCall(UNKNOWN_NUMBER)).status).toBe("rang");
  });

  it("resumes the rules when a wrong date past the trial's end is corrected", async () => {
    const { receiveCall } = await setUpPhone(SETUP);
    const correctMs = Date.now();
    vi.setSystemTime(correctMs + 400 * millisecondsInDay);
    await receiveCall(UNKNOWN_NUMBER);
    vi.setSystemTime(correctMs);

    expect((await receiveCall(UNKNOWN_NUMBER)).status).toBe("blocked");
  });
});
