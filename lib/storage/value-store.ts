import { ignoreError } from "@/lib/ignore-error";
import type { KeyValueStorage } from "@/lib/services/storage";

import { decodeEnvelope, encodeRows, encodeValue, listChunkKeys, type Row } from "./format";

/** `multiSet` cannot delete, so a transaction writes this text and the row is removed afterwards. */
const TOMBSTONE = "null";
/** Present from a commit that wrote tombstones until they have been removed. */
const SWEEP_KEY = "sweep-pending";
/** Bounds the time that one read occupies the JavaScript thread and AsyncStorage's executor. */
const READ_BATCH_SIZE = 500;

/** A null value deletes the key. */
export type Write = [key: string, value: unknown];

export interface StoredValue {
  /** Undefined when the text is corrupt. */
  data: unknown;
  /** The text as stored, for recovery. */
  rows: Row[];
}

export type ValueStore = ReturnType<typeof createValueStore>;

/** Versioned JSON values of any size, with atomic writes and deletes. */
export function createValueStore(storage: KeyValueStorage) {
  const chunkCounts = new Map<string, number>();

  /** Omits absent keys. AsyncStorage does not guarantee the order of its results. */
  async function readTexts(keys: readonly string[]): Promise<Map<string, string>> {
    const texts = new Map<string, string>();
    for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
      const rows = await storage.multiGet(keys.slice(start, start + READ_BATCH_SIZE));
      for (const [key, text] of rows) if (text !== null) texts.set(key, text);
    }
    return texts;
  }

  async function readChunks(headRow: Row, chunkCount: number): Promise<StoredValue> {
    const chunkKeys = listChunkKeys(headRow[0], chunkCount);
    const texts = await readTexts(chunkKeys);
    const chunkRows = chunkKeys.map((key): Row => [key, texts.get(key) ?? ""]);
    chunkCounts.set(headRow[0], chunkCount);
    const { data } = decodeEnvelope(chunkRows.map(([, text]) => text).join(""));
    return { data, rows: [headRow, ...chunkRows] };
  }

  /** In the order of `keys`, without absent ones. Rejects with `NewerFormatError`. */
  async function readValues(keys: readonly string[]): Promise<Map<string, StoredValue>> {
    const texts = await readTexts(keys);
    const values = new Map<string, StoredValue>();
    for (const key of keys) {
      const text = texts.get(key);
      if (text === undefined || text === TOMBSTONE) continue;
      const { data, chunkCount } = decodeEnvelope(text);
      const row: Row = [key, text];
      values.set(key, chunkCount ? await readChunks(row, chunkCount) : { data, rows: [row] });
    }
    return values;
  }

  /** One transaction. `rawRows` are stored as they are. */
  async function commit(writes: Write[], rawRows: Row[] = []): Promise<void> {
    const rows = [...rawRows];
    const deletedKeys: string[] = [];
    const newChunkCounts = new Map<string, number>();
    for (const [key, value] of writes) {
      const valueRows = value === null ? [] : encodeRows(key, value);
      const chunkCount = Math.max(valueRows.length - 1, 0);
      const oldChunkCount = chunkCounts.get(key) ?? 0;
      rows.push(...valueRows);
      if (value === null) deletedKeys.push(key);
      if (chunkCount === oldChunkCount) continue;
      deletedKeys.push(...listChunkKeys(key, oldChunkCount).slice(chunkCount));
      newChunkCounts.set(key, chunkCount);
    }
    for (const key of deletedKeys) rows.push([key, TOMBSTONE]);
    if (deletedKeys.length > 0) rows.push([SWEEP_KEY, encodeValue(true)]);
    if (rows.length === 0) return;

    await storage.multiSet(rows);
    for (const [key, chunkCount] of newChunkCounts) chunkCounts.set(key, chunkCount);
    if (deletedKeys.length > 0) await removeKeys([...deletedKeys, SWEEP_KEY]).catch(ignoreError);
  }

  function removeKeys(keys: string[]): Promise<void> {
    return storage.multiRemove(keys);
  }

  /** Removes the tombstones of a commit that a crash interrupted. */
  async function sweepTombstones(): Promise<void> {
    if ((await readTexts([SWEEP_KEY])).size === 0) return;
    const texts = await readTexts(await storage.getAllKeys());
    const keys = [...texts.keys()].filter((key) => texts.get(key) === TOMBSTONE);
    await removeKeys([...keys, SWEEP_KEY]);
  }

  return {
    readTexts,
    readValues,
    readValue: async (key: string) => (await readValues([key])).get(key),
    listKeys: () => storage.getAllKeys(),
    commit,
    removeKeys,
    sweepTombstones,
  };
}
