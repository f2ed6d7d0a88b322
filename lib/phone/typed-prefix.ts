import { addHidePrefix } from "@/lib/phone/hide-prefix";
import { parseNumber } from "@/lib/phone/libphonenumber";
import { normalizePhoneNumber } from "@/lib/phone/normalize";
import { getCallingCode, type RegionCode } from "@/lib/phone/region";

/** Some countries dial this many digits without an area code, which no plan describes. */
const MAX_LOCAL_NUMBER_LENGTH = 8;

/**
 * Android may remove the symbols of a typed prefix, so that "#31#0612345678" arrives as
 * "310612345678". It delivers ordinary numbers with a "+", which this never matches.
 */
export function mayHaveLostPrefixSymbols(delivered: string): boolean {
  return /^(31|67)\d+$/.test(delivered);
}

/** Returns undefined when the library drops a calling code to parse `digits`. */
function parseNationalNumber(digits: string, homeRegion: RegionCode) {
  const parsed = parseNumber(digits, homeRegion);
  return parsed?.nationalNumber === digits ? parsed : undefined;
}

/** True when `delivered` can only be a typed prefix and its number, never a number of its own. */
export function hasLostPrefixSymbols(delivered: string, homeRegion: RegionCode): boolean {
  return (
    mayHaveLostPrefixSymbols(delivered) &&
    delivered.length > MAX_LOCAL_NUMBER_LENGTH &&
    !parseNationalNumber(delivered, homeRegion)?.isPossible()
  );
}

/**
 * Redirecting the bare digits would dial another number, and show the one that the user hid.
 * Returns `delivered` unless a valid number follows the prefix.
 */
export function restoreTypedPrefix(delivered: string, homeRegion: RegionCode): string {
  if (!mayHaveLostPrefixSymbols(delivered)) return delivered;
  if (parseNationalNumber(delivered, homeRegion)?.isValid()) return delivered;

  const number = normalizePhoneNumber(delivered.slice(2), homeRegion);
  if (!parseNumber(number)?.isValid()) return delivered;

  if (delivered.startsWith("31")) return `#31#${number}`;
  return getCallingCode(homeRegion) === "1" ? addHidePrefix(number, "*67", homeRegion) : delivered;
}
