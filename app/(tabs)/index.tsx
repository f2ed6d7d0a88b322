import { Screen, TabHeader } from "@/components/ui";

export default function RulesRoute() {
  return <Screen header={<TabHeader title="Rules" />} />;
}
