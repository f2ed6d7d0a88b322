import type { SearchFields } from "@/lib/search";

import { HIDDEN_CALLER_LABEL } from "./event-labels";
import { describeNotes } from "./note-labels";
import type { CallEvent } from "./types";

export const HISTORY_FILTERS = ["all", "incoming", "outgoing", "blocked"] as const;
export type HistoryFilter = (typeof HISTORY_FILTERS)[number];

/** A call that could not be placed is stored as "blocked", but no rule stopped it. */
export function wasStoppedByRule({ outcome, notes }: CallEvent): boolean {
  return outcome === "rejected" || (outcome === "blocked" && !notes.includes("notPlaced"));
}

export function filterEvents(events: CallEvent[], filter: HistoryFilter): CallEvent[] {
  if (filter === "all") return events;
  if (filter === "blocked") return events.filter(wasStoppedByRule);
  return events.filter(({ direction }) => direction === filter);
}

/** The number is part of the text too, because a caller ID can be a name. */
export function getEventSearchFields(event: CallEvent): SearchFields {
  const noteLabels = describeNotes(event).map(({ label }) => label);
  const caller = event.number ?? HIDDEN_CALLER_LABEL;
  return {
    text: [caller, event.contactName, event.ruleName, ...noteLabels].join(" "),
    number: event.number ?? "",
  };
}
