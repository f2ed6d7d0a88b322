import { memo } from "react";
import { View } from "react-native";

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
    <View role="radiogroup" aria-label="Show" className="flex-row flex-wrap gap-x-1.5">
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
  );
});
