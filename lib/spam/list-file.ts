import { MAX_NOTE_LENGTH } from "@/constants/limits";
import type { RegionCode } from "@/lib/phone/region";
import { findFormatError } from "@/lib/spam/list-file/file-format";
import { listItems, type ListItem } from "@/lib/spam/list-file/items";
import { detectLayout } from "@/lib/spam/list-file/layout";
import { FILE_MESSAGES } from "@/lib/spam/list-file/messages";
import { readCell } from "@/lib/spam/list-file/read-cell";
import { MAX_ROW_COUNT, readRows } from "@/lib/spam/list-file/rows";
import { createCellScorer } from "@/lib/spam/list-file/score-cell";
import { truncateText } from "@/lib/text";

export interface ListFileEntry {
  pattern: string;
  normalized: string;
  isRange: boolean;
  note: string | null;
}

export interface ListFileLine {
  lineNumber: number;
  text: string;
}

export interface SkippedListFileLine extends ListFileLine {
  reason: string;
}

export interface ListFileResult {
  /** In file order, without duplicates. */
  entries: ListFileEntry[];
  duplicates: ListFileLine[];
  skipped: SkippedListFileLine[];
  /** For the user: why the file gave no entries. Null when it gave some. */
  errorMessage: string | null;
}

const CHUNK_ITEM_COUNT = 250;
const MAX_LINE_TEXT_LENGTH = 200;

function rejectFile(errorMessage: string): ListFileResult {
  return { entries: [], duplicates: [], skipped: [], errorMessage };
}

function describeLine({ lineNumber, text }: ListItem): ListFileLine {
  return { lineNumber, text: truncateText(text, MAX_LINE_TEXT_LENGTH) };
}

function joinNote(parts: string[]): string | null {
  const note = parts.filter((part) => part !== "").join(", ");
  return (
    truncateText(note, MAX_NOTE_LENGTH)
      .replace(/[\s\x00-\x1F]+/g, " ")
      .trim() || null
  );
}

/** Yields the fraction of items read before each chunk. */
function* readItems(items: ListItem[], homeRegion: RegionCode): Generator<number, ListFileResult> {
  const entries = new Map<string, ListFileEntry>();
  const duplicates: ListFileLine[] = [];
  const skipped: SkippedListFileLine[] = [];

  for (const [index, item] of items.entries()) {
    if (index % CHUNK_ITEM_COUNT === 0) yield index / items.length;

    const reading = item.skipReason
      ? { isValid: false as const, reason: item.skipReason }
      : readCell(item.cell, homeRegion);
    if (!reading.isValid) {
      skipped.push({ ...describeLine(item), reason: reading.reason });
    } else if (entries.has(reading.normalized)) {
      duplicates.push(describeLine(item));
    } else {
      const { pattern, normalized, isRange, comment } = reading;
      const note = joinNote([comment, ...item.notes]);
      entries.set(normalized, { pattern, normalized, isRange, note });
    }
  }

  const errorMessage =
    entries.size > 0 ? null : `${FILE_MESSAGES.nothingImportable} ${skipped[0]?.reason ?? ""}.`;
  return { entries: [...entries.values()], duplicates, skipped, errorMessage };
}

function* readListFile(text: string, homeRegion: RegionCode): Generator<number, ListFileResult> {
  const formatError = findFormatError(text);
  if (formatError) return rejectFile(formatError);

  const getScore = createCellScorer(homeRegion);
  const rows = readRows(text, getScore);
  if (!rows) return rejectFile(FILE_MESSAGES.tooManyRows);

  const layout = detectLayout(rows, getScore);
  if (!layout) return rejectFile(FILE_MESSAGES.nothingFound);

  const items = listItems(layout, MAX_ROW_COUNT);
  if (!items) return rejectFile(FILE_MESSAGES.tooManyRows);
  return yield* readItems(items, homeRegion);
}

/** Reads a CSV or text blocklist. Problems are part of the result; it never throws. */
export function parseSpamListFile(text: string, homeRegion: RegionCode): ListFileResult {
  const reader = readListFile(text, homeRegion);
  let step = reader.next();
  while (!step.done) step = reader.next();
  return step.value;
}

/** Like `parseSpamListFile`, but awaits `onProgress` (0 to 1) between chunks of rows. */
export async function parseSpamListFileInChunks(
  text: string,
  homeRegion: RegionCode,
  onProgress: (fraction: number) => Promise<void>,
): Promise<ListFileResult> {
  const reader = readListFile(text, homeRegion);
  let step = reader.next();
  while (!step.done) {
    await onProgress(step.value);
    step = reader.next();
  }
  return step.value;
}
