import { createStore } from "zustand/vanilla";

import { throwSaveError } from "@/lib/storage/errors";
import type { StoreServices } from "@/lib/storage/store-services";

import type { Settings, SettingsState } from "./types";

export function createSettingsStore({ database }: StoreServices, settings: Settings) {
  const store = createStore<SettingsState>(() => ({
    settings,
    updateSettings: (update) => database.updateSettings(update).catch(throwSaveError),
  }));

  database.subscribe((event) => {
    if (event.type !== "configurationChanged") return;
    store.setState({ settings: event.configuration.settings });
  });
  return store;
}
