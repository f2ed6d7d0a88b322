import {
  MAX_PATTERN_DIGIT_COUNT,
  MAX_PATTERN_INPUT_LENGTH,
  MIN_RANGE_DIGIT_COUNT,
} from "@/constants/limits";
import { extractDigits, foldToAscii, isNumeric, removeSeparators } from "@/lib/phone/characters";
import { normalizePhoneNumber } from "@/lib/phone/normalize";
import { normalizeRangePrefix } from "@/lib/phone/range-prefix";
import type { RegionCode } from "@/lib/phone/region";
import { formatCount, formatQuotedList } from "@/lib/text";

export type PatternResult =
  { isValid: true; normalized: string; isRange: boolean } | { isValid: false; message: string };

const MAX_NAMED_CHARACTER_COUNT = 5;

function findCharacterError(pattern: string): string | null {
  const unsupported = [...new Set(pattern.replace(/[\d+*]/g, ""))];
  if (unsupported.length > 0) {
    return `Use only digits, + and *. Remove ${formatQuotedList(unsupported, MAX_NAMED_CHARACTER_COUNT)}`;
  }
  if (pattern.includes("+", 1)) return "+ can only be at the start";
  if (pattern.slice(0, -1).includes("*")) return "Use one *, at the end";
  return null;
}

function findLengthError(digits: string, isRange: boolean): string | null {
  const digitCount = extractDigits(digits).length;
  if (digitCount > MAX_PATTERN_DIGIT_COUNT) return `At most ${MAX_PATTERN_DIGIT_COUNT} digits`;
  if (digitCount >= MIN_RANGE_DIGIT_COUNT) return null;
  return `At least ${MIN_RANGE_DIGIT_COUNT} digits${isRange ? " before *" : ""}`;
}

function rejectPattern(message: string): PatternResult {
  return { isValid: false, message };
}

/** Validates a number or a range as the user typed it. A range keeps its "*" in `normalized`. */
export function parsePattern(input: string, homeRegion: RegionCode): PatternResult {
  if (input.length > MAX_PATTERN_INPUT_LENGTH) {
    return rejectPattern(`At most ${formatCount(MAX_PATTERN_INPUT_LENGTH, "character")}`);
  }
  const pattern = removeSeparators(foldToAscii(input));
  if (pattern === "") return rejectPattern("Enter a number");

  const isRange = pattern.endsWith("*");
  const digits = isRange ? pattern.slice(0, -1) : pattern;
  const inputError = findCharacterError(pattern) ?? findLengthError(digits, isRange);
  if (inputError) return rejectPattern(inputError);

  const normalized = isRange
    ? normalizeRangePrefix(digits, homeRegion)
    : normalizePhoneNumber(digits, homeRegion);
  if (normalized === null) {
    return rejectPattern("No number in your home country starts like this. Add its country code");
  }
  const normalizedError = findLengthError(normalized, isRange);
  if (normalizedError) return rejectPattern(normalizedError);
  return { isValid: true, normalized: isRange ? `${normalized}*` : normalized, isRange };
}

/** Accepts only the output form of `parsePattern`, so that no home region can change its meaning. */
export function parseNormalizedPattern(normalized: string): PatternResult {
  if (!/^(\+\d+\*?|\d+)$/.test(normalized)) {
    return rejectPattern("Start with + and the country code");
  }
  const isRange = normalized.endsWith("*");
  const lengthError = findLengthError(normalized, isRange);
  return lengthError ? rejectPattern(lengthError) : { isValid: true, normalized, isRange };
}

/** True when every number that matches `inner` also matches `outer`. Both are normalized. */
export function coversPattern(outer: string, inner: string): boolean {
  return outer.endsWith("*") ? inner.startsWith(outer.slice(0, -1)) : inner === outer;
}

export function matchesPattern(normalizedPattern: string, normalizedNumber: string): boolean {
  return coversPattern(normalizedPattern, normalizedNumber) && isNumeric(normalizedNumber);
}

/**
 * Lists every normalized pattern that matches the number, most specific first.
 * Looking these up by key costs the same at any list size.
 */
export function listCandidatePatterns(normalizedNumber: string): string[] {
  if (!isNumeric(normalizedNumber)) return [];

  const signLength = normalizedNumber.startsWith("+") ? 1 : 0;
  const maxLength = Math.min(normalizedNumber.length, signLength + MAX_PATTERN_DIGIT_COUNT);
  const candidates = [normalizedNumber];
  for (let length = maxLength; length >= signLength + MIN_RANGE_DIGIT_COUNT; length -= 1) {
    candidates.push(`${normalizedNumber.slice(0, length)}*`);
  }
  return candidates;
}
