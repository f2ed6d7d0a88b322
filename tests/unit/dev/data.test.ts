import { describe, expect, it } from "vitest";

import { createFakePhone } from "@/dev/fakes/phone";
import { generateFullData, loadFullData } from "@/dev/full-data";
import { loadSampleData } from "@/dev/sample-data";
import { CALL_OUTCOMES } from "@/lib/history/types";
import { createRuleSchema } from "@/lib/rules/schema";
import { DOCUMENT_VALIDATORS, isValidEvent } from "@/lib/storage/validators";

const NOW_MS = new Date("2027-01-10T10:00:00").getTime();
const SMALL_SIZES = { spamEntryCount: 20, ruleCount: 8, contactCount: 20, eventCount: 50 };

async function readEvents(phone) {
  return (await phone.services.database.readHistoryPage(null, 100, isValidEvent)).events;
}

describe("the sample data", () => {
  async function loadSampleEvents() {
    const phone = createFakePhone({ device: { fixedEpochMs: NOW_MS } });
    await loadSampleData(phone);
    return readEvents(phone);
  }

  it("has a call with every outcome", async () => {
    const outcomes = (await loadSampleEvents()).map(({ outcome }) => outcome);
    expect(new Set(outcomes)).toEqual(new Set(CALL_OUTCOMES));
  });

  it("has no call after the current time", async () => {
    const [latestEvent] = await loadSampleEvents();
    expect(new Date(latestEvent.at)).toEqual(new Date("2027-01-10T09:05:00"));
  });
});

describe("the full data", () => {
  const generateSmallData = (seed) => generateFullData(seed, SMALL_SIZES, NOW_MS);

  it("depends only on its arguments", () => {
    expect(generateSmallData(1)).toEqual(generateSmallData(1));
    expect(generateSmallData(2)).not.toEqual(generateSmallData(1));
  });

  it("has rules that the editor would accept", () => {
    const { rules } = generateSmallData(1);
    expect(createRuleSchema("NL").array().safeParse(rules).error).toBeUndefined();
  });

  it("is read back by a cold process", async () => {
    const phone = createFakePhone();
    const data = generateSmallData(1);
    await loadFullData(phone, data);

    const { database } = phone.restart();

    expect(await database.loadSpamEntries(DOCUMENT_VALIDATORS.spamEntries)).toEqual(
      data.spamEntries,
    );
    expect(await readEvents(phone)).toEqual([...data.events].reverse());
  });
});
