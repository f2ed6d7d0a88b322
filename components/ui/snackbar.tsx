import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "./button";
import { Text } from "./text";

const SNACKBAR_DURATION_MS = 5000;

export interface SnackbarOptions {
  message: string;
  actionLabel?: string;
  onAction?: () => void;
}

interface SnackbarControls {
  /** Replaces the visible snackbar, if there is one. */
  showSnackbar: (options: SnackbarOptions) => void;
  hideSnackbar: () => void;
}

// Two contexts, so that showing a snackbar does not render its callers again.
const ControlsContext = createContext<SnackbarControls | null>(null);
const SnackbarContext = createContext<SnackbarOptions | null>(null);

/** Holds the snackbar above the navigator, so that it survives navigation. */
export function SnackbarProvider({ children }: { children: ReactNode }) {
  const [snackbar, setSnackbar] = useState<SnackbarOptions | null>(null);
  const controls = useMemo<SnackbarControls>(
    () => ({
      // The copy restarts the timeout when the same options are shown twice.
      showSnackbar: (options) => setSnackbar({ ...options }),
      hideSnackbar: () => setSnackbar(null),
    }),
    [],
  );

  useEffect(() => {
    if (!snackbar) return undefined;
    const timeout = setTimeout(controls.hideSnackbar, SNACKBAR_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [snackbar, controls]);

  return (
    <ControlsContext value={controls}>
      <SnackbarContext value={snackbar}>{children}</SnackbarContext>
    </ControlsContext>
  );
}

export function useSnackbar(): SnackbarControls {
  const controls = useContext(ControlsContext);
  if (!controls) throw new Error("useSnackbar must be called inside SnackbarProvider");
  return controls;
}

/** Draws the current snackbar. The focused `Screen` renders it above its footer or the tab bar. */
export function SnackbarOutlet() {
  const snackbar = useContext(SnackbarContext);
  const { hideSnackbar } = useSnackbar();

  function handleAction() {
    hideSnackbar();
    snackbar?.onAction?.();
  }

  // The live region stays mounted, because TalkBack announces only changes inside one.
  return (
    <View aria-live="polite" collapsable={false}>
      {snackbar && (
        <View className="mt-4 min-h-12 flex-row items-center rounded-xl bg-foreground">
          <Text color="background" className="flex-1 px-4 py-3">
            {snackbar.message}
          </Text>
          {snackbar.actionLabel ? (
            <Button
              pill
              variant="text"
              color="background"
              label={snackbar.actionLabel}
              onPress={handleAction}
            />
          ) : null}
        </View>
      )}
    </View>
  );
}
