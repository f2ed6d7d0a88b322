import { expect, it } from "vitest";

import fixture from "@/tests/fixtures/stored-data-v1.json";
import { createTestDevice, readAllEvents, readSpamEntries } from "@/tests/support/storage-device";

async function openFixture(rows: object) {
  const initialEntries = Object.entries(rows).map(([key, value]) => [key, JSON.stringify(value)]);
  const device = createTestDevice({ initialEntries });
  for (const [fileName, value] of Object.entries(fixture.files)) {
    await device.files.writeFile(fileName, JSON.stringify(value));
  }
  return (await device.startApp()).database;
}

const EXPECTED_CONFIGURATION = {
  settings: { homeRegion: "NL", onboarded: true },
  license: { unlockToken: "unlock-token" },
  rules: [{ name: "Block spam" }, { name: "Hide my number" }],
};

it("opens the rows of format version 1", async () => {
  const database = await openFixture(fixture.rows);

  expect(await database.loadConfiguration()).toMatchObject(EXPECTED_CONFIGURATION);
  expect(await database.findSpamPattern("+31900123456")).toBe("+31900*");
  expect(await readSpamEntries(database)).toMatchObject([{ normalized: "+31900*", hits: 1 }]);
  expect(await readAllEvents(database)).toMatchObject([{ outcome: "blocked" }]);
  expect((await database.getNumberActivity("+31900123456")).incomingTimes).toHaveLength(1);
  expect(await database.listNotices()).toEqual([]);
});

it("restores the file copies of format version 1", async () => {
  const database = await openFixture({});

  expect(await database.loadConfiguration()).toMatchObject(EXPECTED_CONFIGURATION);
  expect(await readSpamEntries(database)).toMatchObject([{ normalized: "+31900*" }]);
});
