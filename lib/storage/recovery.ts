import { ignoreError } from "@/lib/ignore-error";

import type { StorageContext } from "./context";
import type { Row } from "./format";
import type { Validator } from "./types";
import type { ValueStore } from "./value-store";

export const RECOVERY_PREFIX = "recovery/";

/** Returns copies of `rows` under unused recovery keys, except for texts that already have one. */
export async function createRecoveryRows(values: ValueStore, rows: Row[]): Promise<Row[]> {
  const recoveryRows: Row[] = [];
  for (const [key, text] of rows) {
    for (let index = 0; ; index += 1) {
      const recoveryKey = `${RECOVERY_PREFIX}${key}/${index}`;
      const existingText = (await values.readTexts([recoveryKey])).get(recoveryKey);
      if (existingText === undefined) recoveryRows.push([recoveryKey, text]);
      if (existingText === undefined || existingText === text) break;
    }
  }
  return recoveryRows;
}

/** For values without a file copy: a corrupt one is kept, reported once and read as absent. */
export async function readValidValues<Value>(
  { values, notices }: StorageContext,
  keys: readonly string[],
  isValid: Validator,
): Promise<Map<string, Value>> {
  const validValues = new Map<string, Value>();
  const corruptRows: Row[] = [];
  for (const [key, { data, rows }] of await values.readValues(keys)) {
    if (isValid(data)) validValues.set(key, data as Value);
    else corruptRows.push(...rows);
  }

  const recoveryRows = await createRecoveryRows(values, corruptRows);
  if (recoveryRows.length > 0) {
    await values.commit([notices.raiseNotice("valueUnreadable")], recoveryRows).catch(ignoreError);
  }
  return validValues;
}
