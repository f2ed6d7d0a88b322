import { millisecondsInDay } from "date-fns/constants";

import type { StorageContext } from "@/lib/storage/context";
import type { Write } from "@/lib/storage/value-store";

import { listActivityWrites, removeCallFromActivity } from "./activity-index";
import {
  addEventToSegment,
  getEventKey,
  getSegmentIndex,
  getSegmentKey,
  type Head,
  HEAD_KEY,
  listRange,
  readEvents,
  readHead,
  readSegments,
  type Segment,
  SEGMENT_SIZE,
} from "./log-layout";
import type { CallEvent } from "./types";

const LAST_PURGE_KEY = "last-purge-at";

/** Leaves room within the 100 MB cap for SQLite's overhead, the rules and the spam list. */
const MAX_HISTORY_TEXT_LENGTH = 60_000_000;

/** For a gap behind a remaining event, which later purges then skip. */
const EMPTY_SEGMENT: Segment = { oldestAtMs: Number.MAX_SAFE_INTEGER, textLength: 0 };

function listSegmentIndexes({ firstSequence, nextSequence }: Head): number[] {
  if (firstSequence >= nextSequence) return [];
  return listRange(getSegmentIndex(firstSequence), getSegmentIndex(nextSequence - 1) + 1);
}

/** Deletes the events of the given segments that are older than `cutoffMs`, in one transaction. */
async function removeEvents(
  context: StorageContext,
  head: Head,
  segmentIndexes: number[],
  cutoffMs: number,
): Promise<void> {
  const writes: Write[] = [];
  const removedEvents: CallEvent[] = [];
  const gapKeys: string[] = [];
  let { firstSequence } = head;

  for (const index of segmentIndexes) {
    const start = Math.max(index * SEGMENT_SIZE, head.firstSequence);
    const end = Math.min((index + 1) * SEGMENT_SIZE, head.nextSequence);
    const sequences = listRange(start, end);
    const events = await readEvents(context, sequences);
    let segment = EMPTY_SEGMENT;
    for (const sequence of sequences) {
      const key = getEventKey(sequence);
      const event = events.get(key);
      if (event && Date.parse(event.at) >= cutoffMs) {
        segment = addEventToSegment(segment, event);
        continue;
      }
      if (sequence === firstSequence) firstSequence += 1;
      if (event) {
        removedEvents.push(event);
        writes.push([key, null]);
      } else gapKeys.push(key);
    }
    writes.push([getSegmentKey(index), firstSequence >= end ? null : segment]);
  }

  // A gap can hold a corrupt event, which has a recovery copy by now.
  for (const key of (await context.values.readTexts(gapKeys)).keys()) writes.push([key, null]);

  const activityWrites = await listActivityWrites(context, removedEvents, removeCallFromActivity);
  const headWrite: Write = [HEAD_KEY, { ...head, firstSequence }];
  await context.values.commit([headWrite, ...writes, ...activityWrites]);
  context.publish({ type: "eventsRemoved", ids: removedEvents.map(({ id }) => id) });
}

/** Deletes the earliest logged events to free space. Resolves with false if there were none. */
export async function evictSegments(context: StorageContext, count: number): Promise<boolean> {
  const head = await readHead(context);
  const indexes = listSegmentIndexes(head).slice(0, count);
  if (indexes.length === 0) return false;
  await removeEvents(context, head, indexes, Infinity);
  await context.notices.saveNotice("historyEvicted");
  return true;
}

function countExcessSegments(segments: (Segment | undefined)[]): number {
  let textLength = 0;
  for (let index = segments.length - 1; index >= 0; index -= 1) {
    textLength += segments[index]?.textLength ?? 0;
    if (textLength > MAX_HISTORY_TEXT_LENGTH) return index + 1;
  }
  return 0;
}

/** A clock change breaks the order of event times, so every segment's summary is checked. */
export async function purgeHistory(context: StorageContext, retentionDays: number, nowMs: number) {
  const cutoffMs = nowMs - retentionDays * millisecondsInDay;
  const head = await readHead(context);
  const indexes = listSegmentIndexes(head);
  const segmentsByKey = await readSegments(context, indexes);
  const segments = indexes.map((index) => segmentsByKey.get(getSegmentKey(index)));

  const expiredIndexes = indexes.filter((_, offset) => {
    const segment = segments[offset];
    // A corrupt summary is rebuilt, and a gap is dropped once no event precedes it.
    return !segment || segment.oldestAtMs < cutoffMs || (offset === 0 && segment.textLength === 0);
  });
  if (expiredIndexes.length > 0) await removeEvents(context, head, expiredIndexes, cutoffMs);

  const remainingIndexes = listSegmentIndexes(await readHead(context));
  const excessCount = countExcessSegments(segments.slice(indexes.length - remainingIndexes.length));
  if (excessCount > 0) await evictSegments(context, excessCount);
  await context.values.commit([[LAST_PURGE_KEY, nowMs]]);
}

/** Also true when the clock has moved back by a day, which would otherwise postpone the purge. */
export async function isPurgeDue(context: StorageContext, nowMs: number): Promise<boolean> {
  const lastPurgeMs = (await context.values.readValue(LAST_PURGE_KEY))?.data;
  return typeof lastPurgeMs !== "number" || Math.abs(nowMs - lastPurgeMs) >= millisecondsInDay;
}
