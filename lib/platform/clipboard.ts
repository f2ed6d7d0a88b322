import { getStringAsync, setStringAsync } from "expo-clipboard";

import type { ClipboardService } from "@/lib/services/system";

export const clipboard: ClipboardService = {
  readText: () => getStringAsync(),
  async writeText(text) {
    await setStringAsync(text);
  },
};
