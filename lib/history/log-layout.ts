import type { StorageContext } from "@/lib/storage/context";
import { isRecord } from "@/lib/storage/format";
import { readValidValues } from "@/lib/storage/recovery";
import type { Validator } from "@/lib/storage/types";

import type { CallEvent } from "./types";

export const HISTORY_PREFIX = "history/";
export const HEAD_KEY = `${HISTORY_PREFIX}head`;
const EVENT_PREFIX = `${HISTORY_PREFIX}event/`;

/** Events have one key each, numbered in logging order. A purge can leave gaps in the range. */
export interface Head {
  firstSequence: number;
  nextSequence: number;
}

export const SEGMENT_SIZE = 100;

/** Describes `SEGMENT_SIZE` consecutive sequences, so that a purge reads only those it changes. */
export interface Segment {
  oldestAtMs: number;
  textLength: number;
}

export const getEventKey = (sequence: number) => `${EVENT_PREFIX}${sequence}`;
export const getSegmentKey = (index: number) => `${HISTORY_PREFIX}segment/${index}`;
export const getSegmentIndex = (sequence: number) => Math.floor(sequence / SEGMENT_SIZE);

/** The integers from `start` up to, but not including, `end`. */
export function listRange(start: number, end: number): number[] {
  return Array.from({ length: Math.max(end - start, 0) }, (_, offset) => start + offset);
}

export function addEventToSegment(segment: Segment | undefined, event: CallEvent): Segment {
  return {
    oldestAtMs: Math.min(segment?.oldestAtMs ?? Infinity, Date.parse(event.at)),
    textLength: (segment?.textLength ?? 0) + JSON.stringify(event).length,
  };
}

const isWellFormedEvent: Validator = (value) =>
  isRecord(value) &&
  typeof value.id === "string" &&
  typeof value.at === "string" &&
  !Number.isNaN(Date.parse(value.at));

const isHead: Validator = (value) =>
  isRecord(value) && Number.isInteger(value.firstSequence) && Number.isInteger(value.nextSequence);

const isSegment: Validator = (value) =>
  isRecord(value) && typeof value.oldestAtMs === "number" && typeof value.textLength === "number";

/** A head that is absent or corrupt is rebuilt from the keys, so that no event is overwritten. */
export async function readHead(context: StorageContext): Promise<Head> {
  const head = (await readValidValues<Head>(context, [HEAD_KEY], isHead)).get(HEAD_KEY);
  if (head) return head;

  const sequences = (await context.values.listKeys())
    .filter((key) => key.startsWith(EVENT_PREFIX))
    .map((key) => Number.parseInt(key.slice(EVENT_PREFIX.length), 10))
    .sort((first, second) => first - second);
  return { firstSequence: sequences[0] ?? 0, nextSequence: (sequences.at(-1) ?? -1) + 1 };
}

/** By key. */
export function readSegments(context: StorageContext, indexes: number[]) {
  return readValidValues<Segment>(context, indexes.map(getSegmentKey), isSegment);
}

/** By key, in the order of `sequences`. */
export function readEvents(
  context: StorageContext,
  sequences: number[],
  isValid = isWellFormedEvent,
) {
  return readValidValues<CallEvent>(context, sequences.map(getEventKey), isValid);
}
