import type { Clock } from "@/lib/services/system";
import type { CallServices } from "@/lib/services/types";

import { throwSaveError } from "./errors";

export type StoreServices = Pick<CallServices, "database" | "clock" | "ids">;

/** The current time in the format of every stored date. */
export function getTimestamp(clock: Clock): string {
  return new Date(clock.getEpochMs()).toISOString();
}

/** Runs `update` through `save`, and resolves with its result once the new value is stored. */
export async function saveWithResult<Value, Result>(
  save: (update: (value: Value) => Value) => Promise<void>,
  update: (value: Value) => [value: Value, result: Result],
): Promise<Result> {
  let result!: Result;
  await save((value) => {
    const updated = update(value);
    result = updated[1];
    return updated[0];
  }).catch(throwSaveError);
  return result;
}
