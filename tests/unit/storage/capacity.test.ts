import { describe, expect, it } from "vitest";

import { buildCondition, buildRuleDefinition } from "@/tests/support/builders";
import {
  buildBatch,
  buildDistinctRule,
  buildEventAt,
  buildEvents,
  buildPatterns,
  readAllEvents,
  readSpamEntries,
  START_MS,
  startTestApp,
  type TestApp,
} from "@/tests/support/storage-device";

const FULL_MESSAGE = "database or disk is full (code 13 SQLITE_FULL)";

async function getLargestRowBytes({ device }: TestApp) {
  const texts = Object.values(await device.readRows());
  return Math.max(...texts.map((text) => Buffer.byteLength(text)));
}

describe("value sizes", () => {
  it("stores the largest spam list in rows below 1 MB, with its text intact", async () => {
    const app = await startTestApp();
    const batch = buildBatch({ patterns: buildPatterns(5_000) });
    for (const entry of batch.spamEntries) entry.note = "😀語".repeat(66);
    await app.stores.imports.importBatch(batch);

    // A round trip through UTF-8 replaces half of a surrogate pair, as SQLite does.
    const rows = Object.entries(await app.device.readRows());
    await app.device.storage.multiSet(
      rows.map(([key, text]) => [key, Buffer.from(text).toString()]),
    );

    expect(await getLargestRowBytes(app)).toBeLessThan(1_000_000);
    expect(await readSpamEntries(app.device.startDatabase())).toMatchObject(batch.spamEntries);
  });

  it("stores a single rule of several megabytes in rows below 1 MB", async () => {
    const app = await startTestApp();
    const contactIds = Array.from({ length: 5_000 }, (_, index) => `${index}`.padEnd(40, "k"));
    const conditions = Array.from({ length: 20 }, () =>
      buildCondition("contactIs", { params: { contactIds } }),
    );

    const rule = await app.stores.rules.getState().addRule(buildRuleDefinition({ conditions }));

    expect(await getLargestRowBytes(app)).toBeLessThan(1_000_000);
    expect((await app.device.startDatabase().loadConfiguration()).rules).toEqual([rule]);
  });

  it("removes the extra rows of a value that shrinks", async () => {
    const { device, database } = await startTestApp();
    await database.writeCachedValue("packs", "x".repeat(1_000_000));

    await device.startDatabase().writeCachedValue("packs", "small");

    expect(Object.keys(await device.readRows("cache/"))).toEqual(["cache/packs"]);
  });
});

describe("storage at its cap", () => {
  async function startFullApp() {
    const capacityBytes = 400_000;
    const app = await startTestApp({ capacityBytes });
    const events = buildEvents(300);
    await app.database.appendEvents(events);
    const usedBytes = Object.entries(await app.device.readRows())
      .flat()
      .join("").length;
    await app.device.storage.multiSet([["x", "x".repeat(capacityBytes - usedBytes - 1)]]);
    return { ...app, events };
  }

  it("evicts the oldest history to save a rule", async () => {
    const { database, stores, events } = await startFullApp();

    await stores.rules.getState().addRule(buildDistinctRule(1));

    expect(stores.rules.getState().rules).toHaveLength(1);
    expect(await readAllEvents(database)).toEqual(events.slice(100).reverse());
    expect(await database.listNotices()).toEqual(["historyEvicted"]);
  });

  it("evicts the oldest history to log a call", async () => {
    const { database } = await startFullApp();
    const event = buildEventAt(START_MS);

    await database.recordCall(event, null);

    expect((await readAllEvents(database))[0]).toEqual(event);
  });

  it("removes the activity of evicted calls", async () => {
    const { database, events } = await startFullApp();

    await database.recordCall(buildEventAt(START_MS), null);

    expect((await database.getNumberActivity(events[0].number!)).incomingTimes).toEqual([]);
  });

  it("evicts nothing for a cached value", async () => {
    const { database } = await startFullApp();

    await expect(database.writeCachedValue("packs", [])).rejects.toThrow("full");
    expect(await readAllEvents(database)).toHaveLength(300);
  });

  it("evicts history beyond 60 MB during the purge, before the cap is reached", async () => {
    const { database } = await startTestApp();
    const events = buildEvents(300).map((event) => ({ ...event, ruleName: "x".repeat(210_000) }));
    await database.appendEvents(events);

    await database.runStartupMaintenance();

    expect((await readAllEvents(database)).at(-1)?.id).toBe(events[100].id);
  });
});

describe("a failed write", () => {
  it("tells the user that the disk is full, and changes nothing", async () => {
    const { device, database, stores } = await startTestApp();
    await database.appendEvents(buildEvents(3));
    device.failWrites("multiSet", FULL_MESSAGE);

    const saving = stores.rules.getState().addRule(buildDistinctRule(1));

    await expect(saving).rejects.toMatchObject({
      name: "UserError",
      message: expect.stringContaining("storage is full"),
    });
    expect(stores.rules.getState().rules).toEqual([]);
    expect(await readAllEvents(database)).toHaveLength(3);
  });

  it("does not block the next write", async () => {
    const { device, stores } = await startTestApp();
    const input = { pattern: "0900*", note: null };
    device.failWrites("multiSet");
    await expect(stores.spam.getState().addEntry(input)).rejects.toThrow("Couldn’t save");
    device.allowWrites();

    await stores.spam.getState().addEntry(input);

    expect(stores.spam.getState().entries).toHaveLength(1);
  });

  it("of a call leaves a notice", async () => {
    const { device, database, stores } = await startTestApp();
    device.failWrites("multiSet", FULL_MESSAGE);

    await expect(database.recordCall(buildEventAt(START_MS), null)).rejects.toThrow("full");

    expect(stores.storageNotices.getState().notices).toMatchObject([{ id: "callNotLogged" }]);
  });

  it("of a call leaves a notice for a later process once writes work again", async () => {
    const { device, database } = await startTestApp();
    device.failWrites("multiSet", FULL_MESSAGE);
    await Promise.allSettled([database.recordCall(buildEventAt(START_MS), null)]);
    device.allowWrites();

    await database.runMaintenance();

    expect(await device.startDatabase().listNotices()).toEqual(["callNotLogged"]);
  });
});
