import { GroupedCard, ListRow, Text } from "@/components/ui";
import { getOutcomeAppearance } from "@/constants/outcomes";
import { describeEffect } from "@/lib/history/effect-labels";
import type { CallEvent } from "@/lib/history/types";
import { formatDialString } from "@/lib/phone/format";
import { formatInteger } from "@/lib/text";

function formatDuration(durationMs: number): string {
  return durationMs < 1 ? "under 1 ms" : `${formatInteger(Math.round(durationMs))} ms`;
}

export function ActionsTaken({ event }: { event: CallEvent }) {
  const { label, icon, tone } = getOutcomeAppearance(event);
  return (
    <>
      <GroupedCard>
        <ListRow
          accessible
          icon={icon}
          tone={tone}
          title={label}
          subtitle={describeEffect(event, "past")}
        />
        {event.dialedNumber !== null && (
          <ListRow
            accessible
            icon="dialpad"
            tone="neutral"
            title={formatDialString(event.dialedNumber)}
            subtitle="What was dialed"
          />
        )}
      </GroupedCard>
      {event.decisionTimeMs !== null && (
        <Text variant="secondary" className="px-1">
          Decided in {formatDuration(event.decisionTimeMs)}
        </Text>
      )}
    </>
  );
}
