import { useErrorSnackbar } from "@/hooks/use-error-snackbar";
import { useRequestPermission } from "@/hooks/use-request-permission";
import type { WarningRemedy } from "@/lib/rules/warnings";
import { useServices } from "@/lib/services/context";

/**
 * Returns the handler of a "Fix" or "Allow" button, which requests a permission or opens the
 * location settings. A failure is shown in a snackbar.
 */
export function useApplyRemedy() {
  const { links } = useServices();
  const requestPermission = useRequestPermission();
  const showError = useErrorSnackbar();

  return function applyRemedy(remedy: Exclude<WarningRemedy, "editor">): void {
    if (remedy === "locationSettings") links.openLocationSettings().catch(showError);
    else requestPermission(remedy).catch(showError);
  };
}
