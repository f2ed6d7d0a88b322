import { useLocalSearchParams } from "expo-router";

import { CallDetails } from "@/components/history/call-details";
import { CallEventGate } from "@/components/history/call-event-gate";

export default function CallDetailsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <CallEventGate eventId={id} title="Call details">
      {(event) => <CallDetails key={event.id} event={event} />}
    </CallEventGate>
  );
}
