import { readdirSync } from "node:fs";
import { describe, expect, it, vi } from "vitest";

import { parsePackItems } from "@/lib/packs/pack-items";
import { coversPattern } from "@/lib/phone/pattern";
import { PACK_FILES } from "@/server/packs";
import {
  CLIENT_A,
  CLIENT_A_NUMBER,
  installFakeTimers,
  setUpPhone,
  UNKNOWN_NUMBER,
} from "@/tests/support/call-phone";

/** Ranges that carry legitimate calls: banks, clinics, deliveries, toll-free lines and mobiles. */
const EXCLUDED_RANGES = [
  "+91*",
  "+56600*",
  "+33937*",
  "+33938*",
  "+33939*",
  "+4476*",
  "+34800*",
  "+34900*",
  "+1800*",
  "+698*",
];
const FOREIGN_NUMBER = "+33199001234";

installFakeTimers();

const getPack = (packId: string) => PACK_FILES.find(({ id }) => id === packId);
const buildNumberInRange = (range: string) => range.slice(0, -1).padEnd(12, "2");

async function setUpPhoneWithPack(pack, options = {}) {
  const app = await setUpPhone(options);
  const { batch } = parsePackItems(pack, "NL", new Date().toISOString());
  const { addedRuleIds } = await app.stores.imports.importBatch(batch);
  await app.stores.rules.getState().setRulesEnabled(addedRuleIds, true);

  async function getOutcome(number: string | null, callOptions = {}) {
    await app.receiveCall(number, callOptions);
    return (await app.listEvents())[0].outcome;
  }
  return { ...app, getOutcome };
}

it("lists every pack file under its own id", () => {
  const fileNames = readdirSync("server/packs").filter((name) => name.endsWith(".json"));

  expect(PACK_FILES.map(({ id }) => `${id}.json`).sort()).toEqual(fileNames.sort());
});

it.each(EXCLUDED_RANGES)("has no range that overlaps %s", (excludedRange) => {
  const overlappingRanges = PACK_FILES.flatMap(({ spam }) => spam).filter(
    (range) => coversPattern(range, excludedRange) || coversPattern(excludedRange, range),
  );

  expect(overlappingRanges).toEqual([]);
});

it.each(PACK_FILES)(
  "$id lets a contact ring, even from its ranges and unverified",
  async (pack) => {
    const numbers = [CLIENT_A_NUMBER, FOREIGN_NUMBER, ...pack.spam.map(buildNumberInRange)];
    const { getOutcome } = await setUpPhoneWithPack(pack, {
      device: { contacts: [{ ...CLIENT_A, numbers }] },
    });

    for (const number of numbers) {
      expect(await getOutcome(number, { verificationStatus: "failed" }), number).toBe("allowed");
    }
  },
);

it.each(PACK_FILES.filter(({ spam }) => spam.length > 0))(
  "$id blocks an unknown caller from each of its ranges",
  async (pack) => {
    const { getOutcome } = await setUpPhoneWithPack(pack);

    for (const range of pack.spam) {
      expect(await getOutcome(buildNumberInRange(range)), range).toBe("blocked");
    }
  },
);

it.each([
  ["no-strangers", null, "notVerified", "rejected"],
  ["no-strangers", UNKNOWN_NUMBER, "notVerified", "silenced"],
  ["hidden-callers", null, "notVerified", "rejected"],
  ["calls-from-abroad", FOREIGN_NUMBER, "notVerified", "silenced"],
  ["calls-from-abroad", UNKNOWN_NUMBER, "notVerified", "allowed"],
  ["robocalls-north-america", UNKNOWN_NUMBER, "failed", "blocked"],
  ["robocalls-north-america", UNKNOWN_NUMBER, "notVerified", "silenced"],
])("%s: a call from %s (%s) is %s", async (packId, number, verificationStatus, expectedOutcome) => {
  const { getOutcome } = await setUpPhoneWithPack(getPack(packId));

  expect(await getOutcome(number, { verificationStatus })).toBe(expectedOutcome);
});

describe("a second call a minute later", () => {
  it.each(["quiet-nights", "robocalls-north-america"])("rings with %s", async (packId) => {
    const { getOutcome } = await setUpPhoneWithPack(getPack(packId));
    vi.setSystemTime(new Date().setHours(23));

    const firstOutcome = await getOutcome(UNKNOWN_NUMBER);
    vi.advanceTimersByTime(60_000);

    expect([firstOutcome, await getOutcome(UNKNOWN_NUMBER)]).toEqual(["silenced", "allowed"]);
  });
});

it("ask-before-hiding hides the number when the question gets no answer", async () => {
  const { placeCall, listEvents } = await setUpPhoneWithPack(getPack("ask-before-hiding"));

  await placeCall(UNKNOWN_NUMBER);

  expect(await listEvents()).toMatchObject([{ dialedNumber: `#31#${UNKNOWN_NUMBER}` }]);
});
