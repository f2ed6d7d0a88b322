import AsyncStorage from "@react-native-async-storage/async-storage";
import { File, Paths } from "expo-file-system";

import type { KeyValueStorage, PrivateFiles } from "@/lib/services/storage";
import { NativeCallControl } from "@/modules/call-control";

/** AsyncStorage rejects a write with an array of errors, which would hide a full disk. */
function throwFirstError(errors: unknown): never {
  throw Array.isArray(errors) ? errors[0] : errors;
}

export const keyValueStorage: KeyValueStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  multiGet: (keys) => AsyncStorage.multiGet(keys),
  async multiSet(entries) {
    // AsyncStorage throws on an empty list.
    if (entries.length > 0) await AsyncStorage.multiSet(entries).catch(throwFirstError);
  },
  multiRemove: (keys) => AsyncStorage.multiRemove(keys).catch(throwFirstError),
};

export const privateFiles: PrivateFiles = {
  async readFile(fileName) {
    const file = new File(Paths.document, fileName);
    return file.exists ? file.text() : null;
  },
  writeFile: (fileName, text) => NativeCallControl.writePrivateFile(fileName, text),
};
