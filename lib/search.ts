import { foldToAscii, isNumeric, removeSeparators } from "@/lib/phone/characters";
import { normalizePhoneNumber } from "@/lib/phone/normalize";
import { listCandidatePatterns } from "@/lib/phone/pattern";
import { normalizeRangePrefix } from "@/lib/phone/range-prefix";
import type { RegionCode } from "@/lib/phone/region";
import { foldText, listSearchWords } from "@/lib/text";

export interface SearchFields {
  text: string;
  /** A normalized number or range; empty when the item has none. */
  number: string;
}

export type SearchIndex<Item> = (SearchFields & { item: Item })[];

export function buildSearchIndex<Item>(
  items: readonly Item[],
  getFields: (item: Item) => SearchFields,
): SearchIndex<Item> {
  return items.map((item) => {
    const { text, number } = getFields(item);
    return { item, text: foldText(text), number };
  });
}

/** Parses `query` once, so that matching an item takes only string comparisons. */
function createNumberMatcher(query: string, homeRegion: RegionCode): (number: string) => boolean {
  const digits = removeSeparators(foldToAscii(query)).replace(/\*$/, "");
  if (!isNumeric(digits)) return () => false;

  const wholeNumber = normalizePhoneNumber(digits, homeRegion);
  const prefix = normalizeRangePrefix(digits, homeRegion) ?? digits;
  const coveringPatterns = new Set(listCandidatePatterns(wholeNumber));
  return (number) =>
    number.includes(digits) || number.startsWith(prefix) || coveringPatterns.has(number);
}

/**
 * Finds the first `maxCount` items that have all the words of `query`, or part of a national or
 * international number.
 */
export function searchItems<Item>(
  index: SearchIndex<Item>,
  query: string,
  homeRegion: RegionCode,
  maxCount = Infinity,
): Item[] {
  const words = listSearchWords(query);
  const matchesNumber = createNumberMatcher(query, homeRegion);
  const matches: Item[] = [];
  for (const { item, text, number } of index) {
    if (matches.length >= maxCount) break;
    if (matchesNumber(number) || words.every((word) => text.includes(word))) matches.push(item);
  }
  return matches;
}
