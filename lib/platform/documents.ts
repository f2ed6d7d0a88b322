import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { DocumentService } from "@/lib/services/system";

export const documents: DocumentService = {
  async pickFile() {
    // No type filter, because providers label JSON and CSV files inconsistently. No copy, because
    // the library makes it on the main thread, before an oversized file can be refused.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return null;

    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: asset.size ?? file.size, readText: () => file.text() };
  },

  async shareJsonFile(fileName, text) {
    // The file stays in the cache, because the receiving app may read it after the sheet closes.
    const file = new File(Paths.cache, fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: "application/json" });
  },
};
