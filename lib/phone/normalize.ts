import { isNumeric, removeSeparators } from "@/lib/phone/characters";
import { splitDialString } from "@/lib/phone/dial-string";
import { parseNumber } from "@/lib/phone/libphonenumber";
import type { RegionCode } from "@/lib/phone/region";

const SHORT_CODE = /^\d{1,6}$/;

export function isNormalizedShortCode(normalized: string): boolean {
  return SHORT_CODE.test(normalized);
}

/** Normalizes `digits`, which may start with "+". Its own result normalizes to itself. */
function normalizeDigits(digits: string, homeRegion: RegionCode): string {
  const parsed = parseNumber(digits, homeRegion);
  if (parsed && (parsed.number === digits || parsed.isValid())) return parsed.number;
  if (isNormalizedShortCode(digits)) return digits;

  if (digits.startsWith("+")) {
    const hasLostTrunkPrefix = parsed && parsed.number.length < digits.length;
    return hasLostTrunkPrefix ? normalizeDigits(parsed.number, homeRegion) : digits;
  }

  // Some carriers deliver a foreign number without its "+".
  const international = parseNumber(`+${digits.replace(/^00/, "")}`);
  if (international?.isValid()) return international.number;

  // Spoofed callers are often invalid numbers, and must still match a range.
  return parsed ? normalizeDigits(parsed.number, homeRegion) : digits;
}

/**
 * Returns the form used for matching: E.164, or the bare digits of a short code.
 * MMI codes and text caller IDs come back unchanged. Never dial the result; dial `input`.
 */
export function normalizePhoneNumber(input: string, homeRegion: RegionCode): string {
  const { number } = splitDialString(input);
  if (/[*#]/.test(number)) return input;

  const digits = removeSeparators(number).replaceAll("/", "");
  if (isNumeric(digits)) return normalizeDigits(digits, homeRegion);

  const numberWithExtension = parseNumber(number, homeRegion);
  return numberWithExtension ? normalizeDigits(numberWithExtension.number, homeRegion) : input;
}
