/** AsyncStorage's operations. Android fails to read a value above about 2 MB. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  /** One transaction: every entry is written, or none. */
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Text files in the app's private directory, which survive the loss of the key-value database. */
export interface PrivateFiles {
  /** Resolves with null when the file does not exist. */
  readFile(fileName: string): Promise<string | null>;
  /** Replaces the file atomically. */
  writeFile(fileName: string, text: string): Promise<void>;
}
