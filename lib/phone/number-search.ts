import { foldToAscii, isNumeric, removeSeparators } from "@/lib/phone/characters";
import { getDialingPlan } from "@/lib/phone/libphonenumber";
import { normalizeRangePrefix } from "@/lib/phone/range-prefix";
import { getCallingCode, type RegionCode } from "@/lib/phone/region";

/**
 * The ways in which an address book can spell the number that starts with `query`, without
 * separators. Converting the query once is far cheaper than parsing every saved number.
 * Empty when `query` is not a number.
 */
export function listPrefixSpellings(query: string, homeRegion: RegionCode): string[] {
  const digits = removeSeparators(foldToAscii(query));
  const prefix = isNumeric(digits) ? normalizeRangePrefix(digits, homeRegion) : null;
  if (prefix === null) return [];

  const { internationalPrefix, trunkPrefix } = getDialingPlan(homeRegion);
  const spellings = [prefix, internationalPrefix + prefix.slice(1)];
  const homePrefix = `+${getCallingCode(homeRegion)}`;
  if (!prefix.startsWith(homePrefix) || prefix === homePrefix) return spellings;

  const nationalDigits = prefix.slice(homePrefix.length);
  return [...spellings, trunkPrefix + nationalDigits, nationalDigits];
}
