import type { PhoneNumber } from "libphonenumber-js/core";

import { isDateText } from "@/lib/phone/date-text";
import { getDialingPlan, parseNumber } from "@/lib/phone/libphonenumber";
import { isNormalizedShortCode } from "@/lib/phone/normalize";
import { parsePattern } from "@/lib/phone/pattern";
import { getCallingCode, type RegionCode } from "@/lib/phone/region";
import { splitCellText } from "@/lib/spam/list-file/cell-text";
import { SKIP_REASONS } from "@/lib/spam/list-file/messages";

export type CellReading =
  | { isValid: true; pattern: string; normalized: string; isRange: boolean; comment: string }
  | { isValid: false; reason: string };

const SCIENTIFIC_NOTATION = /^\+?\d+(?:[.,]\d+)?E[+-]?\d+$/i;
const NEGATIVE_OR_DECIMAL = /^-|^\d+[.,]\d{1,2}$/;
const NUMBER_START = /^[+(\d*#?]/;
const INNER_WILDCARD = /[*#?].*\d/;
/** Digits alone may also be an id, a count or a timestamp. */
export const BARE_INTEGER = /^[1-9]\d*$/;
/** Up to this length, digits that start like a calling code are usually an area code. */
const MAX_AMBIGUOUS_NATIONAL_LENGTH = 10;

function rejectCell(reason: string): CellReading {
  return { isValid: false, reason };
}

function findNonNumberReason(text: string): string | null {
  if (text === "") return SKIP_REASONS.noNumber;
  if (SCIENTIFIC_NOTATION.test(text)) return SKIP_REASONS.scientific;
  if (isDateText(text)) return SKIP_REASONS.date;
  if (!NUMBER_START.test(text) || NEGATIVE_OR_DECIMAL.test(text) || text.includes("\t")) {
    return SKIP_REASONS.notANumber;
  }
  return INNER_WILDCARD.test(text) ? SKIP_REASONS.innerWildcard : null;
}

/** What `digits` may have been, most likely first. */
function listCandidates(digits: string, homeRegion: RegionCode): string[] {
  const { trunkPrefix, nationalNumberPattern } = getDialingPlan(homeRegion);
  const canStartWithZero = trunkPrefix === "0" || nationalNumberPattern.test(`0${digits}`);
  const nationalForms = canStartWithZero ? [digits, `0${digits}`] : [digits];

  if (digits.length <= MAX_AMBIGUOUS_NATIONAL_LENGTH) {
    // A spoofed home number is unassigned, and must not turn into a foreign one that is.
    return nationalNumberPattern.test(digits) ? nationalForms : [...nationalForms, `+${digits}`];
  }
  return digits.startsWith(getCallingCode(homeRegion))
    ? [`+${digits}`, ...nationalForms]
    : [...nationalForms, `+${digits}`];
}

/** A spreadsheet stores a number as an integer, which drops a leading "+" or 0. */
function restoreNumber(digits: string, homeRegion: RegionCode): PhoneNumber | undefined {
  let unassigned: PhoneNumber | undefined;
  for (const candidate of listCandidates(digits, homeRegion)) {
    const parsed = parseNumber(candidate, homeRegion);
    if (parsed?.isValid()) return parsed;
    if (!unassigned && parsed?.isPossible()) unassigned = parsed;
  }
  return unassigned;
}

/** Reads one cell as a number or a range, or says why it is neither. */
export function readCell(cell: string, homeRegion: RegionCode): CellReading {
  const { number, comment, isCommentUnmarked } = splitCellText(cell);
  const reason = findNonNumberReason(number);
  if (reason) return rejectCell(reason);

  if (BARE_INTEGER.test(number) && !isNormalizedShortCode(number)) {
    const normalized = restoreNumber(number, homeRegion)?.number;
    if (!normalized) return rejectCell(SKIP_REASONS.notANumber);
    return { isValid: true, pattern: normalized, normalized, isRange: false, comment };
  }

  // Other blockers write one "#" for each unknown digit.
  const pattern = number.replace(/[#*][#*\s-]*$/, "*").replaceAll("/", " ");
  const result = parsePattern(pattern, homeRegion);
  if (!result.isValid) return rejectCell(result.message);
  if (isCommentUnmarked && !result.isRange && !parseNumber(result.normalized)?.isPossible()) {
    return rejectCell(SKIP_REASONS.notANumber);
  }
  return { ...result, pattern, comment };
}
