import { readFileSync } from "node:fs";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { parseSpamListFile, parseSpamListFileInChunks } from "@/lib/spam/list-file";

const parseFixture = (name, region) =>
  parseSpamListFile(readFileSync(`tests/fixtures/lists/${name}`, "utf8"), region);
const listPatterns = (result) => result.entries.map((entry) => entry.normalized);
const buildNumberList = (count, separator = "\n") =>
  Array.from({ length: count }, (_, index) => `+${13122000000 + index}`).join(separator);

describe("exports of other blockers", () => {
  it.each([
    ["blocker-export.csv", "US", ["+13125550111", "+1888555*", "+131255502*"], 3],
    ["colon-separated.txt", "US", ["+13125550111", "+1888555*", "+13125550122"], 0],
    ["single-line.txt", "FR", ["+33261911234", "+33261915678", "+33270*"], 2],
    ["spreadsheet.csv", "GB", ["+441214960111", "+442079460222"], 0],
    ["commented.txt", "GB", ["+441214960111", "+13125550111", "+33261911234", "+44161496*"], 1],
  ])("reads %s", (name, region, expectedPatterns, skippedCount) => {
    const result = parseFixture(name, region);

    expect(listPatterns(result)).toEqual(expectedPatterns);
    expect(result.skipped).toHaveLength(skippedCount);
    expect(result.errorMessage).toBeNull();
  });

  it.each([
    ["blocker-export.csv", ["Loan offers", "Prizes, cruises", null]],
    ["colon-separated.txt", ["Loan offers", "Prizes: weekend", null]],
    ["commented.txt", ["rang 12 times in 2026", null, null, null]],
  ])("keeps the names and comments of %s as notes", (name, expectedNotes) => {
    expect(parseFixture(name, "GB").entries.map((entry) => entry.note)).toEqual(expectedNotes);
  });

  it("reports each skipped row with its line and reason", () => {
    expect(parseFixture("blocker-export.csv", "US").skipped).toMatchObject([
      { lineNumber: 5, reason: "A wildcard can only be at the end" },
      { lineNumber: 6, reason: "At least 3 digits before *" },
      { lineNumber: 7, reason: "A wildcard can only be at the end" },
    ]);
  });

  it("reports another spelling of an entry as a duplicate", () => {
    expect(parseFixture("single-line.txt", "FR").duplicates).toEqual([
      { lineNumber: 1, text: "+33270*" },
      { lineNumber: 1, text: "(02) 61-91-12-34" },
    ]);
  });
});

describe("files that give no entries", () => {
  it.each([
    ["an empty file", "", "No phone numbers found"],
    ["a header alone", "number,reason\n", "No phone numbers found"],
    ["a workbook", "PK\x03\x04\x14\x00", "Save it as CSV"],
    ["a PDF", "%PDF-1.7\n3125550111", "PDF"],
    ["JSON", '{ "numbers": ["+13125550111"] }', "JSON"],
    ["a vCard", "BEGIN:VCARD\nTEL:+13125550111\nEND:VCARD", "vCard"],
    ["a web page", "<!doctype html><p>+13125550111", "web page"],
    ["UTF-16 read as UTF-8", [..."+13125550111"].join("\0"), "CSV UTF-8"],
    ["a file above 5 MB", "1".repeat(5 * 1024 * 1024 + 1), "5 MB"],
    ["multi-byte text above 5 MB", "é".repeat(3 * 1024 * 1024), "5 MB"],
    ["far more rows than fit", buildNumberList(300_000), "5,000 entries"],
    ["far more cells than fit", buildNumberList(300_000, ","), "5,000 entries"],
    ["only rounded numbers", "number\n3.12556E+09\n3.12557E+09", "spreadsheet rounded"],
  ])("names the cause for %s", (_, text, expectedMessage) => {
    const result = parseSpamListFile(text, "US");

    expect(result.errorMessage).toContain(expectedMessage);
    expect(result.entries).toEqual([]);
  });
});

it("returns every entry of a list just above the limit, for the preview to count", () => {
  expect(parseSpamListFile(buildNumberList(5_001), "US").entries).toHaveLength(5_001);
});

it("gives entries or a message for arbitrary text", () => {
  const unit = fc.constantFrom(...'019+*#,;:\t\n" a', "3125550111", "+13125550122");
  const text = fc.oneof(fc.string({ unit: "binary" }), fc.string({ unit, maxLength: 60 }));

  fc.assert(
    fc.property(text, (value) => {
      const { entries, errorMessage } = parseSpamListFile(value, "US");
      expect(errorMessage === null).toBe(entries.length > 0);
    }),
    { numRuns: 1_000 },
  );
});

describe("parseSpamListFileInChunks", () => {
  const text = buildNumberList(1_000);

  it("gives the same result as parsing at once", async () => {
    const result = await parseSpamListFileInChunks(text, "US", async () => {});

    expect(result).toEqual(parseSpamListFile(text, "US"));
  });

  it("reports rising progress", async () => {
    const fractions = [];

    await parseSpamListFileInChunks(text, "US", async (fraction) => void fractions.push(fraction));

    expect(fractions).toEqual([0, 0.25, 0.5, 0.75]);
  });
});
