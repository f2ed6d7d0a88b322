import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { describePackRemoval, getImportedPackIds } from "@/lib/packs/imported-packs";
import { parsePackItems } from "@/lib/packs/pack-items";
import { packSchema } from "@/lib/packs/schema";
import { buildAction, buildCondition, buildRuleDefinition } from "@/tests/support/builders";
import { createMutationArbitrary } from "@/tests/support/json-mutation";
import { buildDistinctRule, readSpamEntries, startTestApp } from "@/tests/support/storage-device";

const SHARED_RULE = buildRuleDefinition();

const buildPack = (id: string, overrides = {}) => ({
  id,
  title: "Example",
  description: "",
  version: 1,
  rules: [SHARED_RULE],
  spam: [],
  ...overrides,
});
const parsePack = (pack) => parsePackItems(pack, "NL", "2027-01-11T10:00:00.000Z");

async function startAppWithPacks(...packs) {
  const app = await startTestApp();
  const importPack = (pack) => app.stores.imports.importBatch(parsePack(pack).batch);
  for (const pack of packs) await importPack(pack);

  /** Reads through a restart, so that only what was stored counts. */
  async function readLists() {
    const { database, stores } = await app.device.startApp();
    return { rules: stores.rules.getState().rules, spamEntries: await readSpamEntries(database) };
  }
  return { ...app, importPack, readLists, removePack: app.stores.imports.removePack };
}

describe("parsePackItems", () => {
  it("disables a rule that the pack marks as enabled", () => {
    const pack = buildPack("first", { rules: [{ ...SHARED_RULE, enabled: true }] });

    expect(parsePack(pack).batch.rules).toMatchObject([{ enabled: false, needsReview: false }]);
  });

  it.each([
    ["a contact", { conditions: [buildCondition("contactIs")] }],
    ["a group", { conditions: [buildCondition("inGroup")] }],
    ["a calendar", { conditions: [buildCondition("calendarBusy")] }],
    ["a SIM", { conditions: [buildCondition("simIs")] }],
    ["a SIM to call on", { direction: "outgoing", actions: [buildAction("chooseSim")] }],
  ])("marks a rule that names %s for review", (_, overrides) => {
    const pack = buildPack("first", { rules: [buildRuleDefinition(overrides)] });

    expect(parsePack(pack).batch.rules).toMatchObject([{ needsReview: true }]);
  });

  it("names the invalid rules and numbers that it skips", () => {
    const rules = [SHARED_RULE, buildRuleDefinition({ name: "No action", actions: [] })];

    const { invalidLabels } = parsePack(buildPack("first", { rules, spam: ["+1900*", "+1*", 7] }));

    expect(invalidLabels).toEqual({ rules: ["No action"], spamEntries: ["+1*", "Item 3"] });
  });

  it("accounts for every item of an arbitrary pack", () => {
    const original = buildPack("first", { rules: [buildDistinctRule(1)], spam: ["+1900*"] });
    const packArbitrary = createMutationArbitrary(original).filter(
      (pack) => packSchema.safeParse(pack).success,
    );
    fc.assert(
      fc.property(packArbitrary, (pack) => {
        const { batch, invalidLabels } = parsePack(pack);

        expect(batch.rules.length + invalidLabels.rules.length).toBe(pack.rules.length);
        expect(batch.spamEntries.length + invalidLabels.spamEntries.length).toBe(pack.spam.length);
      }),
    );
  });
});

describe("packs that share items", () => {
  const first = buildPack("first", { spam: ["+31900*", "+31906*"] });
  const second = buildPack("second", { spam: ["+31906*"] });

  it("counts a pack of duplicates as imported", async () => {
    const { readLists } = await startAppWithPacks(first, second);

    expect(getImportedPackIds(await readLists())).toEqual(new Set(["first", "second"]));
  });

  it("keeps what another pack depends on", async () => {
    const { removePack, readLists } = await startAppWithPacks(first, second);

    await removePack("first");

    expect(await readLists()).toMatchObject({
      rules: [{ sourcePackId: "second" }],
      spamEntries: [{ normalized: "+31906*", sourcePackId: "second" }],
    });
  });

  it.each([
    ["first", "second"],
    ["second", "first"],
  ])("leaves nothing after removing %s, then %s", async (...packIds) => {
    const { removePack, readLists } = await startAppWithPacks(first, second, second);

    for (const packId of packIds) await removePack(packId);

    expect(await readLists()).toEqual({ rules: [], spamEntries: [] });
  });

  it("keeps the user's own rule, which a pack had duplicated", async () => {
    const { stores, importPack, removePack, readLists } = await startAppWithPacks();
    await stores.rules.getState().addRule(SHARED_RULE);
    await importPack(first);

    await removePack("first");

    expect((await readLists()).rules).toMatchObject([
      { enabled: true, sourcePackId: null, dependentPackIds: [] },
    ]);
  });

  it("says what a removal deletes and keeps", async () => {
    const { readLists } = await startAppWithPacks(first, second);

    expect(describePackRemoval(await readLists(), "first")).toBe(
      "This deletes 1 number, with any changes you made. It keeps 1 rule and 1 number that you added or another pack uses.",
    );
  });
});
