import { useEffect, useMemo } from "react";

import { useHistoryStore } from "@/hooks/use-stores";
import type { HistoryState } from "@/lib/history/types";

/** The history store, which starts loading on first use. */
export function useCallHistory(): HistoryState {
  const history = useHistoryStore();
  const { loadEvents } = history;
  useEffect(() => void loadEvents(), [loadEvents]);
  return history;
}

/** An event is "missing" only once the whole history has been searched. */
export function useCallEvent(id: string) {
  const { events, status, isComplete, loadEvents } = useCallHistory();
  const event = useMemo(() => events.find((candidate) => candidate.id === id), [events, id]);
  const hasFailed = status === "error";
  return { event, hasFailed, isLoading: !event && !hasFailed && !isComplete, loadEvents };
}
