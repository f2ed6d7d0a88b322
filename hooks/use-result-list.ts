import { useEffect, useRef, useState } from "react";
import type { FlatList } from "react-native";

/** Enough to fill the screen between a search field and the keyboard. */
export const TYPING_ROW_COUNT = 7;
export const REMAINING_ROWS_DELAY_MS = 100;

/** New results then update the mounted rows in place, which is cheaper than replacing them. */
const getIndexKey = (_item: unknown, index: number) => String(index);

/**
 * `FlatList` props for the results of a search. When `query` changes, the list returns to its top
 * and draws the rows above the keyboard. The rest of its window follows when typing pauses.
 */
export function useResultList<Item>(items: readonly Item[], query: string) {
  const ref = useRef<FlatList<Item>>(null);
  const [renderedQuery, setRenderedQuery] = useState(query);

  useEffect(() => {
    if (query === renderedQuery) return;
    ref.current?.scrollToOffset({ offset: 0, animated: false });
    const timer = setTimeout(() => setRenderedQuery(query), REMAINING_ROWS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query, renderedQuery]);

  const data = query === renderedQuery ? items : items.slice(0, TYPING_ROW_COUNT);
  return { ref, data, keyExtractor: getIndexKey };
}
