import { useRouter } from "expo-router";

import { GroupedCard, ListRow, SectionLabel } from "@/components/ui";
import { useRulesStore } from "@/hooks/use-stores";
import { formatEventNumber } from "@/lib/history/event-labels";
import type { CallEvent } from "@/lib/history/types";

import { AlwaysAllowRow } from "./always-allow-row";

interface NextTimeSectionProps {
  event: CallEvent;
  /** Null unless the call came in from a number that a rule can match. */
  callerPattern: string | null;
}

export function NextTimeSection({ event, callerPattern }: NextTimeSectionProps) {
  const router = useRouter();
  const decidingRule = useRulesStore((state) => state.rules.find(({ id }) => id === event.ruleId));

  return (
    <>
      <SectionLabel>Next time</SectionLabel>
      <GroupedCard>
        {callerPattern !== null && (
          <AlwaysAllowRow
            pattern={callerPattern}
            callerName={event.contactName ?? formatEventNumber(event)}
          />
        )}
        <ListRow
          chevron
          icon="science"
          title="Test this call"
          subtitle="See what your rules would do now"
          onPress={() => router.push({ pathname: "/test-call", params: { eventId: event.id } })}
        />
        {decidingRule && (
          <ListRow
            chevron
            icon="edit"
            title="Edit the rule"
            subtitle={decidingRule.name}
            onPress={() => router.push(`/rule/${decidingRule.id}`)}
          />
        )}
      </GroupedCard>
    </>
  );
}
