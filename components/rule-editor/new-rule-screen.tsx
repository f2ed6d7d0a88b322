import { LoadingState, Screen, StackHeader } from "@/components/ui";
import { useCallDraft } from "@/hooks/use-call-draft";
import { createRuleDraft } from "@/lib/rules/draft-defaults";
import type { CallDirection } from "@/lib/services/call-control";

import { RuleEditor } from "./rule-editor";

function CallRuleEditor({ eventId, direction }: { eventId: string; direction: CallDirection }) {
  const draft = useCallDraft(eventId, direction);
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
    <CallRuleEditor eventId={eventId} direction={direction} />
  ) : (
    <RuleEditor initialValues={createRuleDraft(direction)} />
  );
}
