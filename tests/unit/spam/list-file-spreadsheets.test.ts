import { describe, expect, it } from "vitest";

import { parseSpamListFile } from "@/lib/spam/list-file";

const listPatterns = (text, region = "US") =>
  parseSpamListFile(text, region).entries.map((entry) => entry.normalized);
const EXPECTED_PATTERNS = ["+13125550111", "+14155550122"];

describe("layouts", () => {
  it.each([
    ["no header", "3125550111\n4155550122"],
    ["semicolons", "name;number\nLoans, cars;3125550111\nPrizes;4155550122"],
    ["tabs", "1\t3125550111\n1\t4155550122"],
    ["pipes", "Loans | 3125550111\nPrizes | 4155550122"],
    ["a sep= line", "sep=~\nLoans~3125550111\nPrizes~4155550122"],
    ["a byte order mark and CRLF", "\uFEFF3125550111\r\n4155550122\r\n"],
    ["CR line ends", "3125550111\r4155550122"],
    ["a title", "2026 list,\nSaved,2026-12-01\nname,number\nA,3125550111\nB,4155550122"],
    ["a title that ends like a count", "Spam calls\n3125550111\n4155550122"],
    ["a comment that mentions a date", "# Updated today\n3125550111\n4155550122"],
    ["empty rows", ",\n\nA,3125550111\n,\n\nB,4155550122\n,\n,\n"],
    ["quoted text formulas", '"=""3125550111""",A\n="4155550122",B'],
    ["leading apostrophes", "'+13125550111\n'+14155550122"],
    ["decimal formatting", "3125550111.0\n4155550122.00"],
    ["thousands separators", '"3,125,550,111",A\n"4,155,550,122",B'],
    ["words after a space", "312 555 0111 Loans\n(415) 555-0122 - Prizes"],
    ["a bulleted list in a code fence", "```\n- 312-555-0111\n- 415-555-0122\n```"],
    ["a stray quote", '3125550111,"Loans\n4155550122,Prizes'],
    ["ids and timestamps", "1001,1760000000,3125550111,17\n1002,1760000900,4155550122,250"],
    ["ids as long as numbers", "2122000001,3125550111\n2122000002,4155550122"],
    ["titled ids", "order_id,line\n2125550987,3125550111\n6465550123,4155550122"],
    ["dates", "2026-12-01,3125550111\n12/02/2026,4155550122"],
    ["dates with times", "2026-12-01 10:22:01,3125550111\n2026-12-02 11:02:44,4155550122"],
    ["serial dates", "46023.43125,3125550111\n46024.55212,4155550122"],
    ["zero-padded ids", "0000000001,3125550111\n0000000002,4155550122"],
    ["IP addresses", "202.55.50.143,3125550111\n205.155.5.142,4155550122"],
    ["the header Calls", "Calls\n3125550111\n4155550122"],
    ["the header CID", "Date,CID\n2026-12-01,3125550111\n2026-12-02,4155550122"],
    ["spaces between the numbers", "3125550111 4155550122"],
    ["columns aligned with spaces", "3125550111    12  Loans\n4155550122   7  Prizes"],
    ["a numbered list", "1. 312-555-0111\n2) (415) 555-0122"],
    ["asterisks as bullets", "* 312-555-0111\n* 415-555-0122"],
    ["// comments", "3125550111 // Loans\n4155550122 // Prizes"],
    ["no-break spaces in a legacy encoding", "312\uFFFD555\uFFFD0111\n4155550122"],
    ["ids that start with #", "#1,3125550111\n#2,4155550122"],
  ])("reads a list with %s", (_, text) => {
    const result = parseSpamListFile(text, "US");

    expect(result.entries.map((entry) => entry.normalized)).toEqual(EXPECTED_PATTERNS);
    expect(result.skipped).toEqual([]);
  });

  it.each([
    ["ids and counts", "1001,250\n1002,31415", "DE"],
    ["dates", "09/11/2026,A\n10.11.2026,B", "DE"],
    ["dates without separators", "20260104;A\n20260105;B", "DE"],
    ["timestamps", "A,1760000000000\nB,1760000900000", "DE"],
    ["titled timestamps", "name,timestamp\nA,1760000000\nB,1760000900", "DE"],
    ["amounts", "A;12345,67\nB;30123.45", "DE"],
    ["street addresses", "1234 Main Street\n56789 Long Road", "US"],
  ])("imports nothing from a table of %s", (_, text, region) => {
    expect(listPatterns(text, region)).toEqual([]);
  });

  it.each([
    ["customer numbers", "4023411;3012345678\n89123411;15123456789"],
    ["amounts with thousands separators", "1.234.567;3012345678\n2.345.678;15123456789"],
    ["dates with times", "04.01.26 10:22;3012345678\n05.01.26 11:40;15123456789"],
    ["titled ids", "Kunde;Rufnummer\n3087654321;3012345678\n8912345678;15123456789"],
  ])("prefers German numbers without their 0 to %s", (_, text) => {
    expect(listPatterns(text, "DE")).toEqual(["+493012345678", "+4915123456789"]);
  });

  it("takes the callers from a call log, and not the number that they called", () => {
    const text = "+12125550100,3125550111\n+12125550100,4155550122";

    expect(listPatterns(text)).toEqual(EXPECTED_PATTERNS);
  });

  it("takes every column of a wrapped list, also one with a mistyped number", () => {
    const text = "3125550111,4155550122\n6465550133,41555O";

    expect(listPatterns(text)).toEqual([...EXPECTED_PATTERNS, "+16465550133"]);
  });

  it("takes a landline number that is shorter than a mobile one from a single line", () => {
    expect(listPatterns("27123456, 628123456", "LU")).toEqual(["+35227123456", "+352628123456"]);
  });

  it("keeps a short code in the number column", () => {
    expect(listPatterns("1925\n3125550111")).toEqual(["1925", "+13125550111"]);
  });
});

describe("numbers that a spreadsheet changed", () => {
  it.each([
    ["GB", "2079460222", "+442079460222"],
    ["IT", "212345678", "+390212345678"],
    ["GB", "13125550111", "+13125550111"],
    ["DE", "4915123456789", "+4915123456789"],
    ["US", "4520123456", "+14520123456"],
    ["IN", "9118001234", "+919118001234"],
  ])("restores the lost + or 0 in %s: %s", (region, text, expected) => {
    expect(listPatterns(text, region)).toEqual([expected]);
  });

  it.each(["3.12556E+09", "3,12556E+09"])("skips %s, whose digits are lost", (cell) => {
    const { skipped } = parseSpamListFile(`A;${cell}\nB;4155550122`, "US");

    expect(skipped).toMatchObject([{ lineNumber: 1, reason: expect.stringContaining("rounded") }]);
  });
});

describe("reporting", () => {
  it.each([
    ["a mistyped first row", "312555O111\n4155550122", 1],
    ["a row without a number", "A,3125550111\nB,\nC,4155550122", 2],
    ["a total", "A,3125550111\nB,4155550122\nTotal,7281100233", 3],
    ["a count above the header", "Entries,250\nname,number\nA,3125550111", 1],
    ["a short code above the header", "Bank,1925\nname,number\nA,3125550111", 1],
    ["a count below the list", "A,3125550111\nB,4155550122\nRows,120", 3],
    ["a second column of bare numbers", "Phone 1,Phone 2\n3125550111,4155550122", 2],
    ["a timestamp among numbers", "3125550111\n1760000000000", 2],
    ["a row after a two-line note", '3125550111,"Loans\nand cars"\nnone,B', 3],
    ["a second column of numbers", "from,to\n+13125550111,+14155550122", 2],
    ["letters that stand for digits", "3125550111\n415 555 xxxx", 2],
  ])("lists %s as skipped", (_, text, lineNumber) => {
    expect(parseSpamListFile(text, "US").skipped).toMatchObject([{ lineNumber }]);
  });
});

describe("notes", () => {
  const readNote = (text) => parseSpamListFile(text, "US").entries[0].note;

  it.each(["=SUM(A1)", "007", "2026-12-01", "Рипе 👩‍🔧"])("keeps %s as text", (note) => {
    expect(readNote(`number,note\n3125550111,${note}`)).toBe(note);
  });

  it("leaves dates and counts out when there is no header", () => {
    expect(readNote("3125550111,2026-12-01T10:00:00Z,Loans,4")).toBe("Loans");
  });

  it("shortens a note to 200 characters", () => {
    expect(readNote(`3125550111,${"a".repeat(500)}`)).toBe(`${"a".repeat(199)}…`);
  });
});
