import { createStore } from "zustand/vanilla";

import { yieldToEventLoop } from "@/lib/event-loop";
import { throwSaveError } from "@/lib/storage/errors";
import type { StoreServices } from "@/lib/storage/store-services";
import { isValidEvent } from "@/lib/storage/validators";

import type { CallEvent, HistoryState } from "./types";

const FIRST_PAGE_SIZE = 100;
const PAGE_SIZE = 250;

/** Stored dates are UTC in one ISO 8601 format, so text order is time order. */
function compareNewestFirst(first: CallEvent, second: CallEvent): number {
  return Number(first.at < second.at) - Number(first.at > second.at);
}

/** Events arrive in time order unless the clock was changed, so the sort is rarely needed. */
function sortEvents(events: CallEvent[]): CallEvent[] {
  const isSorted = events.every((event, index) => (events[index - 1] ?? event).at >= event.at);
  return isSorted ? events : events.sort(compareNewestFirst);
}

export function createHistoryStore({ database }: StoreServices) {
  /** Null until loading starts. Clearing the history replaces it, which cancels a load. */
  let loadState: { seenIds: Set<string>; unpublishedEvents: CallEvent[] } | null = null;
  let firstPageLoad: Promise<void> = Promise.resolve();

  /** A page can contain an event that a notification has already added or removed. */
  function takeUnseenEvents(events: CallEvent[]): CallEvent[] {
    const unseenEvents = events.filter(({ id }) => !loadState?.seenIds.has(id));
    for (const { id } of unseenEvents) loadState?.seenIds.add(id);
    return unseenEvents;
  }

  async function loadPage(cursor: number | null): Promise<void> {
    const activeLoad = loadState;
    try {
      const size = cursor === null ? FIRST_PAGE_SIZE : PAGE_SIZE;
      const { events, nextCursor } = await database.readHistoryPage(cursor, size, isValidEvent);
      if (!activeLoad || activeLoad !== loadState) return;
      activeLoad.unpublishedEvents.push(...takeUnseenEvents(events));

      // Publishing when the list has doubled keeps the screens' total work linear.
      const shownEvents = store.getState().events;
      const isComplete = nextCursor === null;
      if (
        cursor === null ||
        isComplete ||
        activeLoad.unpublishedEvents.length >= shownEvents.length
      ) {
        const allEvents = sortEvents(shownEvents.concat(activeLoad.unpublishedEvents.splice(0)));
        store.setState({ status: "ready", isComplete, events: allEvents });
      }
      if (nextCursor !== null) {
        void yieldToEventLoop().then(() =>
          activeLoad === loadState ? loadPage(nextCursor) : undefined,
        );
      }
    } catch {
      if (activeLoad !== loadState) return;
      loadState = null;
      store.setState({ status: "error", events: [] });
    }
  }

  const store = createStore<HistoryState>((set) => ({
    status: "loading",
    isComplete: false,
    events: [],

    loadEvents() {
      if (!loadState) {
        loadState = { seenIds: new Set(), unpublishedEvents: [] };
        set({ status: "loading" });
        firstPageLoad = loadPage(null);
      }
      return firstPageLoad;
    },

    clearHistory: () => database.clearHistory().catch(throwSaveError),
  }));

  database.subscribe((event) => {
    if (event.type === "historyCleared") {
      loadState = { seenIds: new Set(), unpublishedEvents: [] };
      store.setState({ status: "ready", isComplete: true, events: [] });
    } else if (loadState && event.type === "eventsAdded") {
      const addedEvents = takeUnseenEvents(event.events).reverse();
      store.setState(({ events }) => ({ events: sortEvents(addedEvents.concat(events)) }));
    } else if (loadState && event.type === "eventsRemoved") {
      const removedIds = new Set(event.ids);
      const isKept = ({ id }: CallEvent) => !removedIds.has(id);
      for (const id of removedIds) loadState.seenIds.add(id);
      loadState.unpublishedEvents = loadState.unpublishedEvents.filter(isKept);
      store.setState(({ events }) => ({ events: events.filter(isKept) }));
    }
  });
  return store;
}
