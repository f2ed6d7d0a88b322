import { memo, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { EmptyState, SearchField, SectionLabel } from "@/components/ui";
import { LONG_LIST_PROPS } from "@/constants/lists";
import { FLOATING_BUTTON_CLEARANCE } from "@/constants/theme";
import { useResultList } from "@/hooks/use-result-list";
import { useSearch } from "@/hooks/use-search";
import type { SearchFields } from "@/lib/search";
import type { SpamEntry } from "@/lib/spam/types";
import { formatCount, formatInteger } from "@/lib/text";

import { SpamEntryRow } from "./spam-entry-row";
import { SpamRuleNotice } from "./spam-rule-notice";

interface SpamEntryListProps {
  entries: SpamEntry[];
  /** Must keep its identity between renders, or every row renders again. */
  onEdit: (entry: SpamEntry) => void;
}

function getSearchFields({ note, normalized }: SpamEntry): SearchFields {
  return { text: note ?? "", number: normalized };
}

interface EntryRowsProps extends SpamEntryListProps {
  totalCount: number;
  query: string;
}

const EntryRows = memo(function EntryRows({ entries, totalCount, query, onEdit }: EntryRowsProps) {
  const resultListProps = useResultList(entries, query);
  const total = formatCount(totalCount, "entry", "entries");
  const isFiltered = entries.length < totalCount;

  return (
    <FlatList
      {...LONG_LIST_PROPS}
      {...resultListProps}
      testID="spam-list"
      renderItem={({ item }) => <SpamEntryRow entry={item} onPress={onEdit} />}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View className="px-4 pb-1">
          <SpamRuleNotice className="mb-1 mt-1" />
          <SectionLabel aria-live="polite">
            {isFiltered ? `${formatInteger(entries.length)} of ${total}` : total}
          </SectionLabel>
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="search-off"
          tone="neutral"
          title="No entries found"
          message="Try part of a number or a word from its note."
        />
      }
    />
  );
});

export function SpamEntryList({ entries, onEdit }: SpamEntryListProps) {
  const [searchText, setSearchText] = useState("");
  const { matches, query } = useSearch(entries, searchText, getSearchFields);

  return (
    <>
      <SearchField
        className="mx-4 mb-1 mt-3"
        placeholder="Search numbers and notes"
        value={searchText}
        onChangeText={setSearchText}
      />
      <EntryRows entries={matches} totalCount={entries.length} query={query} onEdit={onEdit} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
