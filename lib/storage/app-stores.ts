import { createHistoryStore } from "@/lib/history/store";
import { createImportCommands } from "@/lib/imports/commands";
import { createLicenseStore } from "@/lib/license/store";
import { createRulesStore } from "@/lib/rules/store";
import { createSettingsStore } from "@/lib/settings/store";
import { createSpamStore } from "@/lib/spam/store";

import { createStorageNoticesStore } from "./notices-store";
import type { StoreServices } from "./store-services";
import { DOCUMENT_VALIDATORS } from "./validators";

export type AppStores = Awaited<ReturnType<typeof createAppStores>>;

/** Validates the stored configuration, and builds stores that follow the database from then on. */
export async function createAppStores(services: StoreServices) {
  const { database } = services;
  await database.loadValidatedConfiguration(DOCUMENT_VALIDATORS);
  const storageNotices = createStorageNoticesStore(services, await database.listNotices());
  // Read again from the cache, because the call task may have changed a setting in the meantime.
  const { rules, settings, license } = await database.loadConfiguration();

  return {
    rules: createRulesStore(services, rules),
    spam: createSpamStore(services),
    history: createHistoryStore(services),
    settings: createSettingsStore(services, settings),
    license: createLicenseStore(services, license),
    storageNotices,
    imports: createImportCommands(services),
  };
}
