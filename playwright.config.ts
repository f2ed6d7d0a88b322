import { existsSync } from "node:fs";
import path from "node:path";
import { defineConfig } from "@playwright/test";

const PREVIEW_PORT = process.env.E2E_PORT ?? "8090";
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium(): string {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((file) => existsSync(file));
  if (!executablePath) throw new Error("Chromium is not on PATH. Install it or set CHROMIUM_PATH.");
  return executablePath;
}

export default defineConfig({
  testDir: "tests/e2e",
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  use: {
    baseURL: process.env.E2E_BASE_URL ?? PREVIEW_URL,
    viewport: { width: 412, height: 915 },
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: [
        "--disable-gpu",
        "--disable-quic",
        "--no-first-run",
        "--disable-background-networking",
        "--disable-component-update",
        "--disable-sync",
      ],
    },
  },
  // E2E_BASE_URL names a server that is already running, such as `npm run dev`.
  webServer: process.env.E2E_BASE_URL
    ? undefined
    : {
        command: "npx expo export --platform web && npx tsx ../tests/e2e/serve-preview.ts",
        cwd: "dev",
        url: PREVIEW_URL,
        env: { PORT: PREVIEW_PORT, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
        timeout: 600_000,
      },
});
