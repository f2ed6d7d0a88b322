import { MAX_LIST_FILE_BYTES } from "@/constants/limits";
import type { ImportCommands, ImportedSpamEntry } from "@/lib/imports/types";
import type { PickedFile } from "@/lib/services/system";
import { UserError } from "@/lib/user-error";

import type { ListFileResult, SkippedListFileLine } from "./list-file";
import { FILE_MESSAGES } from "./list-file/messages";

export type ImportPreviewItem = ImportedSpamEntry | SkippedListFileLine;

export interface SpamImportPreview {
  additions: ImportedSpamEntry[];
  /** Entries that the spam list already has, then lines that repeat within the file. */
  duplicates: ImportPreviewItem[];
  skipped: SkippedListFileLine[];
  /** For the user: why the additions do not fit. Null when they do. */
  limitMessage: string | null;
}

/** Refuses an oversized file without reading it. */
export async function readListText(file: PickedFile): Promise<string> {
  if (file.sizeBytes > MAX_LIST_FILE_BYTES) throw new UserError(FILE_MESSAGES.tooLarge);
  try {
    return await file.readText();
  } catch (cause) {
    throw new UserError("Couldn’t open this file. Save it on this phone and try again.", { cause });
  }
}

/** Compares a parsed list with the spam list. Rejects with a `UserError` if the list is unusable. */
export async function createImportPreview(
  { entries, duplicates, skipped, errorMessage }: ListFileResult,
  imports: ImportCommands,
  createdAt: string,
): Promise<SpamImportPreview> {
  if (errorMessage !== null) throw new UserError(errorMessage);

  const initialState = { hits: 0, lastHitAt: null, createdAt, sourcePackId: null };
  const spamEntries = entries.map((entry) => ({ ...entry, ...initialState }));
  const plan = await imports.previewImport({ rules: [], spamEntries });
  const repeatedLines = duplicates.map((line) => ({ ...line, reason: "Repeats an earlier row" }));

  return {
    additions: plan.additions.spamEntries,
    duplicates: [...plan.duplicates.spamEntries, ...repeatedLines],
    skipped,
    limitMessage: plan.limitMessage,
  };
}
