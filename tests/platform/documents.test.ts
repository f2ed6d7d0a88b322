import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";

import { documents } from "@/lib/platform/documents";

import { files } from "./fake-expo-file-system";

jest.mock("expo-file-system", () => require("./fake-expo-file-system"));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const DOCUMENT_URI = "content://downloads/document/7";

function setPickedFile(content, size) {
  files.set(DOCUMENT_URI, content);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: DOCUMENT_URI, name: "rules.json", size }],
  });
}

describe("pickFile", () => {
  it("reads the picked file's text", async () => {
    setPickedFile("{}", 2);

    expect(await (await documents.pickFile()).readText()).toBe("{}");
  });

  it("reports the name and size without reading or copying the file", async () => {
    setPickedFile(new Error("Out of memory"), 2e9);

    expect(await documents.pickFile()).toMatchObject({ name: "rules.json", sizeBytes: 2e9 });
    expect(getDocumentAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ copyToCacheDirectory: false }),
    );
  });

  it("measures a file whose size the picker omits", async () => {
    setPickedFile("12345", null);

    expect((await documents.pickFile()).sizeBytes).toBe(5);
  });

  it("returns null when the user cancels", async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await documents.pickFile()).toBeNull();
  });

  it("rejects the read when the provider denies access", async () => {
    setPickedFile(new Error("Permission denial"), 2);

    await expect((await documents.pickFile()).readText()).rejects.toThrow("Permission denial");
  });
});

describe("shareJsonFile", () => {
  it("hands the written file to the share sheet", async () => {
    await documents.shareJsonFile("rules.json", '{"version":1}');

    const [uri, options] = jest.mocked(shareAsync).mock.lastCall;
    expect([files.get(uri), options.mimeType]).toEqual(['{"version":1}', "application/json"]);
  });

  it("rejects when the share sheet fails", async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error("Failed to share"));

    await expect(documents.shareJsonFile("rules.json", "{}")).rejects.toThrow("Failed to share");
  });
});
