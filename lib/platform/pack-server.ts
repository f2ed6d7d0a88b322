import type { PackServer } from "@/lib/services/system";

/** `baseUrl` has no trailing slash. Without it, the catalogue is unreachable. */
export function createPackServer(baseUrl: string | undefined): PackServer {
  return {
    async fetchPath(path, signal) {
      if (!baseUrl) throw new Error("RINGRULE_PACK_SERVER_URL was not set for this build");
      // React Native stores and sends cookies by default, which would identify the phone.
      return fetch(`${baseUrl}${path}`, { signal, credentials: "omit" });
    },
  };
}
