import { getRuleFingerprint } from "@/lib/rules/fingerprint";
import type { Lists } from "@/lib/storage/types";

import type { ImportBatch } from "./types";

/** A rule or a spam entry. */
export interface PackItem {
  sourcePackId: string | null;
  dependentPackIds?: string[];
}

/** The pack that added `item`, and the packs that depend on it. */
export function listPackIds({ sourcePackId, dependentPackIds = [] }: PackItem): string[] {
  return sourcePackId === null ? dependentPackIds : [sourcePackId, ...dependentPackIds];
}

/** Returns `items` itself when nothing changes, so that an unchanged list is not written. */
function addPackIds<Item extends PackItem>(
  items: Item[],
  getKey: (item: Item) => string,
  duplicates: [key: string, duplicate: PackItem][],
): Item[] {
  const duplicatesByKey = new Map(duplicates);
  if (duplicatesByKey.size === 0) return items;

  const nextItems = items.map((item) => {
    const duplicate = duplicatesByKey.get(getKey(item));
    if (!duplicate) return item;
    const newIds = listPackIds(duplicate).filter((id) => !listPackIds(item).includes(id));
    if (newIds.length === 0) return item;
    return { ...item, dependentPackIds: [...(item.dependentPackIds ?? []), ...newIds] };
  });
  return nextItems.some((item, index) => item !== items[index]) ? nextItems : items;
}

/** Records on each stored item the packs of the skipped `duplicates` that equal it. */
export function addDependentPacks(lists: Lists, duplicates: ImportBatch): Lists {
  return {
    rules: addPackIds(
      lists.rules,
      getRuleFingerprint,
      duplicates.rules.map((rule) => [getRuleFingerprint(rule.definition), rule]),
    ),
    spamEntries: addPackIds(
      lists.spamEntries,
      (entry) => entry.normalized,
      duplicates.spamEntries.map((entry) => [entry.normalized, entry]),
    ),
  };
}

export function isRemovedWithPack(item: PackItem, packId: string): boolean {
  return item.sourcePackId === packId && listPackIds(item).every((id) => id === packId);
}

function removePackId<Item extends PackItem>(item: Item, packId: string): Item {
  if (!listPackIds(item).includes(packId)) return item;
  const remainingIds = listPackIds(item).filter((id) => id !== packId);
  if (item.sourcePackId === null) return { ...item, dependentPackIds: remainingIds };
  return { ...item, sourcePackId: remainingIds[0], dependentPackIds: remainingIds.slice(1) };
}

/** An item that another pack depends on stays, with that pack as its source. */
export function removePackItems<Item extends PackItem>(items: Item[], packId: string): Item[] {
  return items
    .filter((item) => !isRemovedWithPack(item, packId))
    .map((item) => removePackId(item, packId));
}
