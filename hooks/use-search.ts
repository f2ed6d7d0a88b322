import { useMemo } from "react";

import { useHomeRegion } from "@/hooks/use-stores";
import { buildSearchIndex, type SearchFields, searchItems } from "@/lib/search";

/**
 * The first `maxCount` items that match `searchText`. A null `searchText` means that the search is
 * closed, and no index is built.
 */
export function useSearch<Item>(
  items: Item[],
  searchText: string | null,
  getFields: (item: Item) => SearchFields,
  maxCount = Infinity,
): { matches: Item[]; query: string } {
  const homeRegion = useHomeRegion();
  const query = searchText?.trim() ?? "";
  const isOpen = searchText !== null;

  const index = useMemo(
    () => (isOpen ? buildSearchIndex(items, getFields) : null),
    [isOpen, items, getFields],
  );
  const matches = useMemo(
    () =>
      index && query ? searchItems(index, query, homeRegion, maxCount) : items.slice(0, maxCount),
    [index, query, homeRegion, items, maxCount],
  );
  return { matches, query };
}
