import { Screen, TabHeader } from "@/components/ui";

export default function SpamRoute() {
  return <Screen header={<TabHeader title="Spam list" />} />;
}
