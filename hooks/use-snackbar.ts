import { createContext, useContext } from "react";

export interface SnackbarOptions {
  message: string;
  actionLabel?: string;
  onAction?: () => void;
}

export interface SnackbarControls {
  /** Replaces the visible snackbar, if there is one. */
  showSnackbar: (options: SnackbarOptions) => void;
  hideSnackbar: () => void;
}

export const SnackbarControlsContext = createContext<SnackbarControls | null>(null);

export function useSnackbar(): SnackbarControls {
  const controls = useContext(SnackbarControlsContext);
  if (!controls) throw new Error("useSnackbar must be called inside SnackbarProvider");
  return controls;
}
