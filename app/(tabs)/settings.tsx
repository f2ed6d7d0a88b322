import { Screen, TabHeader } from "@/components/ui";

export default function SettingsRoute() {
  return <Screen header={<TabHeader title="Settings" />} />;
}
