import { useQuery } from "@tanstack/react-query";

import { useCallHistory } from "@/hooks/use-call-history";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { DEVICE_QUERY_KEY } from "@/hooks/use-device-queries";
import { useHomeRegion, useRulesStore } from "@/hooks/use-stores";
import { replayDraft, type ReplayResult } from "@/lib/preview/replay-draft";
import { createRuleSchema } from "@/lib/rules/schema";
import type { RuleDefinition } from "@/lib/rules/types";
import { useServices } from "@/lib/services/context";

const REPLAY_DELAY_MS = 300;

export type ReplayState =
  { status: "idle" | "loading" | "error" } | { status: "ready"; result: ReplayResult };

/** Replays past calls through `draft`. Idle while the draft is incomplete or no call is recorded. */
export function useReplay(draft: RuleDefinition, ruleId: string | null): ReplayState {
  const services = useServices();
  const rules = useRulesStore((state) => state.rules);
  const homeRegion = useHomeRegion();
  const { events, status: historyStatus, isComplete } = useCallHistory();

  // The name decides no call, so editing it starts no new replay.
  const definition = { ...draft, name: "Draft" };
  const draftKey = JSON.stringify(definition);
  const isSettled = useDebouncedValue(draftKey, REPLAY_DELAY_MS) === draftKey;
  const isReplayable =
    events.some(({ direction }) => direction === draft.direction) &&
    createRuleSchema(homeRegion).safeParse(definition).success;

  const { data, isError } = useQuery({
    queryKey: [DEVICE_QUERY_KEY, "replay", ruleId, draftKey, events[0]?.id],
    queryFn: () =>
      replayDraft(definition, ruleId, { history: events, rules, homeRegion, services }),
    enabled: isReplayable && isSettled && isComplete,
    // The other rules can change once the editor has closed.
    gcTime: 0,
  });

  if (historyStatus === "error" || isError) return { status: "error" };
  if (!isReplayable || data?.callCount === 0) return { status: "idle" };
  return data ? { status: "ready", result: data } : { status: "loading" };
}
