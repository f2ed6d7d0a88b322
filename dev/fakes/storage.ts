import type { KeyValueStorage, PrivateFiles } from "@/lib/services/storage";

const MAX_READABLE_VALUE_BYTES = 2 * 1024 * 1024;
const DEFAULT_CAPACITY_BYTES = 100 * 1024 * 1024;

const encoder = new TextEncoder();

interface MemoryStorageOptions {
  capacityBytes?: number;
  initialEntries?: Iterable<readonly [string, string]>;
}

function createRow(key: string, value: string) {
  return { value, byteCount: encoder.encode(key + value).length };
}

/** AsyncStorage with Android's limits: an oversized value is written, and then fails on read. */
export function createMemoryStorage(options: MemoryStorageOptions = {}): KeyValueStorage {
  const { capacityBytes = DEFAULT_CAPACITY_BYTES, initialEntries = [] } = options;
  const rows = new Map<string, ReturnType<typeof createRow>>();
  let usedBytes = 0;

  function writeRows(entries: Iterable<readonly [string, string]>) {
    const newRows = new Map(Array.from(entries, ([key, value]) => [key, createRow(key, value)]));
    let requiredBytes = usedBytes;
    for (const [key, row] of newRows) {
      requiredBytes += row.byteCount - (rows.get(key)?.byteCount ?? 0);
    }
    if (requiredBytes > capacityBytes) {
      throw new Error("database or disk is full (code 13 SQLITE_FULL)");
    }
    for (const [key, row] of newRows) rows.set(key, row);
    usedBytes = requiredBytes;
  }

  function readValue(key: string): string | null {
    const row = rows.get(key);
    if (row && row.byteCount > MAX_READABLE_VALUE_BYTES) {
      throw new Error("Row too big to fit into CursorWindow");
    }
    return row?.value ?? null;
  }

  writeRows(initialEntries);

  return {
    getAllKeys: async () => [...rows.keys()],
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    multiSet: async (entries) => writeRows(entries),
    async multiRemove(keys) {
      for (const key of keys) {
        usedBytes -= rows.get(key)?.byteCount ?? 0;
        rows.delete(key);
      }
    },
  };
}

export function createMemoryFiles(): PrivateFiles {
  const texts = new Map<string, string>();
  return {
    readFile: async (fileName) => texts.get(fileName) ?? null,
    async writeFile(fileName, text) {
      texts.set(fileName, text);
    },
  };
}
