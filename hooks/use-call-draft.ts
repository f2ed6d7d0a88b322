import { useQuery } from "@tanstack/react-query";

import { useHomeRegion } from "@/hooks/use-stores";
import type { CallEvent } from "@/lib/history/types";
import { createRuleDraftFromCall } from "@/lib/rules/draft-defaults";
import type { RuleDefinition } from "@/lib/rules/types";
import { useServices } from "@/lib/services/context";
import { getValueOrDefault } from "@/lib/services/reading";

/** The draft of a rule about the other party of `event`; undefined during the contact lookup. */
export function useCallDraft(event: CallEvent): RuleDefinition | undefined {
  const { contacts } = useServices();
  const homeRegion = useHomeRegion();
  const { number } = event;

  const { data, isPending } = useQuery({
    queryKey: ["contactsByNumber", number],
    queryFn: () => (number === null ? null : contacts.findContactsByNumber(number)),
    gcTime: 0,
  });
  if (isPending) return undefined;
  const [contact] = getValueOrDefault(data ?? undefined, []);
  return createRuleDraftFromCall(event, contact, homeRegion);
}
