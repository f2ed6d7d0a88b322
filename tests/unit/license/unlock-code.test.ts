import * as ed25519 from "@noble/ed25519";
import { hex } from "@scure/base";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { DEV_UNLOCK_CODE, DEV_UNLOCK_PUBLIC_KEY } from "@/dev/keys/unlock";
import { SERIAL_BYTE_COUNT, signUnlockCode, verifyUnlockCode } from "@/lib/license/unlock-code";

const privateKey = "07".repeat(32);
const publicKey = hex.encode(ed25519.getPublicKey(hex.decode(privateKey)));
const code = signUnlockCode(Uint8Array.of(0, 0, 0, 0, 0, 1), privateKey);

describe("verifyUnlockCode", () => {
  it("accepts the code of any serial", () => {
    const serials = fc.uint8Array({ minLength: SERIAL_BYTE_COUNT, maxLength: SERIAL_BYTE_COUNT });

    fc.assert(
      fc.property(serials, (serial) =>
        verifyUnlockCode(signUnlockCode(serial, privateKey), publicKey),
      ),
      { numRuns: 25 },
    );
  });

  it("accepts the dev code under the dev key", () => {
    expect(verifyUnlockCode(DEV_UNLOCK_CODE, DEV_UNLOCK_PUBLIC_KEY)).toBe(true);
  });

  it.each([
    ["in lower case", code.toLowerCase()],
    ["with surrounding whitespace", ` \t${code}\r\n`],
    ["wrapped in a quoted mail", code.replace(/.{40}/g, "$&\r\n> ")],
    ["without hyphens", code.replaceAll("-", "")],
    ["with typographic dashes and quotes", `“${code.replaceAll("-", "–")}”.`],
    ["with invisible characters", `\u200e${code.replaceAll("-", "\u00ad\u00a0")}\u200b`],
    ["with O for 0 and l for 1", code.replaceAll("0", "O").replaceAll("1", "l")],
  ])("accepts a code pasted %s", (_, pastedCode) => {
    expect(verifyUnlockCode(pastedCode, publicKey)).toBe(true);
  });

  it("rejects a code that another key signed", () => {
    expect(verifyUnlockCode(DEV_UNLOCK_CODE, publicKey)).toBe(false);
  });

  it("rejects a code with any one character changed", () => {
    const characters = [...code.replaceAll("-", "")];
    const changedCodes = characters.map((character, index) =>
      characters.with(index, character === "A" ? "B" : "A").join(""),
    );

    expect(changedCodes.filter((changed) => verifyUnlockCode(changed, publicKey))).toEqual([]);
  });

  it.each([
    ["empty text", ""],
    ["a truncated code", code.slice(0, -1)],
    ["a letter outside the alphabet", `U${code.slice(1)}`],
    ["a megabyte of text", "A".repeat(1_000_000)],
  ])("rejects %s", (_, text) => {
    expect(verifyUnlockCode(text, publicKey)).toBe(false);
  });

  it("rejects an all-zero code under an all-zero placeholder key", () => {
    expect(verifyUnlockCode("0".repeat(112), "00".repeat(32))).toBe(false);
  });
});
