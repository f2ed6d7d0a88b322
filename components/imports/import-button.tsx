import { Button } from "@/components/ui";
import { useNormalizedContacts } from "@/hooks/use-covered-contacts";
import { describeItems } from "@/lib/imports/describe-import";
import type { ImportPlan } from "@/lib/imports/types";

interface ImportButtonProps {
  plan: ImportPlan;
  isImporting?: boolean;
  onPress: () => void;
}

/** Waits until the contacts that the numbers cover have been named. */
export function ImportButton({ plan, isImporting = false, onPress }: ImportButtonProps) {
  const isChecking = useNormalizedContacts().isPending;
  return (
    <Button
      haptic
      label={`Import ${describeItems(plan.additions)}`.trim()}
      disabled={plan.limitMessage !== null}
      loading={isImporting || (isChecking && plan.additions.spamEntries.length > 0)}
      onPress={onPress}
    />
  );
}
