import { createStore } from "zustand/vanilla";

import { throwSaveError } from "@/lib/storage/errors";
import { getTimestamp, type StoreServices } from "@/lib/storage/store-services";

import type { License, LicenseState } from "./types";

export function createLicenseStore({ database, clock }: StoreServices, license: License) {
  const store = createStore<LicenseState>(() => ({
    license,
    unlockLicense: (unlockToken) =>
      database
        .updateLicense({ unlockToken, unlockedAt: getTimestamp(clock) })
        .catch(throwSaveError),
  }));

  database.subscribe((event) => {
    if (event.type !== "configurationChanged") return;
    store.setState({ license: event.configuration.license });
  });
  return store;
}
