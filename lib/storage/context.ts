import type { PrivateFiles } from "@/lib/services/storage";

import type { Notices } from "./notices";
import type { DatabaseEvent } from "./types";
import type { ValueStore, Write } from "./value-store";

/** What the repositories of one database share. */
export interface StorageContext {
  values: ValueStore;
  files: PrivateFiles;
  notices: Notices;
  publish(event: DatabaseEvent): void;
}

/** One repository's part of a transaction. */
export interface Change {
  writes: Write[];
  /** Updates caches and notifies listeners. Runs only if the transaction commits. */
  onCommit(): void;
}

export async function commitChanges(values: ValueStore, changes: Change[]): Promise<void> {
  await values.commit(changes.flatMap(({ writes }) => writes));
  for (const change of changes) change.onCommit();
}
