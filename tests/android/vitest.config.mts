import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

const root = fileURLToPath(new URL("../..", import.meta.url));

export default defineConfig({
  root,
  resolve: { alias: { "@": root } },
  test: {
    include: ["tests/android/*.test.ts"],
    // The hooks run Metro and the prebuild.
    hookTimeout: 900_000,
    testTimeout: 60_000,
  },
});
