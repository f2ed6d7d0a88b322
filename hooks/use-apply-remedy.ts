import type { WarningRemedy } from "@/lib/rules/warnings";
import { useServices } from "@/lib/services/context";

import { useRequestPermission } from "./use-request-permission";

/** Returns the handler of a warning's "Fix" button, for the remedies that lie outside the app. */
export function useApplyRemedy() {
  const { links } = useServices();
  const requestPermission = useRequestPermission();

  return async function applyRemedy(remedy: Exclude<WarningRemedy, "editor">): Promise<void> {
    if (remedy === "locationSettings") await links.openLocationSettings();
    else await requestPermission(remedy);
  };
}
