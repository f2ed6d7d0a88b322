import { DefaultTheme, type Theme } from "@react-navigation/native";
import { useMemo } from "react";

import { PALETTES } from "@/constants/theme";
import { useColors } from "@/hooks/use-colors";

/** Gives the navigator the app's colors, which show behind a screen during a transition. */
export function useNavigationTheme(): Theme {
  const colors = useColors();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: colors === PALETTES.dark,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.foreground,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [colors],
  );
}
