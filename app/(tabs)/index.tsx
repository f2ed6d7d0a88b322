import { useLocalSearchParams } from "expo-router";

import { RulesScreen } from "@/components/rules/rules-screen";
import { parseDirection } from "@/constants/directions";

export default function RulesRoute() {
  const { direction } = useLocalSearchParams<{ direction?: string }>();
  return <RulesScreen requestedDirection={parseDirection(direction)} />;
}
