import { execFile } from "node:child_process";
import { mkdtempSync } from "node:fs";
import os from "node:os";
import path from "node:path";
import { promisify } from "node:util";

/** npm runs every script in the project root. */
export const PROJECT_ROOT = process.cwd();

export function createTemporaryDirectory(): string {
  return mkdtempSync(path.join(os.tmpdir(), "ringrule-android-"));
}

export async function runCommand(
  file: string,
  args: string[],
  cwd = PROJECT_ROOT,
): Promise<string> {
  const env = {
    ...process.env,
    CI: "1",
    NODE_ENV: "production" as const,
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
  };
  const { stdout } = await promisify(execFile)(file, args, { cwd, env, maxBuffer: 2 ** 26 });
  return stdout;
}

/** Runs one of the executables in the expo package's bin directory. */
export function runExpo(executable: "cli" | "autolinking", args: string[], cwd?: string) {
  const script = path.join(PROJECT_ROOT, "node_modules/expo/bin", executable);
  return runCommand(process.execPath, [script, ...args], cwd);
}
