import { createHash } from "node:crypto";

import type { BuildSettings } from "../lib/platform/build-configuration";

/** Anyone can sign codes for the dev public key, because its private key is in the repository. */
const DEV_PUBLIC_KEY_SHA256 = "1ae93311ad1da5900d460023bbca227742c1517a4730738f21f6a00299b56fe5";

const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1"];

type Environment = Record<string, string | undefined>;

function parseUrl(environment: Environment, name: string): string | undefined {
  const value = environment[name]?.trim();
  if (!value) return undefined;

  const url = URL.canParse(value) ? new URL(value) : null;
  // A debug build reaches a server on the developer's machine through `adb reverse`.
  const isLoopback = url?.protocol === "http:" && LOOPBACK_HOSTNAMES.includes(url.hostname);
  if (url?.protocol !== "https:" && !isLoopback) {
    throw new Error(`${name} must be an https URL, received "${value}"`);
  }
  return value;
}

function parsePublicKey(environment: Environment, name: string): string | undefined {
  const value = environment[name]?.trim().toLowerCase();
  if (!value) return undefined;

  if (!/^[0-9a-f]{64}$/.test(value)) {
    throw new Error(`${name} must be 64 hexadecimal digits, received ${value.length} characters`);
  }
  if (createHash("sha256").update(value).digest("hex") === DEV_PUBLIC_KEY_SHA256) {
    throw new Error(`${name} is the dev key. Create one with "npm run unlock-codes".`);
  }
  return value;
}

/** Throws on an invalid value, so that the build fails instead of the installed app. */
export function parseBuildSettings(environment: Environment): BuildSettings {
  return {
    packServerUrl: parseUrl(environment, "RINGRULE_PACK_SERVER_URL")?.replace(/\/+$/, ""),
    unlockUrl: parseUrl(environment, "RINGRULE_UNLOCK_URL"),
    unlockPublicKey: parsePublicKey(environment, "RINGRULE_UNLOCK_PUBLIC_KEY"),
  };
}
