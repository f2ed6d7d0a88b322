import { extractDigits, foldToAscii } from "@/lib/phone/characters";
import { isDateText } from "@/lib/phone/date-text";
import { parseNumber } from "@/lib/phone/libphonenumber";
import type { RegionCode } from "@/lib/phone/region";

const DIGITS_AND_SEPARATORS = /^[\d(][\d ()./-]*$/;
const NATIONAL_DIGITS = /^(?!00)\d{6,15}$/;

/** Returns a copied national number in E.164, or null when `text` is anything else. */
export function formatCopiedNumber(text: string, homeRegion: RegionCode): string | null {
  const copied = foldToAscii(text);
  if (!DIGITS_AND_SEPARATORS.test(copied)) return null;

  const digits = extractDigits(copied);
  if (!NATIONAL_DIGITS.test(digits)) return null;
  // The library removes the trunk prefix: a leading 0 is part of the number in Italy, for example.
  const parsed = parseNumber(digits, homeRegion);
  if (!parsed) return null;
  // New Caledonia writes its numbers like dates, as "20.12.34".
  const isNationalFormat = parsed.isValid() && parsed.formatNational() === copied;
  return isDateText(copied) && !isNationalFormat ? null : parsed.number;
}
