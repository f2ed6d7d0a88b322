import { useState } from "react";

import { Button, ConfirmDialog } from "@/components/ui";
import { useRuleCommands } from "@/hooks/use-rule-commands";
import type { Rule } from "@/lib/rules/types";

export function DeleteRuleButton({ rule, onDeleted }: { rule: Rule; onDeleted: () => void }) {
  const { deleteRule } = useRuleCommands();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion() {
    setIsConfirming(false);
    if (await deleteRule(rule)) onDeleted();
  }

  return (
    <>
      <Button
        variant="text"
        color="danger"
        icon="delete-outline"
        label="Delete rule"
        className="mt-1"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title="Delete this rule?"
        message={`“${rule.name}” will no longer apply to your calls.`}
        confirmLabel="Delete"
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
