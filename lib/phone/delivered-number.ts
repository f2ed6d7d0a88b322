import { removeSeparators } from "@/lib/phone/characters";
import { splitDialString } from "@/lib/phone/dial-string";
import { parseNumber } from "@/lib/phone/libphonenumber";
import type { RegionCode } from "@/lib/phone/region";

/** Converts a typed dial string to what Android hands to the redirection service. */
export function toDeliveredNumber(typedNumber: string, region: RegionCode): string {
  const { gsmPrefix, number } = splitDialString(typedNumber);
  const dialString = gsmPrefix + removeSeparators(number);

  const hasCallerIdPrefix = /^(?:[#*]31#|\*67)\+?\d+$/.test(dialString);
  if (hasCallerIdPrefix) return dialString.replace(/\D/g, "");

  const parsed = /^\+?\d+$/.test(dialString) ? parseNumber(dialString, region) : undefined;
  return parsed?.isValid() ? parsed.number : dialString;
}
