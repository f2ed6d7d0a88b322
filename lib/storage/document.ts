import { ignoreError } from "@/lib/ignore-error";

import type { Change, StorageContext } from "./context";
import { CorruptDataError } from "./errors";
import { decodeEnvelope, encodeRows, encodeValue, type Row } from "./format";
import { createLazyValue } from "./lazy-value";
import { createRecoveryRows } from "./recovery";
import type { Validator } from "./types";
import type { StoredValue, Write } from "./value-store";

export interface DocumentDefinition<Value> {
  key: string;
  /** A structural check that is cheap enough for the call path. */
  isWellFormed: Validator;
  createDefault(): Value | Promise<Value>;
  /** Values computed from the document, which every write of it includes. */
  listDerivedWrites?(value: Value): Write[];
}

/**
 * A cached value with a file copy. Loading may write, to create or restore the value. That needs
 * no queue, because every other write of the key awaits the load first.
 */
export function createDocument<Value>(
  { values, files, notices }: StorageContext,
  { key, isWellFormed, createDefault, listDerivedWrites }: DocumentDefinition<Value>,
) {
  const fileName = `${key}.json`;
  /** Present from a commit until the file copy has caught up with it. */
  const staleCopyKey = `stale-copy/${key}`;

  function listWrites(value: Value): Write[] {
    return [[key, value], ...(listDerivedWrites?.(value) ?? [])];
  }

  async function readCopy(): Promise<StoredValue | undefined> {
    const text = await files.readFile(fileName);
    if (text === null) return undefined;
    return { data: decodeEnvelope(text).data, rows: encodeRows(fileName, text) };
  }

  async function writeCopy(value: Value): Promise<void> {
    await files.writeFile(fileName, encodeValue(value));
    await values.removeKeys([staleCopyKey]);
  }

  async function replaceValue(value: Value, corruptRows: Row[]): Promise<void> {
    const recoveryRows = await createRecoveryRows(values, corruptRows);
    await values.commit([...listWrites(value), [staleCopyKey, true]], recoveryRows);
    await writeCopy(value).catch(ignoreError);
  }

  /** A failed write is ignored here, so that a full disk does not stop calls from being handled. */
  async function readOrRestore(isValid: Validator): Promise<Value> {
    const stored = await values.readValue(key);
    if (stored && isValid(stored.data)) return stored.data as Value;

    const copy = await readCopy();
    if (!stored && !copy) {
      const value = await createDefault();
      await replaceValue(value, []).catch(ignoreError);
      return value;
    }

    const recoveryRows = await createRecoveryRows(values, stored?.rows ?? []);
    if (!copy || !isValid(copy.data)) {
      await values.commit([], recoveryRows).catch(ignoreError);
      throw new CorruptDataError(key);
    }
    const value = copy.data as Value;
    const notice = notices.raiseNotice(stored ? "valueRestored" : "storageRestored");
    await values.commit([...listWrites(value), notice], recoveryRows).catch(ignoreError);
    return value;
  }

  const cache = createLazyValue(() => readOrRestore(isWellFormed));

  async function loadValidated(isValid: Validator): Promise<Value> {
    if (!isValid(await cache.getValue())) cache.setValue(await readOrRestore(isValid));
    return cache.getValue();
  }

  /** Keeps the valid items of a list. Any other value returns to its default. */
  async function quarantineCorruptValue(isValid: Validator): Promise<void> {
    const sources = [await values.readValue(key), await readCopy()];
    const items: unknown[] | undefined = sources.map((source) => source?.data).find(Array.isArray);
    const validItems = items?.filter((item) => isValid([item]));
    const value = validItems && isValid(validItems) ? (validItems as Value) : await createDefault();
    await replaceValue(
      value,
      sources.flatMap((source) => source?.rows ?? []),
    );
    cache.setValue(value);
  }

  return {
    load: cache.getValue,
    loadValidated,

    /** Call `repairCopy` after the commit. */
    stageValue(value: Value): Change {
      const writes: Write[] = [...listWrites(value), [staleCopyKey, true]];
      return { writes, onCommit: () => cache.setValue(value) };
    },

    async repairCopy(): Promise<void> {
      const isStale = (await values.readTexts([staleCopyKey])).size > 0;
      if (isStale) await writeCopy(await cache.getValue());
    },

    async quarantineIfCorrupt(isValid: Validator): Promise<void> {
      try {
        await loadValidated(isValid);
      } catch (error) {
        if (!(error instanceof CorruptDataError)) throw error;
        await quarantineCorruptValue(isValid);
      }
    },
  };
}
