import { Button, Card, ListRow } from "@/components/ui";

import { reloadWithPreset } from "../browser/preset";
import { useDeviceState } from "./simulator-context";

/** The rule mirror lists the enabled rules, so the panel needs no store of the app. */
function useHasNoRules(): boolean {
  const { ruleMirror } = useDeviceState();
  return !ruleMirror?.incoming.ruleIds.length && !ruleMirror?.outgoing.ruleIds.length;
}

export function SampleDataCard() {
  if (!useHasNoRules()) return null;
  return (
    <Card className="px-3.5 pb-3.5">
      <ListRow
        icon="auto-awesome"
        title="See Ringrule in use"
        subtitle="Start over with rules and a week of calls."
        className="px-0"
      />
      <Button label="Load sample data" onPress={() => reloadWithPreset("sample")} />
    </Card>
  );
}
