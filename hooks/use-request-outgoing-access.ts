import { useRequestPermission } from "@/hooks/use-request-permission";
import { listMissingPermissions } from "@/lib/rules/required-permissions";
import type { RuleDefinition } from "@/lib/rules/types";
import { useServices } from "@/lib/services/context";

/** Returns a function that asks for what every outgoing rule needs. It ignores an incoming rule. */
export function useRequestOutgoingAccess() {
  const { permissions } = useServices();
  const requestPermission = useRequestPermission();

  return async function requestOutgoingAccess(rule: RuleDefinition): Promise<void> {
    if (rule.direction !== "outgoing") return;
    const statuses = await permissions.getStatuses();
    // A condition's own permission is asked for by its picker and by its warning.
    for (const name of listMissingPermissions({ ...rule, conditions: [] }, statuses)) {
      // A blocked permission would open system settings, which only a "Fix" button should do.
      if (statuses[name] === "denied") await requestPermission(name);
    }
  };
}
