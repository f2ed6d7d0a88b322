import fc from "fast-check";
import { describe, expect, it, vi } from "vitest";

import { MAX_BACKUP_FILE_BYTES } from "@/constants/limits";
import { parseExportFile, readExportFile } from "@/lib/backup/import-file";
import { UserError } from "@/lib/user-error";
import exportFile from "@/tests/fixtures/export-v1.json";
import { createMutationArbitrary } from "@/tests/support/json-mutation";
import { buildDistinctRule, readSpamEntries, startTestApp } from "@/tests/support/storage-device";

const IMPORTED_AT = "2027-02-01T12:00:00.000Z";
const EXPORT_TEXT = JSON.stringify(exportFile, null, 2);

const parseText = (text: string) => parseExportFile(text, IMPORTED_AT);
const buildText = (overrides) => JSON.stringify({ ...exportFile, ...overrides });

describe("a version 1 file", () => {
  it("gives its rules with their state", () => {
    expect(parseText(EXPORT_TEXT).batch.rules).toMatchObject([
      {
        definition: { name: "Block spam" },
        enabled: true,
        sourcePackId: "telemarketing-france",
        dependentPackIds: ["robocall-shield"],
      },
      { definition: { name: "Café deliveries", matchMode: "any" }, enabled: false },
      { definition: { name: "Hide my number" }, enabled: false, needsReview: true },
    ]);
  });

  it("gives its spam entries with their notes and hits", () => {
    expect(parseText(EXPORT_TEXT).batch.spamEntries).toEqual([
      { ...exportFile.spamEntries[0], isRange: false },
      { ...exportFile.spamEntries[1], isRange: true },
    ]);
  });

  it.each([
    ["a byte order mark", `\uFEFF${EXPORT_TEXT}`],
    ["CRLF line endings", EXPORT_TEXT.replaceAll("\n", "\r\n")],
    ["no whitespace", JSON.stringify(exportFile)],
    ["reordered keys", JSON.stringify(Object.fromEntries(Object.entries(exportFile).reverse()))],
  ])("reads the same with %s", (_, text) => {
    expect(parseText(text)).toEqual(parseText(EXPORT_TEXT));
  });
});

it.each([
  ["an empty file", " \n", "is empty"],
  ["a list of numbers", "+31612345678\n", "isn’t a Ringrule export"],
  ["another app's JSON", '{"version":1,"rules":[]}', "isn’t a Ringrule export"],
  ["a truncated export", EXPORT_TEXT.slice(0, 400), "incomplete or damaged"],
  ["an export without its rules", buildText({ rules: null }), "incomplete or damaged"],
  ["a newer version", buildText({ version: 2, rules: null }), "newer version"],
  ["too many rules", buildText({ rules: Array(501).fill(0) }), "has 501 rules"],
  ["too many numbers", buildText({ spamEntries: Array(5_001).fill(0) }), "has 5,001 spam numbers"],
])("names the cause for %s", (_, text, expectedMessage) => {
  expect(() => parseText(text)).toThrow(expectedMessage);
});

it("refuses a file above 10 MB without reading it", async () => {
  const file = { name: "video.mp4", sizeBytes: MAX_BACKUP_FILE_BYTES + 1, readText: vi.fn() };

  await expect(readExportFile(file, IMPORTED_AT)).rejects.toThrow("over 10 MB");
  expect(file.readText).not.toHaveBeenCalled();
});

it("says so when the file cannot be read", async () => {
  const file = { name: "a.json", sizeBytes: 1, readText: () => Promise.reject(new Error("EIO")) };

  await expect(readExportFile(file, IMPORTED_AT)).rejects.toThrow("Couldn’t read this file");
});

it("skips a spam entry whose meaning would depend on the home region", () => {
  const { invalidLabels } = parseText(buildText({ spamEntries: [{ normalized: "0900*" }] }));

  expect(invalidLabels.spamEntries).toEqual(["0900*"]);
});

it("keeps a spam entry whose statistics are unreadable", () => {
  const spamEntries = [{ normalized: "+1900*", hits: "n/a", createdAt: "yesterday" }];

  expect(parseText(buildText({ spamEntries })).batch.spamEntries).toMatchObject([
    { pattern: "+1900*", hits: 0, lastHitAt: null, createdAt: IMPORTED_AT },
  ]);
});

it("skips a rule with millions of invalid conditions", () => {
  const rules = [{ ...exportFile.rules[0], conditions: Array(4_000_000).fill(0) }];

  expect(parseText(buildText({ rules })).invalidLabels.rules).toEqual(["Block spam"]);
});

it("imports the valid rule beside one of an unknown type, and restarts with its data", async () => {
  const { device, stores } = await startTestApp();
  await stores.rules.getState().addRule(buildDistinctRule(1));
  const unknownRule = { ...exportFile.rules[0], name: "Moon", conditions: [{ type: "moonPhase" }] };
  const { batch, invalidLabels } = parseText(
    buildText({ rules: [exportFile.rules[0], unknownRule] }),
  );

  await stores.imports.importBatch(batch);
  const restarted = await device.startApp();

  expect(invalidLabels.rules).toEqual(["Moon"]);
  expect(restarted.stores.rules.getState().rules).toMatchObject([
    { name: "Rule 1" },
    { name: "Block spam" },
  ]);
});

it("rejects arbitrary text with a message for the user", () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: "binary" }), fc.json()), (text) => {
      expect(() => parseText(text)).toThrow(UserError);
    }),
  );
});

it("stores only data that passes the checks at start, whatever an item holds", async () => {
  const listsArbitrary = fc.record({
    rules: fc.array(createMutationArbitrary(exportFile.rules[2]), { maxLength: 5 }),
    spamEntries: fc.array(createMutationArbitrary(exportFile.spamEntries[0]), { maxLength: 1 }),
  });
  await fc.assert(
    fc.asyncProperty(listsArbitrary, async (lists) => {
      const { device, stores } = await startTestApp();
      const { batch } = parseText(buildText(lists));

      await stores.imports.importBatch(batch);
      const restarted = await device.startApp();

      expect(restarted.stores.rules.getState().rules).toHaveLength(batch.rules.length);
      expect(await readSpamEntries(restarted.database)).toHaveLength(batch.spamEntries.length);
    }),
  );
});
