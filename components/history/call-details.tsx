import { useRouter } from "expo-router";
import { useState } from "react";

import { SpamEntrySheet } from "@/components/spam/spam-entry-sheet";
import { SpamRuleNotice } from "@/components/spam/spam-rule-notice";
import {
  Banner,
  Button,
  GroupedCard,
  ListRow,
  Screen,
  SectionLabel,
  StackHeader,
} from "@/components/ui";
import { useSpamList } from "@/hooks/use-spam-list";
import { useRulesStore, useSettingsStore } from "@/hooks/use-stores";
import { canCreateRuleFrom, findEventPattern } from "@/lib/history/caller";
import { formatEventNumber } from "@/lib/history/event-labels";
import type { CallEvent } from "@/lib/history/types";
import { formatPattern } from "@/lib/phone/format";
import { coversPattern } from "@/lib/phone/pattern";

import { ActionsTaken } from "./actions-taken";
import { AlwaysAllowRow } from "./always-allow-row";
import { CallSummary } from "./call-summary";
import { CallTrace } from "./call-trace";

export function CallDetails({ event }: { event: CallEvent }) {
  const router = useRouter();
  const homeRegion = useSettingsStore((state) => state.settings.homeRegion);
  const decidingRule = useRulesStore((state) => state.rules.find(({ id }) => id === event.ruleId));
  const { entries, status } = useSpamList();
  const [isAddingEntry, setIsAddingEntry] = useState(false);

  const callerPattern = event.direction === "incoming" ? findEventPattern(event, homeRegion) : null;
  const spamEntry = entries.find(
    ({ normalized }) => callerPattern !== null && coversPattern(normalized, callerPattern),
  );

  const footer = canCreateRuleFrom(event, homeRegion) && (
    <>
      {spamEntry && (
        <Banner
          tone="neutral"
          icon="block"
          message={`In your spam list as ${formatPattern(spamEntry.normalized)}`}
        />
      )}
      {callerPattern !== null && !spamEntry && (
        <Button
          variant="tonal"
          icon="block"
          label="Add to spam list"
          loading={status === "loading"}
          onPress={() => setIsAddingEntry(true)}
        />
      )}
      <Button
        icon="add"
        label="Create rule from this call"
        onPress={() => router.push({ pathname: "/rule/new", params: { eventId: event.id } })}
      />
    </>
  );

  return (
    <Screen header={<StackHeader title="Call details" />} footer={footer}>
      <CallSummary event={event} />
      {spamEntry && <SpamRuleNotice className="mt-1" />}
      <SectionLabel>Why</SectionLabel>
      <CallTrace event={event} />
      <SectionLabel>Actions taken</SectionLabel>
      <ActionsTaken event={event} />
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
      {isAddingEntry && callerPattern !== null && (
        <SpamEntrySheet initialPattern={callerPattern} onHidden={() => setIsAddingEntry(false)} />
      )}
    </Screen>
  );
}
