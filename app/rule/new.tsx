import { useLocalSearchParams } from "expo-router";

import { NewRuleScreen } from "@/components/rule-editor/new-rule-screen";
import { parseDirection } from "@/constants/directions";

export default function NewRuleRoute() {
  const { direction, eventId } = useLocalSearchParams<{ direction?: string; eventId?: string }>();
  return <NewRuleScreen key={eventId} direction={parseDirection(direction)} eventId={eventId} />;
}
