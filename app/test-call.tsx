import { useLocalSearchParams } from "expo-router";

import { CallEventGate } from "@/components/history/call-event-gate";
import { TestCallScreen } from "@/components/test-call/test-call-screen";
import { parseDirection } from "@/constants/directions";

export default function TestCallRoute() {
  const { direction, eventId } = useLocalSearchParams<{ direction?: string; eventId?: string }>();
  if (!eventId) {
    return <TestCallScreen direction={parseDirection(direction) ?? "incoming"} />;
  }
  return (
    <CallEventGate eventId={eventId} title="Test a call">
      {(event) => <TestCallScreen direction={event.direction} event={event} />}
    </CallEventGate>
  );
}
