import { describe, expect, it } from "vitest";
import { millisecondsInDay } from "date-fns/constants";

import { createMemoryFiles } from "@/dev/fakes/storage";
import { CorruptDataError, NewerFormatError } from "@/lib/storage/errors";
import { encodeValue } from "@/lib/storage/format";
import { DOCUMENT_VALIDATORS } from "@/lib/storage/validators";
import {
  buildDistinctRule,
  buildEventAt,
  buildEvents,
  readAllEvents,
  readSpamEntries,
  START_MS,
  startTestApp,
} from "@/tests/support/storage-device";

async function startPopulatedApp() {
  const app = await startTestApp();
  await app.stores.rules.getState().addRule(buildDistinctRule(1));
  await app.stores.spam.getState().addEntry({ pattern: "0900*", note: "Premium" });
  await app.stores.license.getState().unlockLicense("token");
  await app.database.updateSettings({ onboarded: true });
  return { ...app, configuration: await app.database.loadConfiguration() };
}

describe("storage that is found empty", () => {
  it("is restored from the file copy by the reads of a call", async () => {
    const { device, configuration } = await startPopulatedApp();
    device.deleteStorage();
    device.epochMs += millisecondsInDay;

    const database = device.startDatabase();

    expect(await database.loadConfiguration()).toEqual(configuration);
    expect(await database.findSpamPattern("+31900123456")).toBe("+31900*");
  });

  it("is reported when the app next opens, until the notice is dismissed", async () => {
    const { device } = await startPopulatedApp();
    device.deleteStorage();
    await device.startDatabase().loadConfiguration();

    const { storageNotices } = (await device.startApp()).stores;
    expect(storageNotices.getState().notices).toMatchObject([{ id: "storageRestored" }]);
    await storageNotices.getState().dismissNotice("storageRestored");

    expect((await device.startApp()).stores.storageNotices.getState().notices).toEqual([]);
  });

  it("still yields the rules when the restored values cannot be written", async () => {
    const { device, configuration } = await startPopulatedApp();
    device.deleteStorage();
    device.failWrites("multiSet");

    expect(await device.startDatabase().loadConfiguration()).toEqual(configuration);
  });

  it("gets no defaults while the file copy cannot be read", async () => {
    const { device } = await startPopulatedApp();
    device.deleteStorage();
    device.files.readFile = () => Promise.reject(new Error("EIO"));

    await expect(device.startDatabase().loadConfiguration()).rejects.toThrow("EIO");
    expect(await device.readRows()).toEqual({});
  });
});

it("never replaces stored rules with a stale file copy", async () => {
  const { device, stores } = await startPopulatedApp();
  device.failWrites("writeFile");
  await stores.rules.getState().addRule(buildDistinctRule(2));

  expect((await device.startApp()).stores.rules.getState().rules).toHaveLength(2);
});

describe.each(["rules", "settings", "license", "spam-list"])("a corrupt %s value", (key) => {
  it.each([
    '{"version":1,"data":[{"id',
    "",
    "[]",
    '{"version":1,"data":7}',
    '{"version":1,"chunkCount":1}',
  ])("of %j is kept, restored from the file copy and reported", async (text) => {
    const { device, configuration } = await startPopulatedApp();
    await device.storage.multiSet([[key, text]]);

    const { database } = await device.startApp();

    expect(await database.loadConfiguration()).toEqual(configuration);
    expect(await readSpamEntries(database)).toMatchObject([{ note: "Premium" }]);
    expect(await device.readRows("recovery/")).toMatchObject({ [`recovery/${key}/0`]: text });
    expect(await database.listNotices()).toEqual(["valueRestored"]);
  });

  it("is not overwritten when it has no file copy", async () => {
    const { device } = await startPopulatedApp();
    await device.storage.multiSet([[key, "{broken"]]);
    device.files = createMemoryFiles();

    const loading = device.startApp().then(({ database }) => readSpamEntries(database));

    await expect(loading).rejects.toThrow(CorruptDataError);
    expect((await device.readRows())[key]).toBe("{broken");
  });

  it("stays under a recovery key when the user continues without it", async () => {
    const { device } = await startPopulatedApp();
    await device.storage.multiSet([[key, "{broken"]]);
    device.files = createMemoryFiles();

    await device.startDatabase().quarantineCorruptData(DOCUMENT_VALIDATORS);
    await readSpamEntries((await device.startApp()).database);

    expect(await device.readRows("recovery/")).toEqual({ [`recovery/${key}/0`]: "{broken" });
  });
});

it("keeps the valid rules of a list that fails validation", async () => {
  const { device, configuration } = await startPopulatedApp();
  const [rule] = configuration.rules;
  const invalidRule = { ...rule, id: "invalid", conditions: [{ type: "unknown", params: {} }] };
  await device.storage.multiSet([["rules", encodeValue([invalidRule, rule])]]);
  device.files = createMemoryFiles();
  await expect(device.startApp()).rejects.toThrow(CorruptDataError);

  await device.startDatabase().quarantineCorruptData(DOCUMENT_VALIDATORS);

  expect((await device.startApp()).stores.rules.getState().rules).toEqual([rule]);
});

it("keeps each of two different corrupt texts of one key", async () => {
  const { device } = await startPopulatedApp();
  for (const text of ["{first", "{second"]) {
    await device.storage.multiSet([["rules", text]]);
    await device.startApp();
  }

  expect(Object.values(await device.readRows("recovery/"))).toEqual(["{first", "{second"]);
});

it("rebuilds a corrupt spam index from the list", async () => {
  const { device } = await startPopulatedApp();
  await device.storage.multiSet([["spam-index", "{broken"]]);

  expect(await device.startDatabase().findSpamPattern("+31900123456")).toBe("+31900*");
});

it("skips a corrupt event and reports it once", async () => {
  const { device, database } = await startTestApp();
  await database.appendEvents(buildEvents(3));
  await device.storage.multiSet([["history/event/1", "{broken"]]);

  expect(await readAllEvents(database)).toHaveLength(2);
  expect(await database.listNotices()).toEqual(["valueUnreadable"]);
  await database.dismissNotice("valueUnreadable");
  await readAllEvents(database);
  expect(await database.listNotices()).toEqual([]);
});

it("overwrites no event when the history's head is corrupt", async () => {
  const { device, database } = await startTestApp();
  await database.appendEvents(buildEvents(12));
  await device.storage.multiSet([["history/head", "{broken"]]);

  await database.recordCall(buildEventAt(START_MS), null);

  expect(await readAllEvents(database)).toHaveLength(13);
});

it("reads a corrupt cached value as absent", async () => {
  const { device, database } = await startTestApp();
  await device.storage.multiSet([["cache/packs", "{broken"]]);

  expect(await database.readCachedValue("packs")).toBeNull();
});

it.each(["rules", "settings", "license", "spam-list", "spam-index", "history/head", "cache/packs"])(
  "never overwrites a %s value of a newer format",
  async (key) => {
    const { device } = await startPopulatedApp();
    const newerText = '{"version":2,"payload":[]}';
    await device.storage.multiSet([[key, newerText]]);
    const database = device.startDatabase();

    const results = await Promise.allSettled([
      database.runStartupMaintenance(),
      database.updateLists(() => ({ rules: [], spamEntries: [] })),
      database.updateSettings({ autoFormat: false }),
      database.updateLicense({ unlockToken: null, unlockedAt: null }),
      database.recordCall(buildEventAt(START_MS), null),
      database.clearHistory(),
      database.writeCachedValue("packs", []),
      database.quarantineCorruptData(DOCUMENT_VALIDATORS),
    ]);

    expect(results).toContainEqual({ status: "rejected", reason: expect.any(NewerFormatError) });
    expect((await device.readRows())[key]).toBe(newerText);
  },
);
