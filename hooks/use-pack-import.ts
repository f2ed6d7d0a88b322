import { useState } from "react";

import { useImportFlow } from "@/hooks/use-import-flow";
import { useHomeRegion } from "@/hooks/use-stores";
import type { ImportPlan } from "@/lib/imports/types";
import { loadResource } from "@/lib/packs/client";
import { parsePackItems } from "@/lib/packs/pack-items";
import { definePackResource } from "@/lib/packs/resources";
import type { Pack, PackSummary } from "@/lib/packs/schema";
import { useServices } from "@/lib/services/context";
import { getTimestamp } from "@/lib/storage/store-services";

export type PackImport = ReturnType<typeof usePackImport>;

/** Rules arrive disabled, so only numbers, which can act at once, need a confirmation. */
const addsNumbers = (plan: ImportPlan) => plan.additions.spamEntries.length > 0;

export function usePackImport() {
  const services = useServices();
  const homeRegion = useHomeRegion();
  const flow = useImportFlow();
  const [lastPack, setLastPack] = useState<Pack | PackSummary | null>(null);

  /** A summary is downloaded first. A full pack is one that the user has already previewed. */
  function importPack(source: Pack | PackSummary): void {
    const isPreviewed = "rules" in source;
    setLastPack(source);
    void flow.startImport({
      name: source.title,
      needsPreview: (plan) => !isPreviewed && addsNumbers(plan),
      async loadItems() {
        const pack = isPreviewed
          ? source
          : await loadResource(services, definePackResource(source.id));
        return parsePackItems(pack, homeRegion, getTimestamp(services.clock));
      },
    });
  }

  return { flow, lastPack, importPack };
}
