import { isDateText } from "@/lib/phone/date-text";
import { splitCellText } from "@/lib/spam/list-file/cell-text";
import { BARE_INTEGER } from "@/lib/spam/list-file/read-cell";
import { isComment, type Row } from "@/lib/spam/list-file/rows";
import { CELL_SCORES, sumScores, type CellScorer } from "@/lib/spam/list-file/score-cell";

export interface Layout {
  /** The rows after the title and the header. */
  dataRows: Row[];
  /** Empty when the list has no header. */
  header: string[];
  /** "all" when every cell is an entry, as in one comma-separated line. */
  numberColumn: number | "all";
  /** Further columns of phone numbers, such as the number that was called. */
  otherNumberColumns: number[];
}

export const MAX_COLUMN_COUNT = 100;
const SAMPLE_ROW_COUNT = 40;
const MAX_SAMPLE_CELL_COUNT = 800;
/** Between sampled rows, ids differ by less than this. */
const MAX_ID_GAP = 1_000;

// The content decides. A header only settles what digits alone cannot.
const PHONE_HEADER = /phone|caller|pattern|^(?:tel|mobile|number$)/i;
const NON_PHONE_HEADER = /(?:id|count|calls|zip|amount)$|date|time|account/i;
const NUMERIC_TEXT = /^[+(*#\d][\d\s+().,*#?/E-]*$/;
/** Three digits in a row that are not a year. */
const DIGIT_RUN = /(?:^|\D)(?!(?:19|20)\d\d(?!\d))\d{3}/;

function isNumericCell(cell: string): boolean {
  const { number } = splitCellText(cell);
  return NUMERIC_TEXT.test(number) && /\d\D*\d\D*\d/.test(number) && !isDateText(number);
}

function hasNumericCell(row: Row): boolean {
  return !isComment(row.text) && row.cells.slice(0, MAX_COLUMN_COUNT).some(isNumericCell);
}

/** Spreads the sample over the list, since a sorted list starts with its odd rows. */
function sampleRows(rows: Row[]): string[][] {
  const candidates = rows.filter((row) => !isComment(row.text));
  const columnCount = Math.min(candidates.at(-1)?.cells.length ?? 1, MAX_COLUMN_COUNT);
  const rowCount = Math.min(SAMPLE_ROW_COUNT, MAX_SAMPLE_CELL_COUNT / columnCount);
  const step = Math.ceil(candidates.length / rowCount);
  return candidates
    .filter((_, index) => index % step === 0)
    .map((row) => row.cells.slice(0, MAX_COLUMN_COUNT));
}

/** Returns the column titles, or none when `row` is the title of the list, such as "Spam calls". */
function readHeader(row: Row | undefined, columnCount: number): string[] {
  if (!row || row.cells.length < columnCount) return [];
  if (columnCount === 1)
    return /^\w+$/.test(row.text) || PHONE_HEADER.test(row.text) ? row.cells : [];
  return row.cells.filter((title) => title !== "").length > 1 ? row.cells : [];
}

function isSequence(cells: string[]): boolean {
  const gaps = cells.slice(1).map((cell, index) => Number(cell) - Number(cells[index]));
  const isCountingUp = gaps.length > 0 && gaps.every((gap) => gap > 0 && gap <= MAX_ID_GAP);
  return isCountingUp && cells.every((cell) => BARE_INTEGER.test(cell));
}

function scoreColumn(cells: string[], title: string, getScore: CellScorer): number {
  const score = sumScores(cells, getScore);
  if (PHONE_HEADER.test(title)) {
    return score + cells.filter(isNumericCell).length * CELL_SCORES.ambiguous;
  }

  const isFormatted = cells.some((cell) => getScore(cell) > CELL_SCORES.valid);
  if (NON_PHONE_HEADER.test(title) && !isFormatted) return 0;
  // Ids count up, and so does a block of numbers, which wins only where nothing else does.
  return isSequence(cells) ? score / CELL_SCORES.formatted : score;
}

function isFlatList(sample: string[][], columns: string[][], getScore: CellScorer): boolean {
  const isNumber = (cell: string) => getScore(cell) >= CELL_SCORES.possible;
  const cells = sample.flat().filter((cell) => cell !== "");
  return (
    sample.some((row) => row.filter(isNumber).length > 1) &&
    cells.filter(isNumber).length > cells.length / 2 &&
    !isSequence(columns[0] ?? [])
  );
}

/** Finds the header and the column that holds the numbers. Returns null when none does. */
export function detectLayout(rows: Row[], getScore: CellScorer): Layout | null {
  const firstNumericIndex = rows.findIndex(hasNumericCell);
  if (firstNumericIndex < 0) return null;

  // A row above the first number is a title, unless it may hold a mistyped number.
  const dataRows = rows.filter(
    (row, index) => index >= firstNumericIndex || DIGIT_RUN.test(row.text),
  );
  const sample = sampleRows(rows.slice(firstNumericIndex));
  const columnCount = Math.max(...sample.map((cells) => cells.length));
  const columns = Array.from({ length: columnCount }, (_, index) =>
    sample.map((cells) => cells[index] ?? ""),
  );
  const header = readHeader(rows[firstNumericIndex - 1], columnCount);
  if (header.length === 0 && isFlatList(sample, columns, getScore)) {
    return { dataRows, header, numberColumn: "all", otherNumberColumns: [] };
  }

  const scores = columns.map((cells, index) => scoreColumn(cells, header[index] ?? "", getScore));
  const bestScore = Math.max(...scores);
  if (bestScore === 0) return null;

  const numberColumn = scores.indexOf(bestScore);
  const otherNumberColumns = columns.flatMap((cells, index) =>
    index !== numberColumn && cells.some((cell) => getScore(cell) === CELL_SCORES.formatted)
      ? [index]
      : [],
  );
  return { dataRows, header, numberColumn, otherNumberColumns };
}
