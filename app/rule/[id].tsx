import { useLocalSearchParams } from "expo-router";

import { EditRuleScreen } from "@/components/rule-editor/edit-rule-screen";

export default function EditRuleRoute() {
  const { id, enable } = useLocalSearchParams<{ id: string; enable?: string }>();
  return <EditRuleScreen key={id} ruleId={id} shouldEnable={enable === "true"} />;
}
