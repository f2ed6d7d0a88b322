import { useLocalSearchParams } from "expo-router";

import { TestCallScreen } from "@/components/test-call/test-call-screen";
import { parseDirection } from "@/constants/directions";

export default function TestCallRoute() {
  const { direction, eventId } = useLocalSearchParams<{ direction?: string; eventId?: string }>();
  return <TestCallScreen direction={parseDirection(direction)} eventId={eventId} />;
}
