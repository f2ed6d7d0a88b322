import { useMemo } from "react";

import { getImportedPackIds } from "@/lib/packs/imported-packs";

import { useSpamList } from "./use-spam-list";
import { useRulesStore } from "./use-stores";

/** The stored rules and spam entries, and the packs that they belong to. */
export function useImportedPacks() {
  const rules = useRulesStore((state) => state.rules);
  const { entries: spamEntries, status } = useSpamList();

  const lists = useMemo(() => ({ rules, spamEntries }), [rules, spamEntries]);
  const importedPackIds = useMemo(() => getImportedPackIds(lists), [lists]);
  return { lists, importedPackIds, isLoading: status === "loading" };
}
