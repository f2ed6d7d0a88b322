import { GuideIndex } from "@/components/guide/guide-index";
import { Screen, StackHeader } from "@/components/ui";

export default function GuideRoute() {
  return (
    <Screen header={<StackHeader title="Guide" />} contentClassName="pt-1">
      <GuideIndex />
    </Screen>
  );
}
