import type { PackServer } from "@/lib/services/system";

import type { Device } from "./device-state";

/** Longer than the client's 8-second timeout. */
const SLOW_RESPONSE_DELAY_MS = 12_000;

/** The JSON of one pack. Its rules are not validated, so that a test can serve invalid ones. */
export interface ServedPack {
  id: string;
  title: string;
  description: string;
  version: number;
  rules: unknown[];
  spam: unknown[];
}

function createJsonResponse(body: unknown, status = 200): Response {
  const headers = { "Content-Type": "application/json" };
  return new Response(JSON.stringify(body), { status, headers });
}

function waitForSlowResponse(signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, SLOW_RESPONSE_DELAY_MS);
    signal.addEventListener("abort", () => {
      clearTimeout(timer);
      reject(new Error("The request was aborted"));
    });
  });
}

function routeRequest(path: string, packs: readonly ServedPack[]): Response {
  if (path === "/packs") {
    return createJsonResponse(
      packs.map(({ id, title, description, version, rules }) => ({
        id,
        title,
        description,
        version,
        ruleCount: rules.length,
      })),
    );
  }
  const pack = packs.find(({ id }) => path === `/packs/${encodeURIComponent(id)}`);
  return pack ? createJsonResponse(pack) : createJsonResponse({ error: "Not found" }, 404);
}

/** Serves `packs` at "/packs" and "/packs/:id", or fails as `packServerMode` says. */
export function createFakePackServer(device: Device, packs: readonly ServedPack[]): PackServer {
  return {
    async fetchPath(path, signal) {
      const { packServerMode } = device.getState();
      if (packServerMode === "unreachable") throw new TypeError("Network request failed");
      if (packServerMode === "error") return createJsonResponse({ error: "Server error" }, 500);
      if (packServerMode === "slow") await waitForSlowResponse(signal);
      return routeRequest(path, packs);
    },
  };
}
