import { nativeModule } from "./native-call-control";

import AsyncStorage from "@react-native-async-storage/async-storage";

import { keyValueStorage, privateFiles } from "@/lib/platform/storage";

import { files } from "./fake-expo-file-system";

jest.mock("expo-file-system", () => require("./fake-expo-file-system"));

beforeEach(async () => {
  files.clear();
  await AsyncStorage.clear();
  jest.mocked(AsyncStorage.multiSet).mockClear();
});

describe("keyValueStorage", () => {
  it("reads a written value, and null for a missing key", async () => {
    await keyValueStorage.multiSet([["rules", "[]"]]);

    expect(await keyValueStorage.multiGet(["rules", "spam"])).toEqual([
      ["rules", "[]"],
      ["spam", null],
    ]);
  });

  it("no longer lists a removed key", async () => {
    await keyValueStorage.multiSet([
      ["rules", "[]"],
      ["spam", "[]"],
    ]);

    await keyValueStorage.multiRemove(["spam"]);

    expect(await keyValueStorage.getAllKeys()).toEqual(["rules"]);
  });

  it("keeps an empty write from AsyncStorage, which throws on one", async () => {
    await keyValueStorage.multiSet([]);

    expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
  });

  it("rejects when the database is full", async () => {
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error("SQLITE_FULL"));

    await expect(keyValueStorage.multiSet([["rules", "[]"]])).rejects.toThrow("SQLITE_FULL");
  });
});

describe("privateFiles", () => {
  it("reads the file that the native module wrote", async () => {
    nativeModule.writePrivateFile.mockImplementation(async (fileName, text) => {
      files.set(`file:///files/${fileName}`, text);
    });

    await privateFiles.writeFile("rules.json", "[]");

    expect(await privateFiles.readFile("rules.json")).toBe("[]");
  });

  it("returns null for a missing file", async () => {
    expect(await privateFiles.readFile("rules.json")).toBeNull();
  });

  it("rejects for an unreadable file instead of reporting it as missing", async () => {
    files.set("file:///files/rules.json", new Error("I/O error"));

    await expect(privateFiles.readFile("rules.json")).rejects.toThrow("I/O error");
  });
});

it("rejects a failed write with the error itself, not AsyncStorage's array", async () => {
  const error = new Error("database or disk is full (code 13 SQLITE_FULL)");
  jest.spyOn(AsyncStorage, "multiSet").mockRejectedValueOnce([error]);

  await expect(keyValueStorage.multiSet([["key", "value"]])).rejects.toBe(error);
});
