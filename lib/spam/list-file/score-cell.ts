import { parseNumber } from "@/lib/phone/library";
import { isNormalizedShortCode } from "@/lib/phone/normalize";
import type { RegionCode } from "@/lib/phone/region";
import { splitCellText } from "@/lib/spam/list-file/cell-text";
import { SKIP_REASONS } from "@/lib/spam/list-file/messages";
import { BARE_INTEGER, readCell } from "@/lib/spam/list-file/read-cell";

/** How strongly a cell suggests that it holds a phone number. */
export const CELL_SCORES = {
  none: 0,
  /** Valid in the home region, but shaped like a timestamp or a date. */
  ambiguous: 1,
  /** Digits alone, of a possible length. */
  possible: 2,
  /** Digits alone that form an assigned number. */
  valid: 4,
  /** Has a "+", a leading 0, separators or a wildcard, which ids and counts lack. */
  formatted: 6,
};

export type CellScorer = (cell: string) => number;

const UNIX_SECONDS = /^1[2-9]\d{8}$/;
const UNIX_MILLISECONDS = /^1[2-9]\d{11}$/;
const COMPACT_DATE = /^(?:19|20)\d\d(?:0[1-9]|1[0-2])(?:0[1-9]|[12]\d|3[01])(?:\d{4}|\d{6})?$/;
/** Keeps a cell that still holds other columns below the same cell split properly. */
const UNMARKED_COMMENT_FACTOR = 0.9;

function scoreNumber(number: string, normalized: string): number {
  const parsed = parseNumber(normalized);
  if (!parsed?.isPossible() || UNIX_MILLISECONDS.test(number)) return CELL_SCORES.none;
  if (!BARE_INTEGER.test(number)) return CELL_SCORES.formatted;

  const isValid = parsed.isValid();
  if (UNIX_SECONDS.test(number) || COMPACT_DATE.test(number)) {
    return isValid ? CELL_SCORES.ambiguous : CELL_SCORES.none;
  }
  return isValid ? CELL_SCORES.valid : CELL_SCORES.possible;
}

function scoreCell(cell: string, homeRegion: RegionCode): number {
  const reading = readCell(cell, homeRegion);
  if (!reading.isValid) {
    return reading.reason === SKIP_REASONS.scientific ? CELL_SCORES.possible : CELL_SCORES.none;
  }
  const { number, isCommentUnmarked } = splitCellText(cell);
  if (isNormalizedShortCode(number)) return CELL_SCORES.none;

  const score = reading.isRange ? CELL_SCORES.formatted : scoreNumber(number, reading.normalized);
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
