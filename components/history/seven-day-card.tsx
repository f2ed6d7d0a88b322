import { format } from "date-fns/format";
import { memo } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui";
import { mergeClassNames } from "@/lib/class-names";
import { countStoppedCallsByDay, STATISTICS_DAY_COUNT } from "@/lib/history/days";
import type { CallEvent } from "@/lib/history/types";
import { formatInteger } from "@/lib/text";

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 42;

interface SevenDayCardProps {
  events: readonly CallEvent[];
  todayEpochMs: number;
}

export const SevenDayCard = memo(function SevenDayCard({
  events,
  todayEpochMs,
}: SevenDayCardProps) {
  const days = countStoppedCallsByDay(events, todayEpochMs);
  const totalCount = days.reduce((sum, { count }) => sum + count, 0);
  const maxCount = Math.max(1, ...days.map(({ count }) => count));
  const dayLabels = days.map((day) => `${format(day.dayStartEpochMs, "EEEE")} ${day.count}`);

  return (
    <View className="flex-row items-end justify-between gap-3 rounded-card bg-primary p-4">
      <View accessible className="flex-1">
        <Text variant="stat" color="on-primary">
          {formatInteger(totalCount)}
        </Text>
        <Text variant="secondary" color="on-primary">
          {totalCount === 1 ? "call" : "calls"} stopped in {STATISTICS_DAY_COUNT} days
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={`Stopped per day: ${dayLabels.join(", ")}`}
        className="flex-row items-end gap-1.5"
      >
        {days.map(({ dayStartEpochMs, count }, index) => (
          <View key={dayStartEpochMs} className="w-[15px] items-center gap-0.5">
            <View
              className={mergeClassNames(
                "w-full rounded-[5px] bg-on-primary",
                index === days.length - 1 ? "opacity-100" : "opacity-50",
              )}
              style={{
                height: MIN_BAR_HEIGHT + ((MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * count) / maxCount,
              }}
            />
            <Text variant="caption" color="on-primary" allowFontScaling={false}>
              {format(dayStartEpochMs, "EEEEE")}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
});
