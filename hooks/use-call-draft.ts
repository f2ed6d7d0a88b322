import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { createRuleDraft, createRuleDraftFromCall } from "@/lib/rules/draft-defaults";
import type { RuleDefinition } from "@/lib/rules/types";
import type { CallDirection } from "@/lib/services/call-control";
import { useServices } from "@/lib/services/context";
import { getValueOrDefault } from "@/lib/services/reading";

import { useHistoryStore, useSettingsStore } from "./use-stores";

/**
 * The draft for a rule about the call `eventId`; undefined while loading. It is an empty draft for
 * `fallbackDirection` when the call is no longer in the history.
 */
export function useCallDraft(
  eventId: string,
  fallbackDirection: CallDirection,
): RuleDefinition | undefined {
  const { contacts } = useServices();
  const homeRegion = useSettingsStore(({ settings }) => settings.homeRegion);
  const { events, status, isComplete, loadEvents } = useHistoryStore();
  const event = events.find(({ id }) => id === eventId);

  useEffect(() => {
    void loadEvents();
  }, [loadEvents]);

  return useQuery({
    queryKey: ["callDraft", eventId],
    async queryFn() {
      if (!event) return createRuleDraft(fallbackDirection);
      const matches = event.number ? await contacts.findContactsByNumber(event.number) : undefined;
      return createRuleDraftFromCall(event, getValueOrDefault(matches, [])[0], homeRegion);
    },
    enabled: event !== undefined || isComplete || status === "error",
    gcTime: 0,
  }).data;
}
