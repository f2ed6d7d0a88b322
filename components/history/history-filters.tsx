import { memo } from "react";
import { ScrollView } from "react-native";

import { RadioPills } from "@/components/ui";
import { HISTORY_FILTERS, type HistoryFilter } from "@/lib/history/filters";
import { capitalizeText } from "@/lib/text";

const FILTER_OPTIONS = HISTORY_FILTERS.map((value) => ({ value, label: capitalizeText(value) }));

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
      <RadioPills
        label="Show"
        className="flex-nowrap px-4"
        options={FILTER_OPTIONS}
        value={value}
        onChange={onChange}
      />
    </ScrollView>
  );
});
