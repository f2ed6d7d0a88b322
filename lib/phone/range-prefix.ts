import { getDialingPlan, parsePartialNumber, type DialingPlan } from "@/lib/phone/libphonenumber";
import { getCallingCode, type RegionCode } from "@/lib/phone/region";

/** Their national format reorders digits, which only the library's partial parser can undo. */
const REGIONS_WITH_REWRITTEN_PREFIXES: readonly RegionCode[] = ["AR", "BY"];
const FILLER_DIGITS = [..."0123456789"];

/** The plan only describes whole numbers, so this pads `digits` to each possible length. */
function canStartNationalNumber(digits: string, plan: DialingPlan): boolean {
  return FILLER_DIGITS.some((filler) =>
    plan.nationalNumberLengths.some((length) =>
      plan.nationalNumberPattern.test(digits.padEnd(length, filler)),
    ),
  );
}

function removeTrunkPrefix(digits: string, plan: DialingPlan): string {
  if (!digits.startsWith(plan.trunkPrefix)) return digits;
  const remainder = digits.slice(plan.trunkPrefix.length);
  // In Russia, 8 is both the trunk prefix and the first digit of 800 and 812.
  const isPartOfNumber =
    !canStartNationalNumber(remainder, plan) && canStartNationalNumber(digits, plan);
  return isPartOfNumber ? digits : remainder;
}

/**
 * Converts the digits before a range's "*" to the start of an E.164 number.
 * Returns null when no number in `homeRegion` can start with them.
 */
export function normalizeRangePrefix(digits: string, homeRegion: RegionCode): string | null {
  if (digits.startsWith("+")) return digits;

  const plan = getDialingPlan(homeRegion);
  const internationalPrefix = plan.internationalPrefixPattern.exec(digits) ?? /^00/.exec(digits);
  if (internationalPrefix) return `+${digits.slice(internationalPrefix[0].length)}`;

  if (REGIONS_WITH_REWRITTEN_PREFIXES.includes(homeRegion)) {
    return parsePartialNumber(digits, homeRegion).getNumberValue() ?? null;
  }

  const nationalDigits = removeTrunkPrefix(digits, plan);
  if (nationalDigits.startsWith("0") && !canStartNationalNumber(nationalDigits, plan)) return null;
  return `+${getCallingCode(homeRegion)}${nationalDigits}`;
}
