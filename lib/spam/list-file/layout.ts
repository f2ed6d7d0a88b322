import { isNumericCell } from "@/lib/spam/list-file/cell-text";
import { isComment, type Row } from "@/lib/spam/list-file/rows";
import { CELL_SCORES, type CellScorer } from "@/lib/spam/list-file/score-cell";
import { isPhoneTitle, scoreColumn } from "@/lib/spam/list-file/score-column";

export interface Layout {
  /** The rows after the title and the header. */
  dataRows: Row[];
  /** Rows above the data that hold digits, such as a count of the entries or a mistyped number. */
  titleRows: Row[];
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
const MAX_TITLE_ROW_COUNT = 10;
/** The columns of a flat list all score at least this share of the best one. */
const MIN_FLAT_SCORE_RATIO = 0.9;

/** Three digits in a row that are not a year. */
const DIGIT_RUN = /(?:^|\D)(?!(?:19|20)\d\d(?!\d))\d{3}/;

function hasCell(row: Row, isMatch: (cell: string) => boolean): boolean {
  return !isComment(row.text) && row.cells.slice(0, MAX_COLUMN_COUNT).some(isMatch);
}

function isHeader({ text, cells }: Row, columnCount: number): boolean {
  if (cells.length < columnCount) return false;
  // Anything else above a single column is the title of the list, such as "Spam calls".
  if (columnCount === 1) return /^[a-z_]+$/i.test(text) || isPhoneTitle(text);
  return cells.filter((title) => title !== "").length > 1;
}

/** Returns -1 when no row holds a number. */
function findFirstDataIndex(rows: Row[], getScore: CellScorer): number {
  const numericIndex = rows.findIndex((row) => hasCell(row, isNumericCell));
  if (numericIndex < 0) return -1;
  // A title may hold a count or a date. Only a header between it and the numbers tells it from data.
  const topRows = rows.slice(numericIndex, numericIndex + MAX_TITLE_ROW_COUNT);
  const offset = topRows.findIndex((row) =>
    hasCell(row, (cell) => getScore(cell) > CELL_SCORES.ambiguous),
  );
  const previousRow = topRows[offset - 1];
  const isBelowHeader =
    previousRow !== undefined &&
    hasCell(previousRow, isPhoneTitle) &&
    !hasCell(previousRow, isNumericCell);
  return isBelowHeader ? numericIndex + offset : numericIndex;
}

/** Spreads the sample over the list, since a sorted list starts with its outliers. */
function sampleColumns(rows: Row[]): string[][] {
  const candidates = rows.filter((row) => !isComment(row.text));
  const lastRowLength = Math.min(candidates.at(-1)?.cells.length ?? 1, MAX_COLUMN_COUNT);
  const rowCount = Math.min(SAMPLE_ROW_COUNT, MAX_SAMPLE_CELL_COUNT / lastRowLength);
  const step = Math.ceil(candidates.length / rowCount);
  const sample = candidates.filter((_, index) => index % step === 0).map(({ cells }) => cells);
  const columnCount = Math.min(Math.max(...sample.map(({ length }) => length)), MAX_COLUMN_COUNT);
  return Array.from({ length: columnCount }, (_, index) =>
    sample.map((cells) => cells[index] ?? ""),
  );
}

/** Leaves out mistyped numbers, unless they are most of `cells`. */
function getMeanScore(cells: string[], getScore: CellScorer): number {
  const numbers = cells.filter((cell) => getScore(cell) > CELL_SCORES.none);
  if (numbers.length < cells.length / 2) return 0;
  return scoreColumn(numbers, "", getScore) / numbers.length;
}

/** A table's columns differ in kind, whereas each column of a flat list holds phone numbers. */
function isFlatList(columns: string[][], getScore: CellScorer): boolean {
  const meanScores = columns
    .map((cells) => cells.filter((cell) => cell !== ""))
    .filter((cells) => cells.length > 0)
    .map((cells) => getMeanScore(cells, getScore));
  if (meanScores.length < 2) return false;

  const isSingleRow = columns[0]?.length === 1;
  if (isSingleRow) {
    const numberCount = meanScores.filter((score) => score >= CELL_SCORES.possible).length;
    return numberCount > meanScores.length / 2;
  }
  const minScore = Math.min(...meanScores);
  return (
    minScore > CELL_SCORES.ambiguous && minScore >= Math.max(...meanScores) * MIN_FLAT_SCORE_RATIO
  );
}

/** Finds the header and the column that holds the numbers. Returns null when none does. */
export function detectLayout(rows: Row[], getScore: CellScorer): Layout | null {
  const firstDataIndex = findFirstDataIndex(rows, getScore);
  if (firstDataIndex < 0) return null;

  const columns = sampleColumns(rows.slice(firstDataIndex));
  const previousRow = rows[firstDataIndex - 1];
  const header = previousRow && isHeader(previousRow, columns.length) ? previousRow.cells : [];
  // A row above the first number is a title, but is reported if it may hold a mistyped number.
  const titleRows = rows
    .slice(0, firstDataIndex)
    .filter((row) => hasCell(row, (cell) => isNumericCell(cell) || DIGIT_RUN.test(cell)));
  const parts = { titleRows, header, dataRows: rows.slice(firstDataIndex) };
  if (header.length === 0 && isFlatList(columns, getScore)) {
    return { ...parts, numberColumn: "all", otherNumberColumns: [] };
  }

  const scores = columns.map((cells, index) => scoreColumn(cells, header[index] ?? "", getScore));
  const bestScore = Math.max(...scores);
  if (bestScore === 0) return null;

  const numberColumn = scores.indexOf(bestScore);
  const otherNumberColumns = columns.flatMap((cells, index) => {
    const hasNumber = cells.some((cell) => getScore(cell) >= CELL_SCORES.possible);
    const isNumberColumn = hasNumber && (scores[index] ?? 0) >= CELL_SCORES.possible;
    return isNumberColumn && index !== numberColumn ? [index] : [];
  });
  return { ...parts, numberColumn, otherNumberColumns };
}
