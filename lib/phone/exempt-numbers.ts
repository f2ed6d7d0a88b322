import { removeSeparators } from "@/lib/phone/characters";
import { splitDialString } from "@/lib/phone/dial-string";

/** True for exactly 112 and 911, also behind a hide prefix. The platform reports local numbers. */
export function isEmergencyNumber(input: string): boolean {
  return /^(?:\*67|141)?(?:112|911)$/.test(removeSeparators(splitDialString(input).number));
}

/** True for MMI and USSD codes such as "*#06#". "#31#" before a number is a call, not a code. */
export function isMmiCode(input: string): boolean {
  const { gsmPrefix, number } = splitDialString(input);
  return /[*#]/.test(number === "" ? gsmPrefix : number);
}
