import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { Button, EmptyState, ErrorState, LoadingState, Screen, StackHeader } from "@/components/ui";
import { useCallEvent } from "@/hooks/use-call-history";
import type { CallEvent } from "@/lib/history/types";

interface CallEventGateProps {
  eventId: string;
  /** The screen's title while there is no event. */
  title: string;
  children: (event: CallEvent) => ReactNode;
}

/** A screen with the loading, failure and not-found states of one call, or else `children`. */
export function CallEventGate({ eventId, title, children }: CallEventGateProps) {
  const router = useRouter();
  const { event, isLoading, hasFailed, loadEvents } = useCallEvent(eventId);
  if (event) return children(event);

  return (
    <Screen header={<StackHeader title={title} />}>
      {isLoading && <LoadingState />}
      {hasFailed && <ErrorState title="Couldn’t load this call" onAction={loadEvents} />}
      {!isLoading && !hasFailed && (
        <EmptyState
          icon="history"
          tone="neutral"
          title="This call is no longer in History"
          message="It was cleared, or it’s older than the history you keep."
        >
          <Button
            variant="tonal"
            label="Open History"
            onPress={() => router.dismissTo("/history")}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
