import { Screen, TabHeader } from "@/components/ui";

export default function HistoryRoute() {
  return <Screen header={<TabHeader title="History" />} />;
}
