import { useEffect } from "react";

import { useSpamStore } from "@/hooks/use-stores";
import type { SpamState } from "@/lib/spam/types";

/** The spam store, which starts loading on first use. */
export function useSpamList(): SpamState {
  const spamList = useSpamStore();
  const { loadEntries } = spamList;
  useEffect(() => void loadEntries(), [loadEntries]);
  return spamList;
}
