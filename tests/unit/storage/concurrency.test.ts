import fc from "fast-check";
import { expect, it } from "vitest";

import {
  buildBatch,
  buildDistinctRule,
  buildEventAt,
  buildEvents,
  buildPatterns,
  createTestDevice,
  readAllEvents,
  readSpamEntries,
  START_MS,
  startTestApp,
} from "@/tests/support/storage-device";

const CALLER = "+31900123456";

it("loses no event, hit or edit in any order of calls, edits, imports and undo", async () => {
  const operationNames = [
    "call",
    "call",
    "call",
    "editEntry",
    "addRule",
    "import",
    "undo",
    "purge",
  ];
  const orders = fc.shuffledSubarray(operationNames, { minLength: operationNames.length });

  await fc.assert(
    fc.asyncProperty(orders, fc.scheduler(), async (order, scheduler) => {
      const { device, database, stores } = await startTestApp();
      const entry = await stores.spam.getState().addEntry({ pattern: "0900*", note: null });
      const rule = await stores.rules.getState().addRule(buildDistinctRule(1));
      const operations = {
        call: () => database.recordCall(buildEventAt(START_MS, { number: CALLER }), "+31900*"),
        editEntry: () =>
          stores.spam.getState().updateEntry(entry.id, { pattern: "0900*", note: "Premium" }),
        addRule: () => stores.rules.getState().addRule(buildDistinctRule(2)),
        import: () =>
          stores.imports.importBatch(
            buildBatch({ definitions: [buildDistinctRule(3)], patterns: ["+31800*"] }),
          ),
        undo: async () =>
          stores.rules.getState().restoreRule(await stores.rules.getState().deleteRule(rule.id)),
        purge: () => database.runStartupMaintenance(),
      };
      device.beforeWrite = () => scheduler.schedule(Promise.resolve());

      const results = order.map((name) =>
        scheduler.schedule(Promise.resolve()).then(operations[name]),
      );
      await scheduler.waitFor(Promise.all(results));

      device.allowWrites();
      const reopened = device.startDatabase();
      const { rules } = await reopened.loadConfiguration();
      expect(rules.map(({ name }) => name).sort()).toEqual(["Rule 1", "Rule 2", "Rule 3"]);
      expect(await readAllEvents(reopened)).toHaveLength(3);
      expect(await readSpamEntries(reopened)).toMatchObject([
        { hits: 0 },
        { hits: 3, note: "Premium" },
      ]);
    }),
  );
});

it("includes a call whose write is still queued in the number's activity", async () => {
  const { device, database } = await startTestApp();
  device.blockWrites();

  void database.recordCall(buildEventAt(START_MS, { number: CALLER }), null);

  expect((await database.getNumberActivity(CALLER)).incomingTimes).toEqual([START_MS]);
});

it("answers the reads of a call while an import is being written", async () => {
  const { device, database, stores } = await startTestApp();
  await stores.spam.getState().addEntry({ pattern: "0900*", note: null });
  await database.appendEvents(buildEvents(1));
  const writeStart = new Promise((resolve) => {
    device.beforeWrite = () => new Promise(() => resolve(undefined));
  });

  void stores.imports.importBatch(buildBatch({ patterns: buildPatterns(10) }));
  await writeStart;

  expect((await database.loadConfiguration()).rules).toEqual([]);
  expect(await database.findSpamPattern(CALLER)).toBe("+31900*");
  expect((await database.getNumberActivity("+31611000000")).incomingTimes).toEqual([START_MS]);
});

it("keeps both of two settings that change at the same time", async () => {
  const device = createTestDevice();
  const database = device.startDatabase();

  await Promise.all([
    database.updateSettings({ autoFormat: false }),
    database.updateSettings({ reportedMissingPermissions: ["contacts"] }),
  ]);

  expect((await device.startDatabase().loadConfiguration()).settings).toMatchObject({
    autoFormat: false,
    reportedMissingPermissions: ["contacts"],
  });
});

it("does not give a new entry the hit of a call whose entry was deleted", async () => {
  const { device, database, stores } = await startTestApp();
  const { addEntry, deleteEntry } = stores.spam.getState();
  await deleteEntry((await addEntry({ pattern: "0900*", note: null })).id);

  await database.recordCall(buildEventAt(START_MS, { number: CALLER }), "+31900*");
  await addEntry({ pattern: "0900*", note: null });

  expect(await readSpamEntries(device.startDatabase())).toMatchObject([{ hits: 0 }]);
});
