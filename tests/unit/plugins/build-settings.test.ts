import { describe, expect, it } from "vitest";

import { DEV_UNLOCK_PUBLIC_KEY } from "@/dev/keys/unlock";
import { parseBuildSettings } from "@/plugins/build-settings";

describe("parseBuildSettings", () => {
  it("reads each setting from its variable", () => {
    const settings = parseBuildSettings({
      RINGRULE_PACK_SERVER_URL: "https://packs.example.com/",
      RINGRULE_UNLOCK_URL: "https://example.com/unlock",
      RINGRULE_UNLOCK_PUBLIC_KEY: ` ${"AB".repeat(32)}\n`,
    });

    expect(settings).toEqual({
      packServerUrl: "https://packs.example.com",
      unlockUrl: "https://example.com/unlock",
      unlockPublicKey: "ab".repeat(32),
    });
  });

  it("treats an empty variable as unset", () => {
    expect(parseBuildSettings({ RINGRULE_UNLOCK_URL: "", RINGRULE_UNLOCK_PUBLIC_KEY: "" })).toEqual(
      {},
    );
  });

  it("accepts http on localhost", () => {
    const settings = parseBuildSettings({ RINGRULE_PACK_SERVER_URL: "http://localhost:4000" });

    expect(settings.packServerUrl).toBe("http://localhost:4000");
  });

  it.each(["http://packs.example.com", "packs.example.com"])("refuses the address %s", (url) => {
    expect(() => parseBuildSettings({ RINGRULE_PACK_SERVER_URL: url })).toThrow(
      "RINGRULE_PACK_SERVER_URL must be an https URL",
    );
  });

  it("refuses a truncated key", () => {
    expect(() => parseBuildSettings({ RINGRULE_UNLOCK_PUBLIC_KEY: "abcd" })).toThrow(
      "must be 64 hexadecimal digits",
    );
  });

  it.each([DEV_UNLOCK_PUBLIC_KEY, DEV_UNLOCK_PUBLIC_KEY.toUpperCase()])(
    "refuses the dev key %s",
    (key) => {
      expect(() => parseBuildSettings({ RINGRULE_UNLOCK_PUBLIC_KEY: key })).toThrow(
        "is the dev key",
      );
    },
  );
});
