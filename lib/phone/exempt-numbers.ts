import { removeSeparators } from "@/lib/phone/characters";
import { splitDialString } from "@/lib/phone/dial-string";
import { isNormalizedShortCode, normalizePhoneNumber } from "@/lib/phone/normalize";
import type { RegionCode } from "@/lib/phone/region";

/** True for exactly 112 and 911, also behind a hide prefix. The platform reports local numbers. */
export function isEmergencyNumber(input: string): boolean {
  return /^(?:\*67|141)?(?:112|911)$/.test(removeSeparators(splitDialString(input).number));
}

/** True for up to six digits that are not a complete number in `homeRegion`. */
export function isShortCode(input: string, homeRegion: RegionCode): boolean {
  return isNormalizedShortCode(normalizePhoneNumber(input, homeRegion));
}

/** True for MMI and USSD codes such as "*#06#". "#31#" before a number is a call, not a code. */
export function isMmiCode(input: string): boolean {
  const { gsmPrefix, number } = splitDialString(input);
  return /[*#]/.test(number === "" ? gsmPrefix : number);
}
