import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";

import { SNACKBAR_TIMEOUT_MS } from "@/constants/limits";
import {
  type SnackbarControls,
  SnackbarControlsContext,
  type SnackbarOptions,
  useSnackbar,
} from "@/hooks/use-snackbar";
import { mergeClassNames } from "@/lib/class-names";

import { Button } from "./button";
import { Text } from "./text";

// Separate from the controls, so that showing a snackbar does not render its callers again.
const SnackbarContext = createContext<SnackbarOptions | null>(null);

/** The root layout has one, so that a snackbar survives navigation, and so has each sheet. */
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
    const timeout = setTimeout(controls.hideSnackbar, SNACKBAR_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [snackbar, controls]);

  return (
    <SnackbarControlsContext value={controls}>
      <SnackbarContext value={snackbar}>{children}</SnackbarContext>
    </SnackbarControlsContext>
  );
}

/** Draws the current snackbar. The focused `Screen` and each sheet render it above their footer. */
export function SnackbarOutlet({ className }: { className?: string }) {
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
        <View
          className={mergeClassNames(
            "mt-4 min-h-12 flex-row items-center rounded-xl bg-foreground",
            className,
          )}
        >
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
