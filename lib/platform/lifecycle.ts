import { AppState } from "react-native";

import type { AppLifecycle } from "@/lib/services/system";

export const lifecycle: AppLifecycle = {
  subscribeToFocus(listener) {
    const subscription = AppState.addEventListener("focus", () => listener());
    return () => subscription.remove();
  },
};
