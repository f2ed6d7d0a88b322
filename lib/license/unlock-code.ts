import * as ed25519 from "@noble/ed25519";
import { sha512 } from "@noble/hashes/sha2.js";
import { base32crockford, hex } from "@scure/base";

// The library's default hash needs WebCrypto, which Hermes lacks.
ed25519.hashes.sha512 = sha512;

/** With the 64-byte signature this makes 70 bytes: exactly 112 Base32 characters. */
export const SERIAL_BYTE_COUNT = 6;
const CODE_LENGTH = 112;

/** Binds a signature to this purpose, so that nothing else signed with the key is a code. */
const SIGNING_CONTEXT = "ringrule-unlock-v1";

function createSignedMessage(serial: Uint8Array): Uint8Array {
  // Not @scure/base's utf8: Metro resolves its check for String.isWellFormed with the build
  // machine's Node.js, so a release would call that method on Hermes unchecked.
  return Uint8Array.of(...new TextEncoder().encode(SIGNING_CONTEXT), ...serial);
}

/** Returns `serial` and its Ed25519 signature as hyphenated Crockford Base32. Keys are hex. */
export function signUnlockCode(serial: Uint8Array, privateKey: string): string {
  const signature = ed25519.sign(createSignedMessage(serial), hex.decode(privateKey));
  const characters = base32crockford.encode(Uint8Array.of(...serial, ...signature));
  return characters.replace(/.{8}(?!$)/g, "$&-");
}

/** Ignores case and whatever mail adds around or inside a code: whitespace, dashes and quotes. */
export function verifyUnlockCode(code: string, publicKey: string): boolean {
  const characters = code.replace(/[^0-9a-z]/gi, "");
  // Crockford Base32 has no U. It reads O as 0, and I and L as 1.
  if (characters.length !== CODE_LENGTH || /u/i.test(characters)) return false;

  const bytes = base32crockford.decode(characters);
  const message = createSignedMessage(bytes.subarray(0, SERIAL_BYTE_COUNT));
  const signature = bytes.subarray(SERIAL_BYTE_COUNT);
  // The default ZIP 215 rules accept any message under a small-order key, such as all zeros.
  return ed25519.verify(signature, message, hex.decode(publicKey), { zip215: false });
}
