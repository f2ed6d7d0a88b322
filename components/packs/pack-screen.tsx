import { useMemo } from "react";

import { ImportButton } from "@/components/imports/import-button";
import { Screen, StackHeader } from "@/components/ui";
import { useImportedPacks } from "@/hooks/use-imported-packs";
import { usePackImport } from "@/hooks/use-pack-import";
import { usePackResource } from "@/hooks/use-pack-resource";
import { useHomeRegion } from "@/hooks/use-stores";
import { countItems } from "@/lib/imports/describe-import";
import { planImport } from "@/lib/imports/plan";
import { parsePackItems } from "@/lib/packs/pack-items";
import { definePackResource } from "@/lib/packs/resources";

import { NoDownloadState, SavedDateLabel, UnreachableBanner } from "./download-states";
import { PackContents } from "./pack-contents";
import { PackImportSheet } from "./pack-import-sheet";
import { RemovePackButton } from "./remove-pack-button";

export function PackScreen({ packId }: { packId: string }) {
  const { download, isFetching, isUnreachable, retry } = usePackResource(
    definePackResource(packId),
  );
  const { lists, importedPackIds, isLoading } = useImportedPacks();
  const homeRegion = useHomeRegion();
  const packImport = usePackImport();
  const isImported = importedPackIds.has(packId);

  const preview = useMemo(() => {
    if (download === null || isLoading) return null;
    const pack = download.value;
    const parsed = parsePackItems(pack, homeRegion, new Date(download.savedAtMs).toISOString());
    return { pack, parsed, plan: planImport(lists, parsed.batch) };
  }, [download, homeRegion, isLoading, lists]);

  // An imported pack can have additions too: items that the user deleted, or that an update added.
  const canImport =
    preview !== null && countItems(isImported ? preview.plan.additions : preview.parsed.batch) > 0;

  const footer = (canImport || isImported) && (
    <>
      {canImport && (
        <ImportButton plan={preview.plan} onPress={() => packImport.importPack(preview.pack)} />
      )}
      {isImported && <RemovePackButton packId={packId} lists={lists} />}
    </>
  );

  const notice = isUnreachable && download && (
    <>
      <UnreachableBanner onRetry={retry} />
      <SavedDateLabel savedAtMs={download.savedAtMs} />
    </>
  );

  return (
    <Screen scrollable={false} header={<StackHeader title="Pack preview" />} footer={footer}>
      {preview ? (
        <PackContents {...preview} isImported={isImported} notice={notice} />
      ) : (
        <NoDownloadState isLoading={isFetching || isLoading} onRetry={retry} />
      )}
      <PackImportSheet {...packImport} />
    </Screen>
  );
}
