import type { LoadStatus } from "@/lib/storage/types";

export interface SpamEntry {
  id: string;
  /** As the user typed it. */
  pattern: string;
  /** What calls are matched against; a range ends with `*`. Unique within the list. */
  normalized: string;
  isRange: boolean;
  note: string | null;
  hits: number;
  lastHitAt: string | null;
  createdAt: string;
  sourcePackId: string | null;
  /** Imported packs that skipped their own copy of this entry, and so depend on it. */
  dependentPackIds?: string[];
}

export interface SpamEntryInput {
  pattern: string;
  note: string | null;
}

/** Commands resolve once the change is stored, and reject with a `UserError` otherwise. */
export interface SpamState {
  status: LoadStatus;
  /** True when the list can be neither read nor restored, so that loading again cannot help. */
  isCorrupt: boolean;
  /** Newest first. */
  entries: SpamEntry[];
  /** Does nothing once loaded. Commands load the list themselves. */
  loadEntries(): Promise<void>;
  addEntry(input: SpamEntryInput): Promise<SpamEntry>;
  updateEntry(id: string, input: SpamEntryInput): Promise<SpamEntry>;
  /** Resolves with the deleted entry, which `restoreEntry` puts back with its hits. */
  deleteEntry(id: string): Promise<SpamEntry>;
  restoreEntry(entry: SpamEntry): Promise<void>;
}
