import { memo } from "react";
import { ScrollView, View } from "react-native";

import { FilterPill } from "@/components/ui";
import { HISTORY_FILTERS, type HistoryFilter } from "@/lib/history/filters";
import { capitalizeText } from "@/lib/text";

interface HistoryFiltersProps {
  value: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export const HistoryFilters = memo(function HistoryFilters({
  value,
  onChange,
}: HistoryFiltersProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <View role="radiogroup" aria-label="Show" className="flex-row gap-1.5 px-4">
        {HISTORY_FILTERS.map((filter) => (
          <FilterPill
            key={filter}
            role="radio"
            label={capitalizeText(filter)}
            selected={filter === value}
            onPress={() => onChange(filter)}
          />
        ))}
      </View>
    </ScrollView>
  );
});
