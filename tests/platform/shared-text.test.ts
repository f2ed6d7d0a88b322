import { getStringAsync, setStringAsync } from "expo-clipboard";

import { redirectSystemPath } from "@/app/+native-intent";
import { clipboard } from "@/lib/platform/clipboard";
import { sharedText } from "@/lib/platform/shared-text";

let mockPayloads = [];

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({
  getSharedPayloads: () => mockPayloads,
  clearSharedPayloads: () => (mockPayloads = []),
}));

describe("consumeSharedText", () => {
  it("returns shared text once", async () => {
    mockPayloads = [{ value: "0612345678", shareType: "text", mimeType: "text/plain" }];

    const results = [await sharedText.consumeSharedText(), await sharedText.consumeSharedText()];

    expect(results).toEqual(["0612345678", null]);
  });

  it("does not return a shared file's address as text", async () => {
    mockPayloads = [{ value: "content://contacts/7", shareType: "text", mimeType: "text/x-vcard" }];

    expect(await sharedText.consumeSharedText()).toBeNull();
  });
});

describe("redirectSystemPath", () => {
  it("opens the first screen when a share starts the app", () => {
    expect(redirectSystemPath({ path: "ringrule://expo-sharing", initial: true })).toBe("/");
  });

  it("keeps the current screen when a share reaches the running app", () => {
    expect(redirectSystemPath({ path: "ringrule://expo-sharing", initial: false })).toBeNull();
  });

  it("leaves another link as it is", () => {
    expect(redirectSystemPath({ path: "ringrule://history", initial: true })).toBe(
      "ringrule://history",
    );
  });
});

describe("clipboard", () => {
  it.each(["0612345678", ""])('reads "%s"', async (text) => {
    jest.mocked(getStringAsync).mockResolvedValue(text);

    expect(await clipboard.readText()).toBe(text);
  });

  it("writes text", async () => {
    await clipboard.writeText("+31612345678");

    expect(setStringAsync).toHaveBeenCalledWith("+31612345678");
  });

  it("rejects when the write fails", async () => {
    jest.mocked(setStringAsync).mockRejectedValueOnce(new Error("Clipboard unavailable"));

    await expect(clipboard.writeText("+31612345678")).rejects.toThrow("Clipboard unavailable");
  });
});
