import { randomBytes } from "node:crypto";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import * as ed25519 from "@noble/ed25519";
import { hex } from "@scure/base";

import { SERIAL_BYTE_COUNT, signUnlockCode } from "@/lib/license/unlock-code";

const USAGE = `Usage:
  npm run unlock-codes -- create-key <output_directory>
  npm run unlock-codes -- sign <private_key_file> [code_count]`;

function createKeyPair(outputDirectory: string): void {
  const { secretKey, publicKey } = ed25519.keygen();
  mkdirSync(outputDirectory, { recursive: true });
  // "wx" refuses to replace a key: released builds accept only the codes that it signs.
  writeFileSync(path.join(outputDirectory, "unlock.private-key"), `${hex.encode(secretKey)}\n`, {
    flag: "wx",
    mode: 0o600,
  });
  writeFileSync(path.join(outputDirectory, "unlock.public-key"), `${hex.encode(publicKey)}\n`);
  console.log(`RINGRULE_UNLOCK_PUBLIC_KEY=${hex.encode(publicKey)}`);
}

function printCodes(privateKeyFile: string, codeCountText = "1"): void {
  if (!/^[1-9]\d*$/.test(codeCountText)) {
    throw new Error(`code_count must be a positive integer, received "${codeCountText}"`);
  }
  // Any 32 bytes can sign, so the public key's file would yield codes that unlock nothing.
  if (!privateKeyFile.endsWith(".private-key")) {
    throw new Error(`private_key_file must end in .private-key, received "${privateKeyFile}"`);
  }
  const privateKey = readFileSync(privateKeyFile, "utf8").trim();
  for (let index = 0; index < Number(codeCountText); index++) {
    console.log(signUnlockCode(randomBytes(SERIAL_BYTE_COUNT), privateKey));
  }
}

const [command, targetPath, codeCountText] = process.argv.slice(2);
try {
  if (command === "create-key" && targetPath) createKeyPair(targetPath);
  else if (command === "sign" && targetPath) printCodes(targetPath, codeCountText);
  else throw new Error(USAGE);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
