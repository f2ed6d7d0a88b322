// The package's index would bundle all of its weights, so each is imported by its own path.
import { Roboto_400Regular } from "@expo-google-fonts/roboto/400Regular";
import { Roboto_500Medium } from "@expo-google-fonts/roboto/500Medium";
import { Roboto_600SemiBold } from "@expo-google-fonts/roboto/600SemiBold";
import { Roboto_700Bold } from "@expo-google-fonts/roboto/700Bold";
import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { useFonts } from "expo-font";
import { FONT_FAMILIES } from "@/constants/theme";

/** Returns true once loading has settled. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.normal]: Roboto_400Regular,
    [FONT_FAMILIES.medium]: Roboto_500Medium,
    [FONT_FAMILIES.semibold]: Roboto_600SemiBold,
    [FONT_FAMILIES.bold]: Roboto_700Bold,
    ...MaterialIcons.font,
  });
  return isLoaded || error !== null;
}
