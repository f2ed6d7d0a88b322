import type { Change, StorageContext } from "@/lib/storage/context";
import { RECOVERY_PREFIX } from "@/lib/storage/recovery";
import type { HistoryPage, Validator } from "@/lib/storage/types";
import type { Write } from "@/lib/storage/value-store";

import { listActivityWrites } from "./activity-index";
import {
  addEventToSegment,
  getEventKey,
  getSegmentIndex,
  getSegmentKey,
  HEAD_KEY,
  HISTORY_PREFIX,
  listRange,
  readEvents,
  readHead,
  readSegments,
} from "./log-layout";
import { addCallToActivity } from "./number-activity";
import type { CallEvent } from "./types";

export async function readHistoryPage(
  context: StorageContext,
  cursor: number | null,
  size: number,
  isValid?: Validator,
): Promise<HistoryPage> {
  const { firstSequence, nextSequence } = await readHead(context);
  const end = cursor ?? nextSequence;
  const start = Math.max(end - size, firstSequence);
  const events = await readEvents(context, listRange(start, end).reverse(), isValid);
  return { events: [...events.values()], nextCursor: start > firstSequence ? start : null };
}

export async function stageEvents(context: StorageContext, events: CallEvent[]): Promise<Change> {
  const head = await readHead(context);
  const segments = await readSegments(context, [getSegmentIndex(head.nextSequence)]);
  const eventWrites = events.map((event, offset): Write => {
    const sequence = head.nextSequence + offset;
    const segmentKey = getSegmentKey(getSegmentIndex(sequence));
    segments.set(segmentKey, addEventToSegment(segments.get(segmentKey), event));
    return [getEventKey(sequence), event];
  });

  return {
    writes: [
      [HEAD_KEY, { ...head, nextSequence: head.nextSequence + events.length }],
      ...eventWrites,
      ...segments,
      ...(await listActivityWrites(context, events, addCallToActivity)),
    ],
    onCommit: () => context.publish({ type: "eventsAdded", events }),
  };
}

/** Also deletes the per-number activity and the recovery copies of corrupt history values. */
export async function clearHistory(context: StorageContext): Promise<void> {
  const { nextSequence } = await readHead(context);
  const deletions = (await context.values.listKeys())
    .filter(
      (key) => key.startsWith(HISTORY_PREFIX) || key.startsWith(RECOVERY_PREFIX + HISTORY_PREFIX),
    )
    .filter((key) => key !== HEAD_KEY)
    .map((key): Write => [key, null]);

  const head = { firstSequence: nextSequence, nextSequence };
  await context.values.commit([[HEAD_KEY, head], ...deletions]);
  context.publish({ type: "historyCleared" });
}
