import "@/global.css";
import { ThemeProvider } from "@react-navigation/native";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { LocationDisclosureProvider } from "@/components/location-disclosure-provider";
import { PurchaseProvider } from "@/components/purchase/purchase-provider";
import { QueryProvider } from "@/components/query-provider";
import { RootNavigator } from "@/components/root-navigator";
import { StoresProvider } from "@/components/stores-provider";
import { SnackbarProvider } from "@/components/ui";
import { useAppFonts } from "@/hooks/use-app-fonts";
import { useNavigationTheme } from "@/hooks/use-navigation-theme";

export { RecoveryScreen as ErrorBoundary } from "@/components/recovery-screen";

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
              <PurchaseProvider>
                <LocationDisclosureProvider>
                  <RootNavigator />
                </LocationDisclosureProvider>
              </PurchaseProvider>
            </StoresProvider>
          </QueryProvider>
        </SnackbarProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
