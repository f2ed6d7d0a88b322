import { useRouter } from "expo-router";

import { Banner, Text } from "@/components/ui";
import { describeNotes } from "@/lib/history/note-labels";
import { describeUnlistedRules } from "@/lib/history/trace-labels";
import type { CallEvent } from "@/lib/history/types";

import { RuleTraceCard } from "./rule-trace-card";

/** Why a real or tested call got its outcome: its notes, then each rule that was evaluated. */
export function CallTrace({ event }: { event: CallEvent }) {
  const router = useRouter();
  const { trace, notes } = event;
  const unlistedRules = describeUnlistedRules(trace);

  return (
    <>
      {describeNotes(event).map(({ label, explanation, isProblem, guideSlug }) => (
        <Banner
          key={label}
          tone={isProblem ? "warning" : "neutral"}
          icon={isProblem ? "warning" : "info"}
          message={`${label}. ${explanation}`}
          actionLabel={guideSlug && "Help"}
          onAction={() => router.push(`/guide/${guideSlug}`)}
        />
      ))}
      {trace.rules.length === 0 && notes.length === 0 && (
        <Banner tone="neutral" icon="info" message={`No ${event.direction} rule was on.`} />
      )}
      {trace.rules.map((rule) => (
        <RuleTraceCard
          key={rule.ruleId}
          rule={rule}
          notes={notes}
          isDeciding={rule.ruleId === event.ruleId}
        />
      ))}
      {unlistedRules ? (
        <Text variant="secondary" className="px-1">
          {unlistedRules}
        </Text>
      ) : null}
    </>
  );
}
