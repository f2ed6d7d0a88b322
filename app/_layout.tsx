import "@/global.css";
import { ThemeProvider } from "@react-navigation/native";
import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { QueryProvider } from "@/components/query-provider";
import { StoresProvider } from "@/components/stores-provider";
import { SnackbarProvider } from "@/components/ui";
import { useAppFonts } from "@/hooks/use-app-fonts";
import { useNavigationTheme } from "@/hooks/use-navigation-theme";

void SplashScreen.preventAutoHideAsync();

// ExpoRoot already provides the safe area context.
export default function RootLayout() {
  const isReady = useAppFonts();
  const navigationTheme = useNavigationTheme();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <ThemeProvider value={navigationTheme}>
        <SnackbarProvider>
          <StatusBar style="auto" />
          <QueryProvider>
            <StoresProvider>
              <Stack screenOptions={{ headerShown: false }} />
            </StoresProvider>
          </QueryProvider>
        </SnackbarProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
