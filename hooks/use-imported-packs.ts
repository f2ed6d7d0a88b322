import { useMemo } from "react";

import { useSpamList } from "@/hooks/use-spam-list";
import { useRulesStore } from "@/hooks/use-stores";
import { getImportedPackIds } from "@/lib/packs/imported-packs";

/** The stored rules and spam entries, and the packs that they belong to. */
export function useImportedPacks() {
  const rules = useRulesStore((state) => state.rules);
  const { entries: spamEntries, status } = useSpamList();

  const lists = useMemo(() => ({ rules, spamEntries }), [rules, spamEntries]);
  const importedPackIds = useMemo(() => getImportedPackIds(lists), [lists]);
  return { lists, importedPackIds, isLoading: status === "loading" };
}
