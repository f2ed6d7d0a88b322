import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";

import type { SharedTextService } from "@/lib/services/system";

export const sharedText: SharedTextService = {
  // The library's "resolved" payloads and its hook are avoided: they fetch a shared URL.
  async consumeSharedText() {
    const payload = getSharedPayloads().find(({ mimeType }) => mimeType === "text/plain");
    clearSharedPayloads();
    return payload?.value ?? null;
  },
};
