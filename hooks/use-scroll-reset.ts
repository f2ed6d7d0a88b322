import { useEffect, useRef } from "react";
import type { FlatList } from "react-native";

/** A ref for a list that returns to its top whenever `query` changes. */
export function useScrollReset<Item>(query: string) {
  const listRef = useRef<FlatList<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);
  return listRef;
}
