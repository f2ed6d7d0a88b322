import { type ReactNode, useCallback, useEffect, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { StorageErrorScreen } from "@/components/storage-error-screen";
import { LoadingState } from "@/components/ui";
import { StoresContext } from "@/hooks/use-stores";
import { useServices } from "@/lib/services/context";
import { type AppStores, createAppStores } from "@/lib/storage/app-stores";
import { CorruptDataError } from "@/lib/storage/errors";
import type { StoreServices } from "@/lib/storage/store-services";
import { DOCUMENT_VALIDATORS } from "@/lib/storage/validators";

type LoadResult = { stores: AppStores } | { error: unknown };

async function loadStores(services: StoreServices, shouldQuarantine: boolean): Promise<LoadResult> {
  try {
    if (shouldQuarantine) await services.database.quarantineCorruptData(DOCUMENT_VALIDATORS);
    const stores = await createAppStores(services);
    await services.database.runStartupMaintenance();
    return { stores };
  } catch (error) {
    return { error };
  }
}

/** Renders its children once the stored configuration is loaded and maintenance has run. */
export function StoresProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const insets = useSafeAreaInsets();
  const [result, setResult] = useState<LoadResult | null>(null);
  const stores = result && "stores" in result ? result.stores : null;

  const reloadStores = useCallback(
    (shouldQuarantine: boolean) => {
      setResult(null);
      void loadStores(services, shouldQuarantine).then(setResult);
    },
    [services],
  );

  useEffect(() => {
    void loadStores(services, false).then(setResult);
  }, [services]);

  // The spam list loads on demand, so damage to it shows only after the start.
  useEffect(
    () =>
      stores?.spam.subscribe(({ isCorrupt }) => {
        if (isCorrupt) setResult({ error: new CorruptDataError("spam-list") });
      }),
    [stores],
  );

  if (stores) return <StoresContext value={stores}>{children}</StoresContext>;

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      {result && "error" in result ? (
        <StorageErrorScreen
          error={result.error}
          onRetry={() => reloadStores(false)}
          onQuarantine={() => reloadStores(true)}
        />
      ) : (
        <LoadingState />
      )}
    </View>
  );
}
