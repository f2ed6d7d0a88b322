import { MAX_COLUMN_COUNT, type Layout } from "@/lib/spam/list-file/layout";
import { SKIP_REASONS } from "@/lib/spam/list-file/messages";
import { isComment, type Row } from "@/lib/spam/list-file/rows";

/** One cell that should become an entry, or be reported. */
export interface ListItem {
  lineNumber: number;
  /** What the preview shows: the row, or the cell where a row has several items. */
  text: string;
  cell: string;
  notes: string[];
  skipReason?: string;
}

const NOTE_HEADER = /name|note|reason|comment|description|label/i;
const WORD = /[a-z\u00C0-\uFFFF]/i;
const DATE_TIME_OR_FLAG = /^(?:\d{4}-\d\d-\d\d|\d[\d/.: -]+[ap]m$|[\d.,]+E\+?\d+$|true$|false$)/i;
const TOTAL_LABEL = /^(?:grand |sub)?(?:total|sum|count|rows|entries):?$/i;

function createCellItem(row: Row, cell: string, skipReason?: string): ListItem {
  return { lineNumber: row.lineNumber, text: cell, cell, notes: [], skipReason };
}

function listColumnItems(layout: Layout, numberColumn: number): ListItem[] {
  const isNoteColumn = layout.header.map((title) => NOTE_HEADER.test(title));
  const hasNoteColumn = isNoteColumn.includes(true);
  const isNote = (cell: string, index: number) =>
    hasNoteColumn ? isNoteColumn[index] : WORD.test(cell) && !DATE_TIME_OR_FLAG.test(cell);

  return layout.dataRows.flatMap((row) => {
    const cell = row.cells[numberColumn] ?? "";
    if (isComment(row.text) && (numberColumn === 0 || !/\d{3}/.test(cell))) return [];

    const notes = row.cells
      .slice(0, MAX_COLUMN_COUNT)
      .filter((text, index) => index !== numberColumn && isNote(text, index));
    const isTotal = TOTAL_LABEL.test(row.cells[0] ?? "") && /^[\d.,]*$/.test(cell);
    const skipReason = isTotal ? SKIP_REASONS.total : undefined;
    const otherNumbers = layout.otherNumberColumns
      .map((index) => createCellItem(row, row.cells[index] ?? "", SKIP_REASONS.secondNumber))
      .filter((item) => /^[+(\d]/.test(item.cell));
    return [
      { lineNumber: row.lineNumber, text: row.text, cell, notes, skipReason },
      ...otherNumbers,
    ];
  });
}

/** Lists the items in file order. Returns null when there are more than `maxItemCount`. */
export function listItems(layout: Layout, maxItemCount: number): ListItem[] | null {
  const items = layout.titleRows.map((row) =>
    createCellItem(row, row.text, SKIP_REASONS.notANumber),
  );
  if (layout.numberColumn !== "all")
    return items.concat(listColumnItems(layout, layout.numberColumn));

  for (const row of layout.dataRows.filter(({ text }) => !isComment(text))) {
    for (const cell of row.cells) {
      if (cell !== "") items.push(createCellItem(row, cell));
      if (items.length > maxItemCount) return null;
    }
  }
  return items;
}
