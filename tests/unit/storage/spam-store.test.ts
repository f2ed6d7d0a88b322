import { expect, it } from "vitest";

import { createMemoryFiles } from "@/dev/fakes/storage";
import {
  buildBatch,
  buildEventAt,
  buildPatterns,
  readSpamEntries,
  START_MS,
  startTestApp,
} from "@/tests/support/storage-device";

async function startWithPatterns(patterns: string[]) {
  const app = await startTestApp();
  await app.stores.imports.importBatch(buildBatch({ patterns }));
  return {
    ...app,
    ...app.stores.spam.getState(),
    getEntries: () => app.stores.spam.getState().entries,
  };
}

it("adds an entry first, normalized for the home region", async () => {
  const { addEntry, getEntries } = await startWithPatterns(["+1800*"]);

  await addEntry({ pattern: " 0900 * ", note: " Premium " });

  expect(getEntries()[0]).toMatchObject({
    pattern: "0900 *",
    normalized: "+31900*",
    isRange: true,
    note: "Premium",
  });
});

it.each([
  ["At least 3 digits before *", { pattern: "+1*", note: null }],
  ["Already in list", { pattern: "0900*", note: null }],
  ["A note can have at most 200 characters", { pattern: "0800*", note: "x".repeat(201) }],
])("refuses an entry with the message %j", async (message, input) => {
  const { addEntry } = await startWithPatterns(["+31900*"]);

  await expect(addEntry(input)).rejects.toMatchObject({ name: "UserError", message });
});

it("refuses entry 5,001", async () => {
  const { addEntry } = await startWithPatterns(buildPatterns(5_000));

  await expect(addEntry({ pattern: "0900*", note: null })).rejects.toThrow("full (5,000 entries)");
});

it("refuses an edit that duplicates another entry", async () => {
  const { entries, updateEntry } = await startWithPatterns(["+31800*", "+31900*"]);

  const saving = updateEntry(entries[0].id, { pattern: "0900*", note: null });

  await expect(saving).rejects.toThrow("Already in list");
});

it("keeps a national pattern's meaning when its note is edited in another home country", async () => {
  const { database, addEntry, updateEntry } = await startWithPatterns([]);
  const { id } = await addEntry({ pattern: "0900*", note: null });
  await database.updateSettings({ homeRegion: "FR" });

  expect((await updateEntry(id, { pattern: "0900*", note: "Premium" })).normalized).toBe("+31900*");
});

it("shows a hit that the call task counts", async () => {
  const { database, getEntries } = await startWithPatterns(["+31900*"]);
  const event = buildEventAt(START_MS);

  await database.recordCall(event, "+31900*");

  expect(getEntries()).toMatchObject([{ hits: 1, lastHitAt: event.at }]);
});

it("counts each hit once across restarts and edits", async () => {
  const { device } = await startWithPatterns(["+31900*"]);
  await device.startDatabase().recordCall(buildEventAt(START_MS), "+31900*");
  await (await device.startApp()).stores.spam.getState().addEntry({ pattern: "0800*", note: null });
  await device.startDatabase().recordCall(buildEventAt(START_MS), "+31900*");

  expect(await readSpamEntries(device.startDatabase())).toMatchObject([{ hits: 0 }, { hits: 2 }]);
});

it("restores a deleted entry at its old position with its hits", async () => {
  const { database, deleteEntry, restoreEntry, getEntries } = await startWithPatterns(
    buildPatterns(3),
  );
  await database.recordCall(buildEventAt(START_MS), getEntries()[1].normalized);
  const expected = getEntries();

  await restoreEntry(await deleteEntry(expected[1].id));

  expect(getEntries()).toEqual(expected);
});

it("reports a list that can be neither read nor restored", async () => {
  const { device } = await startWithPatterns(["+31900*"]);
  await device.storage.multiSet([["spam-list", "{broken"]]);
  device.files = createMemoryFiles();
  const { spam } = (await device.startApp()).stores;

  await spam.getState().loadEntries();

  expect(spam.getState()).toMatchObject({ status: "error", isCorrupt: true });
});
