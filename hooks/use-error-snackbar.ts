import { useCallback } from "react";

import { useSnackbar } from "@/hooks/use-snackbar";
import { getUserMessage } from "@/lib/user-error";

export function useErrorSnackbar() {
  const { showSnackbar } = useSnackbar();
  return useCallback(
    (error: unknown) => showSnackbar({ message: getUserMessage(error) }),
    [showSnackbar],
  );
}
