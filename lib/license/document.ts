import type { DocumentDefinition } from "@/lib/storage/document";
import { isRecord } from "@/lib/storage/format";

import type { License } from "./types";

export const LICENSE_DOCUMENT: DocumentDefinition<License> = {
  key: "license",
  isWellFormed: (value) =>
    isRecord(value) && (value.unlockToken === null || typeof value.unlockToken === "string"),
  createDefault: () => ({ unlockToken: null, unlockedAt: null }),
};
