import fc from "fast-check";
import { expect, it } from "vitest";

import { formatCopiedNumber } from "@/lib/phone/auto-format";
import { isHiddenCallerId } from "@/lib/phone/caller-id";
import { isEmergencyNumber, isMmiCode } from "@/lib/phone/exempt-numbers";
import { formatDialString, formatPattern } from "@/lib/phone/format";
import { addHidePrefix, HIDE_PREFIXES } from "@/lib/phone/hide-prefix";
import { normalizePhoneNumber } from "@/lib/phone/normalize";
import { listCandidatePatterns, matchesPattern, parsePattern } from "@/lib/phone/pattern";
import { getNumberRegion, isInternationalNumber, isNumberFromRegion } from "@/lib/phone/region";
import { listRegions } from "@/lib/phone/region-names";

const PROPERTY_OPTIONS = { numRuns: 3_000 };
const regionArbitrary = fc.constantFrom(...listRegions().map((item) => item.region));
const patternArbitrary = fc.stringMatching(/^(\+|0|00|\+310|\+549|)\d{3,14}\*?$/);

it("keeps a stored pattern when it is parsed again", () => {
  fc.assert(
    fc.property(
      patternArbitrary,
      regionArbitrary,
      regionArbitrary,
      (input, homeRegion, otherRegion) => {
        const stored = parsePattern(input, homeRegion);
        fc.pre(stored.isValid);
        const importRegion = stored.normalized.startsWith("+") ? otherRegion : homeRegion;

        expect(parsePattern(stored.normalized, importRegion)).toEqual(stored);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it("finds the same patterns by lookup as by a scan", () => {
  const patterns = fc.uniqueArray(fc.stringMatching(/^\+?[12]{3,5}\*?$/), { minLength: 10 });

  fc.assert(
    fc.property(patterns, fc.stringMatching(/^\+?[12]{3,7}$/), (list, number) => {
      const found = listCandidatePatterns(number).filter((pattern) => list.includes(pattern));

      expect(found.sort()).toEqual(list.filter((item) => matchesPattern(item, number)).sort());
    }),
    PROPERTY_OPTIONS,
  );
});

it.each([
  ["#31#", "NL"],
  ["*67", "US"],
  ["141", "GB"],
])("adds no prefix on top of %s in %s", (prefix, homeRegion) => {
  const number = fc.stringMatching(/^(\+44|\+1|\+31|0)[2-9]\d{8,9}(,\d#)?$/);

  fc.assert(
    fc.property(number, fc.constantFrom(...HIDE_PREFIXES), (dialString, secondPrefix) => {
      const hidden = addHidePrefix(dialString, prefix, homeRegion);

      expect(hidden.startsWith(prefix)).toBe(true);
      expect(addHidePrefix(hidden, secondPrefix, homeRegion)).toBe(hidden);
    }),
    PROPERTY_OPTIONS,
  );
});

const TEXT_FUNCTIONS = [
  formatCopiedNumber,
  formatDialString,
  formatPattern,
  getNumberRegion,
  isEmergencyNumber,
  isHiddenCallerId,
  isInternationalNumber,
  isMmiCode,
  isNumberFromRegion,
  normalizePhoneNumber,
  listCandidatePatterns,
  parsePattern,
  (text, homeRegion) => addHidePrefix(text, "141", homeRegion),
];

it("accepts arbitrary text without throwing", () => {
  const unit = fc.constantFrom(..."0149+*#,; (x", "141", "tel:", ";phone-context=", ";ext=");
  const text = fc.oneof(fc.string({ unit: "binary" }), fc.string({ unit, maxLength: 25 }));
  const longTexts = ["1", "1 ", "+", "\u0301"].map((part) => [part.repeat(500_000), "NL"]);

  fc.assert(
    fc.property(text, regionArbitrary, (value, homeRegion) => {
      for (const read of TEXT_FUNCTIONS) expect(() => read(value, homeRegion)).not.toThrow();
    }),
    { ...PROPERTY_OPTIONS, examples: longTexts },
  );
});
