import { View } from "react-native";

import { Chip, Text } from "@/components/ui";
import { DIRECTION_LABELS } from "@/constants/directions";
import { getOutcomeAppearance } from "@/constants/outcomes";
import { useCurrentTime } from "@/hooks/use-current-time";
import { formatEventNumber } from "@/lib/history/event-labels";
import type { CallEvent } from "@/lib/history/types";
import { useServices } from "@/lib/services/context";
import { formatClockTime, formatDay } from "@/lib/time-text";

import { CallAvatar } from "./call-avatar";

export function CallSummary({ event }: { event: CallEvent }) {
  const { locale } = useServices();
  const epochMs = Date.parse(event.at);
  const day = formatDay(epochMs, useCurrentTime());
  const time = `${day} ${formatClockTime(epochMs, locale.uses24HourClock())}`;
  const number = formatEventNumber(event);

  return (
    <View className="items-center gap-1 py-1">
      <CallAvatar event={event} size={64} />
      <Text selectable role="heading" variant="headline" className="max-w-full pt-1 text-center">
        {event.contactName ?? number}
      </Text>
      {event.contactName !== null && (
        <Text selectable variant="lead" className="text-center">
          {number}
        </Text>
      )}
      <Text color="muted" className="text-center">
        {[DIRECTION_LABELS[event.direction], time, event.simName].filter(Boolean).join(" · ")}
      </Text>
      <Chip {...getOutcomeAppearance(event)} className="mt-1" />
    </View>
  );
}
