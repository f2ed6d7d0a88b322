import { memo } from "react";
import { View } from "react-native";

import { Chip, Icon, Text, Touchable } from "@/components/ui";
import { DIRECTION_LABELS } from "@/constants/directions";
import { getOutcomeAppearance } from "@/constants/outcomes";
import { useStackedLayout } from "@/hooks/use-stacked-layout";
import { mergeClassNames } from "@/lib/class-names";
import { formatEventNumber } from "@/lib/history/event-labels";
import { describeNotes } from "@/lib/history/note-labels";
import type { CallEvent } from "@/lib/history/types";
import { useServices } from "@/lib/services/context";
import { formatClockTime, formatDay } from "@/lib/time-text";

import { CallAvatar } from "./call-avatar";

const SIDE_BY_SIDE_CLASSES = {
  row: "flex-row items-center gap-3",
  caller: "flex-1 gap-0.5",
  outcome: "max-w-[40%] items-end gap-1",
};

const STACKED_CLASSES = {
  row: "gap-1.5",
  caller: "gap-0.5",
  outcome: "flex-row flex-wrap items-center justify-between gap-x-3",
};

interface HistoryRowProps {
  event: CallEvent;
  /** Read once by the list, because it is a native call and the row is memoized. */
  uses24HourClock: boolean;
  /** Adds the day to the time, for a list without day sections. */
  showsDay?: boolean;
  /** Without it the row is not a control. */
  onPress?: (event: CallEvent) => void;
}

export const HistoryRow = memo(function HistoryRow({
  event,
  uses24HourClock,
  showsDay,
  onPress,
}: HistoryRowProps) {
  const { clock } = useServices();
  const isStacked = useStackedLayout();
  const epochMs = Date.parse(event.at);
  const clockTime = formatClockTime(epochMs, uses24HourClock);
  const time = showsDay ? `${formatDay(epochMs, clock.getEpochMs())} ${clockTime}` : clockTime;
  const number = formatEventNumber(event);
  const outcome = getOutcomeAppearance(event);

  // Without a rule, the first note is the reason for the outcome.
  const notes = describeNotes(event);
  const reason = event.ruleName || (notes[0]?.label ?? "No rule matched");
  const remarks = (event.ruleName ? notes : notes.slice(1)).map(({ label }) => label);

  const direction = DIRECTION_LABELS[event.direction];
  const labelParts = [
    direction,
    event.contactName,
    number,
    outcome.label,
    reason,
    ...remarks,
    time,
  ];
  const layout = isStacked ? STACKED_CLASSES : SIDE_BY_SIDE_CLASSES;
  const Container = onPress ? Touchable : View;

  return (
    <Container
      accessible
      aria-label={onPress && labelParts.filter(Boolean).join(", ")}
      className={mergeClassNames("min-h-[68px] border-b border-border px-5 py-2.5", layout.row)}
      onPress={onPress && (() => onPress(event))}
    >
      {!isStacked && <CallAvatar event={event} />}
      <View className={layout.caller}>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="rowTitle" numberOfLines={2} className="max-w-full">
            {event.contactName ?? number}
          </Text>
          {event.contactName !== null && <Text variant="caption">{number}</Text>}
        </View>
        <View className="flex-row items-center gap-1">
          <Icon
            name={event.direction === "incoming" ? "call-received" : "call-made"}
            size={14}
            color="muted"
          />
          <Text variant="secondary" numberOfLines={isStacked ? 2 : 1} className="shrink">
            {reason}
          </Text>
        </View>
        {remarks.map((remark) => (
          <Text key={remark} variant="chip" color="warning">
            {remark}
          </Text>
        ))}
      </View>
      <View className={layout.outcome}>
        <Text variant="secondary" className="text-right">
          {time}
        </Text>
        <Chip label={outcome.label} tone={outcome.tone} />
      </View>
    </Container>
  );
});
