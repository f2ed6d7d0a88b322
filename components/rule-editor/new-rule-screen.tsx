import { CallEventGate } from "@/components/history/call-event-gate";
import { LoadingState, Screen, StackHeader } from "@/components/ui";
import { useCallDraft } from "@/hooks/use-call-draft";
import type { CallEvent } from "@/lib/history/types";
import { createRuleDraft } from "@/lib/rules/draft-defaults";
import type { CallDirection } from "@/lib/services/call-control";

import { RuleEditor } from "./rule-editor";

function CallRuleEditor({ event }: { event: CallEvent }) {
  const draft = useCallDraft(event);
  if (draft) return <RuleEditor initialValues={draft} />;

  return (
    <Screen header={<StackHeader title="New rule" navigationIcon="close" />}>
      <LoadingState />
    </Screen>
  );
}

interface NewRuleScreenProps {
  direction?: CallDirection;
  /** A history event whose caller or number the rule starts with. */
  eventId?: string;
}

export function NewRuleScreen({ direction = "incoming", eventId }: NewRuleScreenProps) {
  return eventId ? (
    <CallEventGate eventId={eventId} title="New rule">
      {(event) => <CallRuleEditor event={event} />}
    </CallEventGate>
  ) : (
    <RuleEditor initialValues={createRuleDraft(direction)} />
  );
}
