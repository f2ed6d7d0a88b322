import { createContext, useContext } from "react";
import { type StoreApi, useStore } from "zustand";

import type { ImportCommands } from "@/lib/imports/types";
import type { RegionCode } from "@/lib/phone/region";
import type { AppStores } from "@/lib/storage/app-stores";

export const StoresContext = createContext<AppStores | null>(null);

/** The vanilla stores, for reading the latest state inside an event handler. */
export function useAppStores(): AppStores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error("useAppStores must be called inside StoresProvider");
  return stores;
}

/** A selector must return a stable value: derive arrays and objects with `useMemo` instead. */
function createStoreHook<State>(selectStore: (stores: AppStores) => StoreApi<State>) {
  return function useSelection<Selection = State>(selector?: (state: State) => Selection) {
    const store = selectStore(useAppStores());
    return useStore(store, (state) => (selector ? selector(state) : state)) as Selection;
  };
}

export const useRulesStore = createStoreHook((stores) => stores.rules);
export const useSpamStore = createStoreHook((stores) => stores.spam);
export const useHistoryStore = createStoreHook((stores) => stores.history);
export const useSettingsStore = createStoreHook((stores) => stores.settings);
export const useLicenseStore = createStoreHook((stores) => stores.license);
export const useStorageNoticesStore = createStoreHook((stores) => stores.storageNotices);

export function useImportCommands(): ImportCommands {
  return useAppStores().imports;
}

export function useHomeRegion(): RegionCode {
  return useSettingsStore((state) => state.settings.homeRegion);
}
