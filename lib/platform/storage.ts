import AsyncStorage from "@react-native-async-storage/async-storage";
import { File, Paths } from "expo-file-system";

import type { KeyValueStorage, PrivateFiles } from "@/lib/services/storage";
import { NativeCallControl } from "@/modules/call-control";

export const keyValueStorage: KeyValueStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  multiGet: (keys) => AsyncStorage.multiGet(keys),
  async multiSet(entries) {
    // AsyncStorage throws on an empty list.
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  multiRemove: (keys) => AsyncStorage.multiRemove(keys),
};

export const privateFiles: PrivateFiles = {
  async readFile(fileName) {
    const file = new File(Paths.document, fileName);
    return file.exists ? file.text() : null;
  },
  writeFile: (fileName, text) => NativeCallControl.writePrivateFile(fileName, text),
};
