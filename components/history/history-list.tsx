import { useRouter } from "expo-router";
import { memo, useCallback, useMemo, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { EmptyState, LoadingState, SectionLabel } from "@/components/ui";
import { LONG_LIST_PROPS } from "@/constants/lists";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { REMAINING_ROWS_DELAY_MS, TYPING_ROW_COUNT, useResultList } from "@/hooks/use-result-list";
import { useSearch } from "@/hooks/use-search";
import { type DayHeader, insertDayHeaders } from "@/lib/history/days";
import { filterEvents, getEventSearchFields, type HistoryFilter } from "@/lib/history/filters";
import type { CallEvent } from "@/lib/history/types";
import { formatDay } from "@/lib/time-text";

import { HistoryFilters } from "./history-filters";
import { HistoryRow } from "./history-row";
import { SevenDayCard } from "./seven-day-card";

/** The list grows by this many calls as it scrolls, so that a search can stop early. */
const PAGE_SIZE = 200;

interface HistoryListProps {
  events: CallEvent[];
  isComplete: boolean;
  /** Null while the search is closed. */
  searchText: string | null;
  uses24HourClock: boolean;
  todayEpochMs: number;
}

export const HistoryList = memo(function HistoryList({
  events,
  isComplete,
  searchText,
  uses24HourClock,
  todayEpochMs,
}: HistoryListProps) {
  const router = useRouter();
  const [filter, setFilter] = useState<HistoryFilter>("all");
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const filteredEvents = useMemo(() => filterEvents(events, filter), [events, filter]);
  // A keystroke searches only as far as the rows that it draws.
  const isTyping = useDebouncedValue(searchText, REMAINING_ROWS_DELAY_MS) !== searchText;
  const rowLimit = isTyping && searchText ? TYPING_ROW_COUNT : maxCount;
  const { matches, query } = useSearch(filteredEvents, searchText, getEventSearchFields, rowLimit);
  const items = useMemo(() => insertDayHeaders(matches), [matches]);
  const isSearching = searchText !== null;
  const resultListProps = useResultList(items, query);
  const openCall = useCallback(({ id }: CallEvent) => router.push(`/call/${id}`), [router]);

  function showNextPage() {
    // While the user types, the list holds only its first rows, and its end is not the page's.
    const isPageShown = resultListProps.data === items && matches.length === maxCount;
    if (isPageShown) setMaxCount(maxCount + PAGE_SIZE);
  }

  function renderItem({ item }: { item: DayHeader | CallEvent }) {
    return "dayStartEpochMs" in item ? (
      <SectionLabel className="px-5 pb-1 pt-3.5">
        {formatDay(item.dayStartEpochMs, todayEpochMs)}
      </SectionLabel>
    ) : (
      <HistoryRow event={item} uses24HourClock={uses24HourClock} onPress={openCall} />
    );
  }

  const emptyState = isSearching ? (
    <EmptyState
      icon="search-off"
      tone="neutral"
      title="No calls found"
      message="Try part of a name, a number or a rule’s name."
    />
  ) : (
    <EmptyState
      icon="filter-list"
      tone="neutral"
      title={`No ${filter} calls`}
      message="Choose All to see every call."
    />
  );

  return (
    <FlatList
      {...LONG_LIST_PROPS}
      {...resultListProps}
      testID="history-list"
      renderItem={renderItem}
      onEndReached={showNextPage}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View className="-mb-2 gap-1 pt-1">
          {!isSearching && (
            <View className="px-4 pt-2">
              <SevenDayCard events={events} todayEpochMs={todayEpochMs} />
            </View>
          )}
          <HistoryFilters value={filter} onChange={setFilter} />
        </View>
      }
      ListEmptyComponent={isComplete ? emptyState : <LoadingState label="Loading older calls…" />}
    />
  );
});

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: 24 } });
