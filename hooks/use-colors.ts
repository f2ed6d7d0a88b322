import { useColorScheme } from "react-native";
import { PALETTES, type Palette } from "@/constants/theme";

/** Returns the system theme's palette, for props that take a color instead of a class. */
export function useColors(): Palette {
  return useColorScheme() === "dark" ? PALETTES.dark : PALETTES.light;
}
