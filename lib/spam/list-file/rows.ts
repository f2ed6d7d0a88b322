import Papa from "papaparse";

import { MAX_SPAM_ENTRY_COUNT } from "@/constants/limits";
import { CELL_SCORES, sumScores, type CellScorer } from "@/lib/spam/list-file/score-cell";

export interface Row {
  lineNumber: number;
  text: string;
  cells: string[];
}

/** Leaves room for duplicates and bad rows, and bounds the time spent on a list that cannot fit. */
export const MAX_ROW_COUNT = 4 * MAX_SPAM_ENTRY_COUNT;
const MAX_LINE_COUNT = 5 * MAX_ROW_COUNT;

/** In order of preference: a list with one column keeps the commas in its comments. */
const DELIMITERS = ["\t", ";", ",", "|", ":"];
/** Spaces also group the digits of one number, so they must score far higher to be the delimiter. */
const SPACE_SCORE_FACTOR = 0.6;
const DELIMITER_DECLARATION = /^"?sep=(.)"?[,;\t]*(?=\n|$)/i;
const LAST_CONTENT_CHARACTER = /[^\s,;][\s,;]*$/;
const SAMPLE_TEXT_LENGTH = 100_000;
const SAMPLE_LINE_COUNT = 40;
const SAMPLE_LINE_LENGTH = 500;

/** Code fences count as comments, because lists are pasted from chats and web pages. */
export function isComment(line: string): boolean {
  return /^\s*"?(?:#(?!\d)|\/\/|```)/.test(line);
}

function splitLine(line: string, delimiter: string): string[] {
  const { data, errors } = Papa.parse<string[]>(line, { delimiter, newline: "\n" });
  return errors.length > 0 ? line.split(delimiter) : (data[0] ?? []);
}

/** Chooses the delimiter that isolates the most phone numbers. Papa's guess needs equal rows. */
function detectDelimiter(text: string, getScore: CellScorer): string {
  const lines = text
    .slice(0, SAMPLE_TEXT_LENGTH)
    .split("\n")
    .filter((line) => /[\d\u0660-\uFF19]/.test(line) && !isComment(line))
    .slice(0, SAMPLE_LINE_COUNT)
    .map((line) => line.slice(0, SAMPLE_LINE_LENGTH));
  const scoreDelimiter = (delimiter: string) =>
    sumScores(
      lines.flatMap((line) => splitLine(line, delimiter)),
      getScore,
    );
  const scores = DELIMITERS.map(scoreDelimiter);
  const bestScore = Math.max(...scores);
  // Pieces of a number, such as "555-0143" after "(202)", score no more than this.
  const maxFragmentScore = lines.length * CELL_SCORES.ambiguous;
  if (scoreDelimiter(" ") * SPACE_SCORE_FACTOR > Math.max(bestScore, maxFragmentScore)) return " ";
  return DELIMITERS[scores.indexOf(bestScore)] ?? ",";
}

function joinFields(cells: string[], delimiter: string): string[] {
  // A colon separates only the first field; later ones belong to the name.
  if (delimiter === ":") return [cells[0] ?? "", cells.slice(1).join(":")];
  // Spaces that align a column separate it once.
  return delimiter === " " ? cells.filter((cell) => cell !== "") : cells;
}

function createRow(lineNumber: number, text: string, cells: string[], delimiter: string): Row {
  const fields = joinFields(cells, delimiter);
  return { lineNumber, text: text.trim(), cells: fields.map((cell) => cell.trim()) };
}

function parseRows(text: string, delimiter: string): Row[] | null {
  const rows: Row[] = [];
  let lineNumber = 1;
  let offset = 0;
  const isOverLimit = () => rows.length > MAX_ROW_COUNT || lineNumber > MAX_LINE_COUNT;
  const addRow = (rowText: string, cells: string[], lineCount: number) => {
    const row = createRow(lineNumber, rowText, cells, delimiter);
    if (row.cells.some((cell) => cell !== "")) rows.push(row);
    lineNumber += lineCount;
  };
  // A stray quote makes one field of the lines after it, so each of them is read alone.
  const addSingleLine = (line: string) => {
    if (!isOverLimit()) addRow(line, splitLine(line, delimiter), 1);
  };

  Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    step({ data, errors, meta }, parser) {
      const rowText = text.slice(offset, meta.cursor).replace(/\n$/, "");
      const lines = rowText.split("\n");
      offset = meta.cursor;
      if (errors.length === 0) addRow(rowText, data, lines.length);
      else lines.forEach(addSingleLine);
      if (isOverLimit()) parser.abort();
    },
  });
  return isOverLimit() ? null : rows;
}

/** Splits a list into its rows that are not empty. Returns null above `MAX_ROW_COUNT` rows. */
export function readRows(fileText: string, getScore: CellScorer): Row[] | null {
  const text = fileText.replace(/^\uFEFF+/, "").replace(/\r\n?/g, "\n");
  const declaration = DELIMITER_DECLARATION.exec(text);
  // Spreadsheets can save a million empty rows after the last real one.
  const content = text.slice(declaration?.[0].length, text.search(LAST_CONTENT_CHARACTER) + 1);
  return parseRows(content, declaration?.[1] ?? detectDelimiter(content, getScore));
}
