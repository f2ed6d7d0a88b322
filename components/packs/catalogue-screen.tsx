import { useRouter } from "expo-router";
import { FlatList, View } from "react-native";

import { Banner, ErrorState, Screen, StackHeader, Text } from "@/components/ui";
import { useImportedPacks } from "@/hooks/use-imported-packs";
import { usePackImport } from "@/hooks/use-pack-import";
import { usePackResource } from "@/hooks/use-pack-resource";
import { summarizeUnlistedPack } from "@/lib/packs/imported-packs";
import { CATALOGUE_RESOURCE } from "@/lib/packs/resources";
import { formatCount } from "@/lib/text";

import { NoDownloadState, SavedDateLabel, UnreachableBanner } from "./download-states";
import { PackCard } from "./pack-card";
import { PackImportSheet } from "./pack-import-sheet";

export function CatalogueScreen() {
  const router = useRouter();
  const { download, isFetching, isUnreachable, retry } = usePackResource(CATALOGUE_RESOURCE);
  const { lists, importedPackIds, isLoading } = useImportedPacks();
  const packImport = usePackImport();

  const { packs: listedPacks = [], invalidPackCount = 0 } = download?.value ?? {};
  const unlistedPacks = [...importedPackIds]
    .filter((packId) => !listedPacks.some(({ id }) => id === packId))
    .map((packId) => summarizeUnlistedPack(packId, lists.rules));
  const packs = [...listedPacks, ...unlistedPacks];
  const hasList = !isLoading && (download !== null || (!isFetching && packs.length > 0));

  const header = (
    <View className="gap-2">
      {isUnreachable ? (
        <>
          <UnreachableBanner onRetry={retry} />
          {download && <SavedDateLabel savedAtMs={download.savedAtMs} />}
        </>
      ) : (
        packs.length > 0 && (
          <Text variant="secondary" aria-live="polite" className="px-1 pb-1">
            {isFetching
              ? "Checking for new packs…"
              : "Rules arrive turned off, and you can edit them."}
          </Text>
        )
      )}
      {invalidPackCount > 0 && (
        <Banner
          tone="neutral"
          icon="info"
          message={`${formatCount(invalidPackCount, "pack")} couldn’t be read. Updating Ringrule may help.`}
        />
      )}
    </View>
  );

  return (
    <Screen scrollable={false} header={<StackHeader title="Rule packs" />}>
      {hasList ? (
        <FlatList
          data={packs}
          contentContainerClassName="grow gap-2 px-4 pb-6 pt-3"
          ListHeaderComponent={header}
          ListEmptyComponent={
            <ErrorState
              icon="inventory-2"
              title="No rule packs yet"
              message="Check again later, or build your own rule in Rules."
              actionLabel="Check again"
              onAction={retry}
            />
          }
          renderItem={({ item: pack }) => (
            <PackCard
              pack={pack}
              isImported={importedPackIds.has(pack.id)}
              onPreview={() =>
                router.navigate({ pathname: "/packs/[id]", params: { id: pack.id } })
              }
              onImport={() => packImport.importPack(pack)}
            />
          )}
        />
      ) : (
        <NoDownloadState isLoading={isFetching || isLoading} onRetry={retry} />
      )}
      <PackImportSheet {...packImport} />
    </Screen>
  );
}
