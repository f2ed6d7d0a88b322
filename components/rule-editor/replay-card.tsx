import { useState } from "react";
import { SectionList } from "react-native";

import { HistoryRow } from "@/components/history/history-row";
import { BottomSheet, Card, ListRow, SectionLabel, Text } from "@/components/ui";
import { useReplay } from "@/hooks/use-replay";
import type { ReplayResult } from "@/lib/preview/replay-draft";
import { summarizeReplay } from "@/lib/preview/replay-summary";
import type { RuleDefinition } from "@/lib/rules/types";
import { useServices } from "@/lib/services/context";

function listSections({ changes, unknownEvents }: ReplayResult, ruleName: string) {
  const changedEvents = changes.map(({ event, outcome }) => ({
    ...event,
    outcome,
    ruleName,
    notes: [],
  }));
  return [
    { title: "With this rule", data: changedEvents },
    { title: "Can’t tell · shown as they happened", data: unknownEvents },
  ].filter(({ data }) => data.length > 0);
}

function ReplayResultRow({ result, ruleName }: { result: ReplayResult; ruleName: string }) {
  const uses24HourClock = useServices().locale.uses24HourClock();
  const [isListOpen, setIsListOpen] = useState(false);
  const { headline, unknownNote } = summarizeReplay(result);
  const sections = listSections(result, ruleName);
  const hasCalls = sections.length > 0;

  return (
    <>
      <ListRow
        icon="history"
        tone={result.changes.length > 0 ? "primary" : "neutral"}
        title={<Text variant="label">{headline}</Text>}
        subtitle={unknownNote}
        chevron={hasCalls}
        onPress={hasCalls ? () => setIsListOpen(true) : undefined}
      />
      <BottomSheet
        fullHeight
        visible={isListOpen}
        title="Your past calls"
        onClose={() => setIsListOpen(false)}
      >
        <SectionList
          tabIndex={0}
          sections={sections}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <HistoryRow showsDay event={item} uses24HourClock={uses24HourClock} />
          )}
          renderSectionHeader={({ section }) => (
            <SectionLabel className="px-5 pt-3">{section.title}</SectionLabel>
          )}
        />
      </BottomSheet>
    </>
  );
}

/** What the draft would have done to past calls. */
export function ReplayCard({ draft, ruleId }: { draft: RuleDefinition; ruleId: string | null }) {
  const replay = useReplay(draft, ruleId);
  if (replay.status === "idle") return null;

  return (
    <>
      <SectionLabel>On your past calls</SectionLabel>
      <Card>
        {replay.status === "ready" ? (
          <ReplayResultRow result={replay.result} ruleName={draft.name.trim() || "This rule"} />
        ) : (
          <ListRow
            icon="history"
            tone="neutral"
            title={
              <Text color="muted">
                {replay.status === "error" ? "Couldn’t check your past calls" : "Checking…"}
              </Text>
            }
          />
        )}
      </Card>
    </>
  );
}
