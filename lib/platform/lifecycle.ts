import { AppState, BackHandler } from "react-native";

import type { AppLifecycle } from "@/lib/services/system";

export const lifecycle: AppLifecycle = {
  subscribeToFocus(listener) {
    const subscription = AppState.addEventListener("focus", () => listener());
    return () => subscription.remove();
  },

  interceptBackPress(listener) {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
