import { extractDigits, isNumeric, removeSeparators } from "@/lib/phone/characters";
import { splitDialString } from "@/lib/phone/dial-string";
import { isEmergencyNumber } from "@/lib/phone/exempt-numbers";
import { getDialingPlan, parseNumber } from "@/lib/phone/libphonenumber";
import { normalizePhoneNumber } from "@/lib/phone/normalize";
import {
  getCallingCode,
  hasCallingCode,
  isInternationalNumber,
  type RegionCode,
} from "@/lib/phone/region";

export const HIDE_PREFIXES = ["#31#", "*67", "141"] as const;
export type HidePrefix = (typeof HIDE_PREFIXES)[number];

export interface DialRewrite {
  from: string;
  to: string;
}

const REGIONS_THAT_RESERVE_141: readonly RegionCode[] = ["GB", "GG", "IE", "IM", "JE"];

/** False when ambiguous, because a number misread as hidden is dialed with the caller ID. */
function startsWith141Prefix(digits: string, homeRegion: RegionCode): boolean {
  const remainder = digits.slice(3);
  if (!digits.startsWith("141") || !isNumeric(remainder)) return false;
  if (REGIONS_THAT_RESERVE_141.includes(homeRegion)) return /^[0+]/.test(remainder);
  if (parseNumber(normalizePhoneNumber(digits, homeRegion))?.isValid()) return false;
  return parseNumber(remainder, homeRegion)?.isValid() ?? false;
}

/**
 * Separates a caller ID prefix that the user typed from the number and its post-dial digits.
 * "*31#" shows the number; the other prefixes hide it.
 */
export function splitCallerIdPrefix(
  dialString: string,
  homeRegion: RegionCode,
): { prefix: string | null; number: string } {
  const { gsmPrefix, number, postDial } = splitDialString(dialString);
  if (gsmPrefix) return { prefix: gsmPrefix, number: number + postDial };

  const digits = removeSeparators(number);
  // "*67*…#" and "*67#" are call forwarding codes, so only a number may follow.
  if (/^\*67\+?\d+$/.test(digits) || startsWith141Prefix(digits, homeRegion)) {
    return { prefix: digits.slice(0, 3), number: digits.slice(3) + postDial };
  }
  return { prefix: null, number: dialString };
}

/**
 * Returns replacements for the start of a delivered number that hide it; the first match wins.
 * Native code applies them when JavaScript is not running.
 */
export function getHiddenDialRewrites(prefix: HidePrefix, homeRegion: RegionCode): DialRewrite[] {
  const prependPrefix = { from: "", to: prefix };
  if (prefix === "#31#") return [prependPrefix];

  const { trunkPrefix, internationalPrefix } = getDialingPlan(homeRegion);
  return [
    { from: `+${getCallingCode(homeRegion)}`, to: prefix + trunkPrefix },
    { from: "+", to: prefix + internationalPrefix },
    prependPrefix,
  ];
}

/** Networks that use "*67" or "141" do not accept a "+" after it. */
function prefixDialedDigits(digits: string, prefix: HidePrefix, homeRegion: RegionCode): string {
  const parsed = parseNumber(digits, homeRegion);
  const isDomestic =
    parsed?.isValid() &&
    hasCallingCode(parsed.number, homeRegion) &&
    !isInternationalNumber(parsed.number, homeRegion);
  if (parsed && isDomestic) return prefix + extractDigits(parsed.formatNational());

  const number = parsed && digits.startsWith("+") ? parsed.number : digits;
  const rewrite = getHiddenDialRewrites(prefix, homeRegion).find(({ from }) =>
    number.startsWith(from),
  );
  return rewrite ? rewrite.to + number.slice(rewrite.from.length) : prefix + number;
}

/** Returns the string to dial. An emergency number, or one that has a prefix, is unchanged. */
export function addHidePrefix(
  dialString: string,
  prefix: HidePrefix,
  homeRegion: RegionCode,
): string {
  const hasPrefix = splitCallerIdPrefix(dialString, homeRegion).prefix !== null;
  if (hasPrefix || isEmergencyNumber(dialString)) return dialString;
  if (prefix === "#31#") return prefix + dialString;

  const { number, postDial } = splitDialString(dialString);
  return prefixDialedDigits(removeSeparators(number), prefix, homeRegion) + postDial;
}
