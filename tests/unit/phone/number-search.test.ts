import { describe, expect, it } from "vitest";

import { listPrefixSpellings } from "@/lib/phone/number-search";

describe("listPrefixSpellings", () => {
  it("spells a domestic prefix in international and national forms", () => {
    expect(listPrefixSpellings("(415) 55", "US")).toEqual([
      "+141555",
      "011141555",
      "141555",
      "41555",
    ]);
  });

  it("gives a foreign prefix no national form", () => {
    expect(listPrefixSpellings("+44 20", "NL")).toEqual(["+4420", "004420"]);
  });

  it("lists nothing for a name", () => {
    expect(listPrefixSpellings("Client 1", "NL")).toEqual([]);
  });
});
