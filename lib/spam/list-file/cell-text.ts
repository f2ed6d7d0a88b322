import { foldToAscii } from "@/lib/phone/characters";
import { isDateText } from "@/lib/phone/date-text";

/** A number and its comment start within this many characters; it bounds the regex cost. */
const MAX_NUMBER_CELL_LENGTH = 200;

/** What spreadsheets, quoting and bulleted lists put around a number. */
const LEADING_DECORATION = /^(?:[-•*]\s+|tel:|[="'‘’“”\s])+/i;
/** "12. " or "12) " before a whole number. */
const LIST_INDEX = /^[1-9]\d{0,3}[.)]\s+(?=(?:\D{0,2}\d){8})/;
/** A file saved in a legacy encoding has this in place of each no-break space. */
const REPLACEMENT_CHARACTER = /\uFFFD/g;
const TRAILING_QUOTE = /["'‘’“”]$/;
const THOUSANDS_GROUPS = /^\d{1,3}(?:[,'’]\d{3}){2,}$/;
const ZERO_DECIMALS = /^(\d{6,})[.,]0+$/;

/** " // comment" or " # comment", but not the " ###" that stands for digits. */
const COMMENT_MARK = /\s(?:\/\/|#(?:\s+(?![\s#])|(?=[^\s#\d])))/;
/** A number and then words, but not the "xxxx" that stands for digits. */
const NUMBER_BEFORE_WORDS =
  /^([+(\d][\d \u00A0\u202F()./-]{4,40}[\d*])[\s,;:|–—-]+(?!x+\b)(?=\(?[a-z\u00C0-\u1FFF\u3040-\uD7FF])/i;

const NUMERIC_TEXT = /^[+(*#\d][\d\s+().,*#?/E-]*$/;

export interface CellText {
  number: string;
  comment: string;
  /** True when only a space or punctuation set the comment apart, as in "1234 Main Street". */
  isCommentUnmarked: boolean;
}

function cleanNumberText(text: string): string {
  const number = foldToAscii(text.slice(0, MAX_NUMBER_CELL_LENGTH))
    .replace(REPLACEMENT_CHARACTER, " ")
    .replace(TRAILING_QUOTE, "")
    .replace(ZERO_DECIMALS, "$1");
  return THOUSANDS_GROUPS.test(number) ? number.replace(/\D/g, "") : number;
}

/** Separates a cell into the text of its number, without spreadsheet formatting, and a comment. */
export function splitCellText(cell: string): CellText {
  const text = cell.replace(LEADING_DECORATION, "").replace(LIST_INDEX, "");
  const start = text.slice(0, MAX_NUMBER_CELL_LENGTH);

  const words = NUMBER_BEFORE_WORDS.exec(start);
  if (words?.[1]) {
    const comment = text.slice(words[0].length);
    return { number: cleanNumberText(words[1]), comment, isCommentUnmarked: true };
  }
  const mark = COMMENT_MARK.exec(start);
  const number = cleanNumberText(mark ? text.slice(0, mark.index) : text);
  const comment = mark ? text.slice(mark.index + mark[0].length) : "";
  return { number, comment, isCommentUnmarked: false };
}

/** True for three or more digits without words, whether or not they form a phone number. */
export function isNumericCell(cell: string): boolean {
  const { number } = splitCellText(cell);
  return NUMERIC_TEXT.test(number) && /\d\D*\d\D*\d/.test(number) && !isDateText(number);
}
