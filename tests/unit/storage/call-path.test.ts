import fc from "fast-check";
import { expect, it } from "vitest";

import { matchesPattern } from "@/lib/phone/pattern";
import {
  buildBatch,
  buildEventAt,
  buildEvents,
  buildPatterns,
  START_MS,
  startTestApp,
} from "@/tests/support/storage-device";

const CALLER = "+31201000007";

async function populateDevice(entryCount: number, eventCount: number) {
  const { device, database, stores } = await startTestApp();
  await stores.imports.importBatch(buildBatch({ patterns: buildPatterns(entryCount) }));
  await database.appendEvents(buildEvents(eventCount));
  device.writtenLength = 0;
  device.readKeys = [];
  return device;
}

async function measureLoggedLength(entryCount: number, eventCount: number) {
  const device = await populateDevice(entryCount, eventCount);
  const database = device.startDatabase();
  await database.recordCall(buildEventAt(START_MS, { id: "call", number: CALLER }), CALLER);
  await database.runMaintenance();
  return device.writtenLength;
}

it("writes the same amount for a call at any size of the history and the spam list", async () => {
  const smallLength = await measureLoggedLength(50, 100);
  const fullLength = await measureLoggedLength(5_000, 20_000);

  // The three stored sequence numbers each have two more digits.
  expect(fullLength).toBe(smallLength + 6);
});

it("reads neither the history nor the spam entries to decide a call", async () => {
  const device = await populateDevice(50, 100);
  const database = device.startDatabase();

  await database.loadConfiguration();
  await database.findSpamPattern(CALLER);

  expect(device.readKeys).toEqual(["settings", "license", "rules", "spam-index"]);
});

it("finds the same pattern as a scan for the most specific match", async () => {
  const digits = fc.stringMatching(/^\+31[12]{1,5}$/);
  const patterns = fc.uniqueArray(
    fc.oneof(
      digits,
      digits.map((prefix) => `${prefix}*`),
    ),
  );
  const getSpecificity = (pattern: string) => (pattern.endsWith("*") ? pattern.length : 100);

  await fc.assert(
    fc.asyncProperty(patterns, digits, async (list, number) => {
      const { device, database, stores } = await startTestApp();
      await stores.imports.importBatch(buildBatch({ patterns: list }));
      const [expected = null] = list
        .filter((pattern) => matchesPattern(pattern, number))
        .sort((first, second) => getSpecificity(second) - getSpecificity(first));

      expect(await database.findSpamPattern(number)).toBe(expected);
      expect(await device.startDatabase().findSpamPattern(number)).toBe(expected);
    }),
  );
});

it("logs a call from any caller ID text", async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: "grapheme" }), async (number) => {
      const { device, database } = await startTestApp();

      await database.recordCall(buildEventAt(START_MS, { number }), null);

      const activity = await device.startDatabase().getNumberActivity(number);
      expect(activity.incomingTimes).toEqual([START_MS]);
    }),
  );
});
