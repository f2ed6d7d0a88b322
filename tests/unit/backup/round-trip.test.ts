import fc from "fast-check";
import { expect, it } from "vitest";

import { generateFullData } from "@/dev/full-data";
import { serializeExportFile } from "@/lib/backup/export-file";
import { parseExportFile } from "@/lib/backup/import-file";
import { hasPhoneSpecificIds } from "@/lib/imports/parse-items";
import { parsePattern } from "@/lib/phone/pattern";
import { createRuleSchema } from "@/lib/rules/schema";
import {
  buildAction,
  buildCondition,
  buildRule,
  buildRuleDefinition,
} from "@/tests/support/builders";
import {
  buildBatch,
  readSpamEntries,
  START_MS,
  startTestApp,
  type TestApp,
} from "@/tests/support/storage-device";

const IMPORTED_AT = new Date(START_MS).toISOString();

async function readLists({ database }: TestApp) {
  return {
    rules: (await database.loadConfiguration()).rules,
    spamEntries: await readSpamEntries(database),
  };
}

async function importOnFreshInstall(lists, homeRegion = "NL") {
  const app = await startTestApp();
  await app.database.updateSettings({ homeRegion });
  const { batch } = parseExportFile(serializeExportFile(lists, START_MS), IMPORTED_AT);
  await app.stores.imports.importBatch(batch);
  return readLists(app);
}

const omitId = ({ id, ...fields }) => fields;
const omitRuleIdentity = ({
  id,
  createdAt,
  updatedAt,
  priority,
  conditions,
  actions,
  ...fields
}) => ({
  ...fields,
  conditions: conditions.map(omitId),
  actions: actions.map(omitId),
});

const textArbitrary = fc.string({ unit: "binary", minLength: 1, maxLength: 25 });
const dateArbitrary = fc
  .integer({ min: 0, max: 2 ** 31 - 1 })
  .map((seconds) => new Date(seconds * 1_000).toISOString());
const patternArbitrary = fc.stringMatching(/^(\+|0|00)?[1-9]\d{2,11}\*?$/);
const regionArbitrary = fc.constantFrom("NL", "US", "DE", "IT", "AR", "NU");
const packIdArbitrary = fc.constantFrom(null, "robocall-shield");

const conditionArbitrary = fc.oneof(
  fc
    .tuple(
      fc.constantFrom(
        "anyCall",
        "contactIs",
        "inGroup",
        "notInContacts",
        "inSpamList",
        "simIs",
        "calendarBusy",
        "bluetoothConnected",
        "timeWindow",
        "regionIs",
      ),
      fc.boolean(),
    )
    .map(([type, negate]) => buildCondition(type, { negate })),
  patternArbitrary.map((pattern) => buildCondition("numberMatches", { params: { pattern } })),
  textArbitrary.map((ssid) => buildCondition("wifiConnected", { params: { ssids: [ssid] } })),
);

const ruleArbitrary = fc
  .record({
    name: textArbitrary,
    direction: fc.constantFrom("incoming", "outgoing"),
    matchMode: fc.constantFrom("all", "any"),
    stopAfterMatch: fc.boolean(),
    conditions: fc.array(conditionArbitrary, { minLength: 1, maxLength: 3 }),
    actions: fc
      .constantFrom("block", "allow", "silence", "chooseSim")
      .map((type) => [buildAction(type)]),
    enabled: fc.boolean(),
    sourcePackId: packIdArbitrary,
    savedInRegion: regionArbitrary,
  })
  .map(({ enabled, sourcePackId, savedInRegion, ...fields }) => {
    const { data } = createRuleSchema(savedInRegion).safeParse(fields);
    return data && buildRule({ ...data, enabled, sourcePackId });
  })
  .filter(Boolean);

const spamEntryArbitrary = fc
  .record({
    id: fc.uuid(),
    pattern: patternArbitrary,
    note: fc.option(textArbitrary),
    hits: fc.nat(),
    lastHitAt: fc.option(dateArbitrary),
    createdAt: dateArbitrary,
    sourcePackId: packIdArbitrary,
    savedInRegion: regionArbitrary,
  })
  .map(({ savedInRegion, ...entry }) => {
    const { isValid, ...patternFields } = parsePattern(entry.pattern, savedInRegion);
    return isValid && { ...entry, ...patternFields };
  })
  .filter(Boolean);

it("restores every rule in order, and holds those with phone-specific ids for review", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(ruleArbitrary), regionArbitrary, async (rules, homeRegion) => {
      const restored = await importOnFreshInstall({ rules, spamEntries: [] }, homeRegion);

      const expectedRules = rules.map((rule) =>
        hasPhoneSpecificIds(rule) ? { ...rule, enabled: false, needsReview: true } : rule,
      );
      expect(restored.rules.map(omitRuleIdentity)).toEqual(expectedRules.map(omitRuleIdentity));
    }),
  );
});

it("restores every spam entry in order, under any home region", async () => {
  const entriesArbitrary = fc.uniqueArray(spamEntryArbitrary, {
    selector: (entry) => entry.normalized,
  });
  await fc.assert(
    fc.asyncProperty(entriesArbitrary, regionArbitrary, async (spamEntries, homeRegion) => {
      const restored = await importOnFreshInstall({ rules: [], spamEntries }, homeRegion);

      expect(restored.spamEntries.map(omitId)).toEqual(spamEntries.map(omitId));
    }),
  );
});

it("restores a range as a range and a number as a number", async () => {
  const { spamEntries } = buildBatch({ patterns: ["+33162*", "+33199001234"] });

  const restored = await importOnFreshInstall({ rules: [], spamEntries });

  expect(restored.spamEntries).toMatchObject([
    { normalized: "+33162*", isRange: true },
    { normalized: "+33199001234", isRange: false },
  ]);
});

it("restores both copies of a rule that was stored twice", async () => {
  const rules = [buildRule({ name: "Old", enabled: false }), buildRule({ name: "New" })];

  const restored = await importOnFreshInstall({ rules, spamEntries: [] });

  expect(restored.rules).toMatchObject([{ name: "Old" }, { name: "New", enabled: true }]);
});

it("restores the largest lists that the app holds", async () => {
  const lists = generateFullData(1, { ruleCount: 500, eventCount: 0 }, START_MS);

  const restored = await importOnFreshInstall(lists);

  expect(restored).toMatchObject({ rules: { length: 500 }, spamEntries: { length: 5_000 } });
});

it("adds nothing when an export is imported on the phone that made it", async () => {
  const app = await startTestApp();
  await app.stores.imports.importBatch(
    buildBatch({ definitions: [buildRuleDefinition()], patterns: ["+31900*"] }),
  );
  const lists = await readLists(app);

  await app.stores.imports.importBatch(
    parseExportFile(serializeExportFile(lists, START_MS), IMPORTED_AT).batch,
  );

  expect(await readLists(app)).toEqual(lists);
});

it("leaves the padding of a typed pattern out of the file", () => {
  const [entry] = buildBatch({ patterns: ["+31900*"] }).spamEntries;
  const spamEntries = [{ ...entry, pattern: `+31${" ".repeat(9_000)}900*` }];

  const file = JSON.parse(serializeExportFile({ rules: [], spamEntries }, START_MS));

  expect(file.spamEntries).toMatchObject([{ pattern: "+31900*" }]);
});

it("refuses to write a file that is too large to import", () => {
  const contactIds = Array.from({ length: 5_000 }, (_, index) => `${index}`.padEnd(2_000, "€"));
  const rules = [
    buildRule({ conditions: [buildCondition("contactIs", { params: { contactIds } })] }),
  ];

  expect(() => serializeExportFile({ rules, spamEntries: [] }, START_MS)).toThrow("over 10 MB");
});
