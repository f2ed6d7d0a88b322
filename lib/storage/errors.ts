import { UserError } from "@/lib/user-error";

/** A value that can be neither read nor restored from its file copy. */
export class CorruptDataError extends Error {
  constructor(readonly key: string) {
    super(`The value of key "${key}" is corrupt and has no valid file copy`);
    this.name = "CorruptDataError";
  }
}

/** A value that a later release wrote, which this release must not overwrite. */
export class NewerFormatError extends Error {
  constructor(version: number) {
    super(`Stored format version ${version} is newer than this release supports`);
    this.name = "NewerFormatError";
  }
}

/** AsyncStorage passes on only the message of SQLite's SQLITE_FULL error. */
export function isStorageFullError(error: unknown): boolean {
  return error instanceof Error && error.message.includes("database or disk is full");
}

/** Rethrows the failure of a write as a `UserError`. */
export function throwSaveError(cause: unknown): never {
  if (cause instanceof UserError) throw cause;
  const message = isStorageFullError(cause)
    ? "Couldn’t save: your phone’s storage is full. Free up some space and try again."
    : "Couldn’t save your change. Please try again.";
  throw new UserError(message, { cause });
}
