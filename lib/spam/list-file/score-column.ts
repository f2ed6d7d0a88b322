import { isNumericCell } from "@/lib/spam/list-file/cell-text";
import { BARE_INTEGER } from "@/lib/spam/list-file/read-cell";
import { CELL_SCORES, sumScores, type CellScorer } from "@/lib/spam/list-file/score-cell";

// The cells determine the score. A title only disambiguates columns of bare digits.
const PHONE_TITLE =
  /phone|tel[eé]f|rufnummer|телефон|caller|pattern|^(?:tel|mobil|(?:from|number|nummer|n[uú]m[eé]ro)$)/i;
const NON_PHONE_TITLE = /\b(?:id|count|zip|amount|date|time|timestamp|account)\b/i;
const PHONE_TITLE_FACTOR = 2;

/** Between sampled rows, ids differ by less than this. */
const MAX_ID_GAP = 1_000;
const SEQUENCE_FACTOR = 0.2;

export function isPhoneTitle(title: string): boolean {
  return PHONE_TITLE.test(title);
}

/** Reads "order_id" and "createdDate" as two words, so that "CID" and "Update" are not matched. */
function isNonPhoneTitle(title: string): boolean {
  return NON_PHONE_TITLE.test(title.replace(/([a-z])([A-Z])/g, "$1 $2").replaceAll("_", " "));
}

function isSequence(cells: string[]): boolean {
  const gaps = cells.slice(1).map((cell, index) => Number(cell) - Number(cells[index]));
  const isCountingUp = gaps.length > 0 && gaps.every((gap) => gap > 0 && gap <= MAX_ID_GAP);
  return isCountingUp && cells.every((cell) => BARE_INTEGER.test(cell));
}

/** How strongly the sampled `cells` of a column suggest that it holds the numbers to block. */
export function scoreColumn(cells: string[], title: string, getScore: CellScorer): number {
  // A call log repeats its owner's number in every row.
  const distinctCells = [...new Set(cells)];
  const score = sumScores(distinctCells, getScore);
  if (isPhoneTitle(title)) {
    const numericCellCount = distinctCells.filter(isNumericCell).length;
    return score * PHONE_TITLE_FACTOR + numericCellCount * CELL_SCORES.ambiguous;
  }

  const isFormatted = cells.some((cell) => getScore(cell) > CELL_SCORES.valid);
  if (isNonPhoneTitle(title) && !isFormatted) return 0;
  // Ids and number blocks are both sequential, so a sequence gets a reduced score, not zero.
  return isSequence(cells) ? score * SEQUENCE_FACTOR : score;
}
