import { useEffect, useState } from "react";

import { useServices } from "@/lib/services/context";

const REFRESH_INTERVAL_MS = 15_000;

/** The clock's epoch milliseconds, refreshed at an interval and when the app regains focus. */
export function useCurrentTime(): number {
  const { clock, lifecycle } = useServices();
  const [, setRefreshCount] = useState(0);

  useEffect(() => {
    const refreshTime = () => setRefreshCount((count) => count + 1);
    const interval = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const unsubscribe = lifecycle.subscribeToFocus(refreshTime);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [lifecycle]);

  // Read on every render: a stored time would lag behind a pause that has just started.
  return clock.getEpochMs();
}
