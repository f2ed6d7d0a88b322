import { useCallback } from "react";

import { useSnackbar } from "@/hooks/use-snackbar";
import { useServices } from "@/lib/services/context";

/** Returns a function that writes to the clipboard and reports the result. */
export function useCopyText() {
  const { clipboard } = useServices();
  const { showSnackbar } = useSnackbar();

  return useCallback(
    (text: string, successMessage: string) =>
      clipboard.writeText(text).then(
        () => showSnackbar({ message: successMessage }),
        () => showSnackbar({ message: "Couldn’t copy. Please try again." }),
      ),
    [clipboard, showSnackbar],
  );
}
