import fc from "fast-check";
import { expect, it } from "vitest";
import { millisecondsInDay } from "date-fns/constants";

import { EMPTY_NUMBER_ACTIVITY } from "@/lib/history/number-activity";
import {
  buildEventAt,
  buildEvents,
  readAllEvents,
  START_MS,
  startTestApp,
} from "@/tests/support/storage-device";

const CALLER = "+31612345678";

const buildAgedEvent = (dayCount: number, overrides = {}) =>
  buildEventAt(START_MS - dayCount * millisecondsInDay, overrides);

it("keeps exactly the unexpired events, in whatever order their times were logged", async () => {
  const runs = fc.array(
    fc.record({
      age: fc.integer({ min: -100, max: 200 }),
      count: fc.integer({ min: 1, max: 150 }),
    }),
    { maxLength: 6 },
  );

  await fc.assert(
    fc.asyncProperty(fc.array(runs, { maxLength: 3 }), async (rounds) => {
      const { device, database } = await startTestApp();
      let expected: ReturnType<typeof buildEvents> = [];
      for (const round of rounds) {
        const events = round.flatMap(({ age, count }) =>
          buildEvents(count, device.epochMs - age * millisecondsInDay),
        );
        await database.appendEvents(events);
        device.epochMs += 40 * millisecondsInDay;
        await database.runMaintenance();

        const cutoffMs = device.epochMs - 90 * millisecondsInDay;
        expected = [...expected, ...events].filter(({ at }) => Date.parse(at) >= cutoffMs);
        const ids = (await readAllEvents(database)).map(({ id }) => id).reverse();
        expect(ids).toEqual(expected.map(({ id }) => id));
      }
    }),
    { numRuns: 40 },
  );
});

it("purges at every app start", async () => {
  const { device, database } = await startTestApp();
  await database.appendEvents([buildAgedEvent(91)]);

  expect(await readAllEvents((await device.startApp()).database)).toEqual([]);
});

it.each([
  ["waits less than a day after the last purge", millisecondsInDay - 1, 1],
  ["purges a day after the last purge", millisecondsInDay, 0],
  ["purges after the clock was set back", -2 * millisecondsInDay, 0],
])("maintenance %s", async (_, offsetMs, eventCount) => {
  const { device, database } = await startTestApp();
  await database.appendEvents([buildAgedEvent(100)]);
  device.epochMs += offsetMs;

  await device.startDatabase().runMaintenance();

  expect(await readAllEvents(database)).toHaveLength(eventCount);
});

it("keeps every event when the clock is set back by years", async () => {
  const { device, database } = await startTestApp();
  await database.appendEvents(buildEvents(3));
  device.epochMs = 0;

  await database.runMaintenance();

  expect(await readAllEvents(database)).toHaveLength(3);
});

it("purges at once when the retention is shortened", async () => {
  const { database } = await startTestApp();
  await database.appendEvents([buildAgedEvent(31), buildAgedEvent(29, { id: "kept" })]);

  await database.updateSettings({ retentionDays: 30 });

  expect(await readAllEvents(database)).toMatchObject([{ id: "kept" }]);
});

it("reads only the segment that holds expired events", async () => {
  const { device, database } = await startTestApp();
  await database.appendEvents([buildAgedEvent(91), ...buildEvents(2_000)]);
  device.readKeys = [];

  await database.runStartupMaintenance();

  expect(device.readKeys.filter((key) => key.startsWith("history/event/"))).toHaveLength(100);
});

it("does not reread the gap behind an event that is dated in the future", async () => {
  const { device, database } = await startTestApp();
  await database.appendEvents([
    buildAgedEvent(-3_650),
    ...buildEvents(500, START_MS - 91 * millisecondsInDay),
  ]);
  await database.runStartupMaintenance();
  device.readKeys = [];

  await database.runStartupMaintenance();

  expect(device.readKeys.filter((key) => key.startsWith("history/event/"))).toEqual([]);
});

it("removes an expired call from the number's activity and keeps a recent one", async () => {
  const { database } = await startTestApp();
  await database.appendEvents([buildAgedEvent(91, { direction: "outgoing" }), buildAgedEvent(0)]);

  await database.runStartupMaintenance();

  expect(await database.getNumberActivity(CALLER)).toMatchObject({
    incomingTimes: [START_MS],
    lastDialedAt: null,
  });
});

it("leaves no trace of a number whose calls have expired", async () => {
  const { device, database } = await startTestApp();
  await database.appendEvents([buildAgedEvent(92), buildAgedEvent(91, { direction: "outgoing" })]);

  await database.runStartupMaintenance();

  expect(JSON.stringify(await device.readRows())).not.toContain(CALLER);
});

it("leaves no trace of a number after the history is cleared", async () => {
  const { device, database } = await startTestApp();
  await database.appendEvents([buildAgedEvent(1), buildAgedEvent(0)]);
  await device.storage.multiSet([["history/event/0", `{"number":"${CALLER}`]]);
  await readAllEvents(database);

  await database.clearHistory();

  expect(JSON.stringify(await device.readRows())).not.toContain(CALLER);
  expect(await database.getNumberActivity(CALLER)).toEqual(EMPTY_NUMBER_ACTIVITY);
});
