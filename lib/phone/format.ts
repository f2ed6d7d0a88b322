import { splitDialString } from "@/lib/phone/dial-string";
import { parseNumber, parsePartialNumber } from "@/lib/phone/libphonenumber";

/** Groups an E.164 number for display, as "+31 6 1234 5678". Other text is unchanged. */
export function formatPhoneNumber(normalized: string): string {
  const parsed = parseNumber(normalized);
  if (parsed?.number !== normalized) return normalized;
  // The library leaves some subscriber numbers as eight digits in a row, which is hard to read.
  return parsed.formatInternational().replace(/ (\d{4})(\d{4})$/, " $1 $2");
}

/** Formats a number like `formatPhoneNumber`, and a range as "+33 162*". */
export function formatPattern(normalized: string): string {
  if (!/^\+\d+\*$/.test(normalized)) return formatPhoneNumber(normalized);

  const callingCode = parsePartialNumber(normalized.slice(0, 4)).getCallingCode();
  if (!callingCode) return normalized;
  const remainder = normalized.slice(1 + callingCode.length);
  return remainder === "*" ? normalized : `+${callingCode} ${remainder}`;
}

/** Formats the number inside a dial string, as "#31#+31 6 1234 5678". */
export function formatDialString(dialString: string): string {
  const { gsmPrefix, number, postDial } = splitDialString(dialString);
  return gsmPrefix + formatPhoneNumber(number) + postDial;
}
