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
  let { firstSequence } = head;

  for (const index of segmentIndexes) {
    const start = Math.max(index * SEGMENT_SIZE, head.firstSequence);
    const sequences = listRange(start, Math.min((index + 1) * SEGMENT_SIZE, head.nextSequence));
    const events = await readEvents(context, sequences);
    let segment: Segment | undefined;
    for (const sequence of sequences) {
      const event = events.get(getEventKey(sequence));
      if (event && Date.parse(event.at) >= cutoffMs) {
        segment = addEventToSegment(segment, event);
        continue;
      }
      if (event) removedEvents.push(event);
      if (sequence === firstSequence) firstSequence += 1;
      if (event || sequence < firstSequence) writes.push([getEventKey(sequence), null]);
    }
    writes.push([getSegmentKey(index), segment ?? null]);
  }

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

  // A segment without a summary is empty or had a corrupt one, and is read to find out which.
  const expiredIndexes = indexes.filter(
    (_, offset) => (segments[offset]?.oldestAtMs ?? -Infinity) < cutoffMs,
  );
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
