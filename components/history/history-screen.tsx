import { startOfDay } from "date-fns/startOfDay";
import { useFocusEffect, useRouter } from "expo-router";
import { useCallback, useState } from "react";

import {
  Button,
  EmptyState,
  ErrorState,
  IconButton,
  LoadingState,
  Screen,
  SearchField,
  TabHeader,
} from "@/components/ui";
import { useCallHistory } from "@/hooks/use-call-history";
import { useCurrentTime } from "@/hooks/use-current-time";
import type { HistoryState } from "@/lib/history/types";
import { useServices } from "@/lib/services/context";

import { ClearHistoryButton } from "./clear-history-button";
import { HistoryList } from "./history-list";

function HistoryPlaceholder({ status, loadEvents }: HistoryState) {
  const router = useRouter();
  if (status === "error") {
    return <ErrorState title="Couldn’t load your history" onAction={loadEvents} />;
  }
  if (status !== "ready") return <LoadingState />;
  return (
    <EmptyState
      icon="history"
      title="No calls yet"
      message="Calls you make and get appear here, with the rule that applied and why."
    >
      <Button
        variant="tonal"
        icon="science"
        label="Test a call"
        onPress={() => router.push("/test-call")}
      />
    </EmptyState>
  );
}

function HistoryWithEvents({ events, isComplete }: HistoryState) {
  const { lifecycle, locale } = useServices();
  const todayEpochMs = startOfDay(useCurrentTime()).getTime();
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = searchText !== null;

  // Only while focused, so that the back button still leaves a call opened from the results.
  useFocusEffect(
    useCallback(
      () => (isSearching ? lifecycle.interceptBackPress(() => setSearchText(null)) : undefined),
      [isSearching, lifecycle],
    ),
  );

  const actions = (
    <>
      <IconButton
        icon={isSearching ? "search-off" : "search"}
        label={isSearching ? "Close search" : "Search"}
        onPress={() => setSearchText(isSearching ? null : "")}
      />
      <ClearHistoryButton />
    </>
  );

  return (
    <Screen scrollable={false} header={<TabHeader title="History" actions={actions} />}>
      {isSearching && (
        <SearchField
          autoFocus
          className="mx-4 mt-3"
          placeholder="Search names, numbers, rules"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <HistoryList
        events={events}
        isComplete={isComplete}
        searchText={searchText}
        uses24HourClock={locale.uses24HourClock()}
        todayEpochMs={todayEpochMs}
      />
    </Screen>
  );
}

export function HistoryScreen() {
  const history = useCallHistory();
  if (history.events.length > 0) return <HistoryWithEvents {...history} />;
  return (
    <Screen header={<TabHeader title="History" />}>
      <HistoryPlaceholder {...history} />
    </Screen>
  );
}
