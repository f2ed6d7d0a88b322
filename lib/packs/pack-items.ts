import { hasPhoneSpecificIds, parseItems, parseOrNull } from "@/lib/imports/parse-items";
import type { ImportedRule, ImportedSpamEntry, ParsedImport } from "@/lib/imports/types";
import { parsePattern } from "@/lib/phone/pattern";
import type { RegionCode } from "@/lib/phone/region";
import { createRuleSchema } from "@/lib/rules/schema";

import type { Pack } from "./schema";

/** The rules of `pack`, all disabled, and its numbers, each with the pack's title as its note. */
export function parsePackItems(
  pack: Pack,
  homeRegion: RegionCode,
  createdAt: string,
): ParsedImport {
  const ruleSchema = createRuleSchema(homeRegion);
  const sourcePackId = pack.id;

  function parseRule(item: unknown): ImportedRule | null {
    const definition = parseOrNull(ruleSchema, item);
    if (definition === null) return null;
    return {
      definition,
      enabled: false,
      needsReview: hasPhoneSpecificIds(definition),
      sourcePackId,
    };
  }

  function parseSpamEntry(pattern: unknown): ImportedSpamEntry | null {
    if (typeof pattern !== "string") return null;
    const result = parsePattern(pattern, homeRegion);
    if (!result.isValid) return null;
    const { normalized, isRange } = result;
    const state = { note: pack.title, hits: 0, lastHitAt: null, createdAt, sourcePackId };
    return { pattern: normalized, normalized, isRange, ...state };
  }

  const rules = parseItems(pack.rules, parseRule);
  const entries = parseItems(pack.spam, parseSpamEntry);
  return {
    batch: { rules: rules.validItems, spamEntries: entries.validItems },
    invalidLabels: { rules: rules.invalidLabels, spamEntries: entries.invalidLabels },
  };
}
