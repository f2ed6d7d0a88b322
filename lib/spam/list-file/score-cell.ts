import type { PhoneNumber } from "libphonenumber-js/core";

import { getDialingPlan, parseNumber } from "@/lib/phone/libphonenumber";
import { isNormalizedShortCode } from "@/lib/phone/normalize";
import { hasCallingCode, type RegionCode } from "@/lib/phone/region";
import { splitCellText } from "@/lib/spam/list-file/cell-text";
import { SKIP_REASONS } from "@/lib/spam/list-file/messages";
import { BARE_INTEGER, readCell } from "@/lib/spam/list-file/read-cell";

/** How strongly a cell suggests that it holds a phone number. */
export const CELL_SCORES = {
  none: 0,
  /** Could be a phone number, but is more often an id, an amount, a date or a timestamp. */
  ambiguous: 1,
  /** Fits the numbering plan, but is not assigned. */
  possible: 12,
  /** An assigned number, as digits alone. */
  valid: 14,
  /** A range, a number with "+", or an assigned number with a leading 0 or separators. */
  formatted: 16,
};

export type CellScorer = (cell: string) => number;

const UNIX_SECONDS = /^1[2-9]\d{8}$/;
const UNIX_MILLISECONDS = /^1[2-9]\d{11}$/;
const COMPACT_DATE = /^(?:19|20)\d\d(?:0[1-9]|1[0-2])(?:0[1-9]|[12]\d|3[01])(?:\d\d){0,3}$/;
/** Decimals, thousands and IP addresses. A number written with dots usually starts with 0. */
const DOTTED_VALUE = /^[1-9]\d*\.(?:\d+|\d+\.\d+\.\d+)$/;
const TRUNK_PREFIX_OR_GROUPING = /^0|[ (]/;
/** Some plans assign nearly every shorter sequence of digits, so that any id is valid. */
const MIN_DISTINCTIVE_LENGTH = 9;
/** Keeps a cell that still holds other columns below the same cell split properly. */
const UNMARKED_COMMENT_FACTOR = 0.9;

function hasDistinctiveForm(text: string, parsed: PhoneNumber, homeRegion: RegionCode): boolean {
  const { nationalNumberPattern, minMobileLength } = getDialingPlan(homeRegion);
  const { number, nationalNumber } = parsed;
  // Landline numbers are often a digit shorter than mobile ones.
  const isShort = nationalNumber.length < Math.min(minMobileLength - 1, MIN_DISTINCTIVE_LENGTH);
  const fitsPlan =
    !hasCallingCode(number, homeRegion) || nationalNumberPattern.test(nationalNumber);
  return fitsPlan && (!isShort || TRUNK_PREFIX_OR_GROUPING.test(text)) && !DOTTED_VALUE.test(text);
}

function scoreNumber(text: string, normalized: string, homeRegion: RegionCode): number {
  const parsed = parseNumber(normalized);
  if (!parsed?.isPossible() || UNIX_MILLISECONDS.test(text)) return CELL_SCORES.none;
  if (text.startsWith("+")) return CELL_SCORES.formatted;

  const isValid = parsed.isValid();
  const isDistinctive = hasDistinctiveForm(text, parsed, homeRegion);
  if (UNIX_SECONDS.test(text) || COMPACT_DATE.test(text)) {
    return isValid && isDistinctive ? CELL_SCORES.ambiguous : CELL_SCORES.none;
  }
  if (!isDistinctive) return CELL_SCORES.ambiguous;
  if (!isValid) return CELL_SCORES.possible;
  return BARE_INTEGER.test(text) ? CELL_SCORES.valid : CELL_SCORES.formatted;
}

function scoreCell(cell: string, homeRegion: RegionCode): number {
  const reading = readCell(cell, homeRegion);
  if (!reading.isValid) {
    return reading.reason === SKIP_REASONS.scientific ? CELL_SCORES.possible : CELL_SCORES.none;
  }
  const { number, isCommentUnmarked } = splitCellText(cell);
  if (isNormalizedShortCode(number)) return CELL_SCORES.none;

  const score = reading.isRange
    ? CELL_SCORES.formatted
    : scoreNumber(number, reading.normalized, homeRegion);
  return isCommentUnmarked ? score * UNMARKED_COMMENT_FACTOR : score;
}

/** Delimiter and column detection score the same cells, so the scorer remembers them. */
export function createCellScorer(homeRegion: RegionCode): CellScorer {
  const scores = new Map<string, number>();
  return (cell) => {
    const score = scores.get(cell) ?? scoreCell(cell, homeRegion);
    scores.set(cell, score);
    return score;
  };
}

export function sumScores(cells: string[], getScore: CellScorer): number {
  return cells.reduce((total, cell) => total + getScore(cell), 0);
}
