import { useEffect } from "react";

import type { SpamState } from "@/lib/spam/types";

import { useSpamStore } from "./use-stores";

/** The spam store, which starts loading on first use. */
export function useSpamList(): SpamState {
  const spamList = useSpamStore();
  const { loadEntries } = spamList;
  useEffect(() => void loadEntries(), [loadEntries]);
  return spamList;
}
