import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { EmptyState, SearchField } from "@/components/ui";
import { LONG_LIST_PROPS } from "@/constants/lists";
import { useResultList } from "@/hooks/use-result-list";
import { foldText, listSearchWords } from "@/lib/text";

interface SearchableListProps<Item> {
  items: readonly Item[];
  searchPlaceholder: string;
  getKey: (item: Item) => string;
  /** Must keep its identity between renders, because the search index is built from it. */
  getSearchText: (item: Item) => string;
  /** Further texts that an item may contain instead of the words of `searchText`. */
  listAlternatives?: (searchText: string) => string[];
  /** Items that are selected when the list appears go first, and stay there while it is open. */
  isSelected: (item: Item) => boolean;
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the rows, and is hidden during a search. */
  header?: ReactNode;
}

/** A virtualized list below a search field. It fills its parent. */
export function SearchableList<Item>({
  items,
  searchPlaceholder,
  getKey,
  getSearchText,
  listAlternatives,
  isSelected,
  renderItem,
  header,
}: SearchableListProps<Item>) {
  const [searchText, setSearchText] = useState("");
  const [pinnedKeys] = useState(() => new Set(items.filter(isSelected).map(getKey)));

  const searchIndex = useMemo(
    () => items.map((item) => ({ item, text: foldText(getSearchText(item)) })),
    [items, getSearchText],
  );
  const words = listSearchWords(searchText);
  const alternatives = listAlternatives?.(searchText) ?? [];
  const matches = searchIndex
    .filter(
      ({ text }) =>
        words.every((word) => text.includes(word)) ||
        alternatives.some((alternative) => text.includes(alternative)),
    )
    .map(({ item }) => item);
  const isPinned = (item: Item) => pinnedKeys.has(getKey(item));
  const resultListProps = useResultList(
    [...matches.filter(isPinned), ...matches.filter((item) => !isPinned(item))],
    searchText,
  );

  return (
    <View className="flex-1 gap-1.5">
      <SearchField
        className="mx-4"
        placeholder={searchPlaceholder}
        value={searchText}
        onChangeText={setSearchText}
      />
      <FlatList
        {...LONG_LIST_PROPS}
        {...resultListProps}
        testID="searchable-list"
        renderItem={({ item }) => renderItem(item)}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<>{words.length === 0 && header}</>}
        ListEmptyComponent={
          <EmptyState
            icon="search-off"
            tone="neutral"
            title="No results"
            message="Check the spelling, or try fewer letters."
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: 4 } });
