import { useRouter } from "expo-router";
import { useState } from "react";

import { SpamEntrySheet } from "@/components/spam/spam-entry-sheet";
import { SpamRuleNotice } from "@/components/spam/spam-rule-notice";
import { Banner, Button, Screen, SectionLabel, StackHeader } from "@/components/ui";
import { useSpamList } from "@/hooks/use-spam-list";
import { useStackedLayout } from "@/hooks/use-stacked-layout";
import { useHomeRegion } from "@/hooks/use-stores";
import { canCreateRuleFrom, findEventPattern } from "@/lib/history/caller";
import type { CallEvent } from "@/lib/history/types";
import { formatPattern } from "@/lib/phone/format";
import { coversPattern } from "@/lib/phone/pattern";
import type { SpamEntry } from "@/lib/spam/types";

import { ActionsTaken } from "./actions-taken";
import { CallSummary } from "./call-summary";
import { CallTrace } from "./call-trace";
import { NextTimeSection } from "./next-time-section";

export function CallDetails({ event }: { event: CallEvent }) {
  const router = useRouter();
  const homeRegion = useHomeRegion();
  const isStacked = useStackedLayout();
  const { entries, status } = useSpamList();
  const [editedEntry, setEditedEntry] = useState<SpamEntry | "new" | null>(null);

  const callerPattern = event.direction === "incoming" ? findEventPattern(event, homeRegion) : null;
  const spamEntry = entries.find(
    ({ normalized }) => callerPattern !== null && coversPattern(normalized, callerPattern),
  );

  const actions = canCreateRuleFrom(event, homeRegion) && (
    <>
      {spamEntry && (
        <Banner
          tone="neutral"
          icon="block"
          message={`In your spam list as ${formatPattern(spamEntry.normalized)}`}
          actionLabel="Edit"
          onAction={() => setEditedEntry(spamEntry)}
        />
      )}
      {callerPattern !== null && !spamEntry && (
        <Button
          variant="tonal"
          icon="block"
          label="Add to spam list"
          loading={status === "loading"}
          onPress={() => setEditedEntry("new")}
        />
      )}
      <Button
        icon="add"
        label="Create rule from this call"
        onPress={() => router.push({ pathname: "/rule/new", params: { eventId: event.id } })}
      />
    </>
  );

  // With large text, a fixed footer would cover half of the screen.
  return (
    <Screen header={<StackHeader title="Call details" />} footer={!isStacked && actions}>
      <CallSummary event={event} />
      {isStacked && actions}
      {spamEntry && <SpamRuleNotice className="mt-1" />}
      <SectionLabel>Why</SectionLabel>
      <CallTrace event={event} />
      <SectionLabel>Actions taken</SectionLabel>
      <ActionsTaken event={event} />
      <NextTimeSection event={event} callerPattern={callerPattern} />
      {editedEntry && (
        <SpamEntrySheet
          entry={editedEntry === "new" ? undefined : editedEntry}
          initialPattern={callerPattern ?? ""}
          onHidden={() => setEditedEntry(null)}
        />
      )}
    </Screen>
  );
}
