import { toggleItem } from "@/lib/toggle-item";

export interface Choice {
  id: string;
  name: string;
  subtitle?: string;
}

export interface Selection {
  ids: string[];
  displayNames: Record<string, string> | undefined;
}

/** Adds or removes `choice`, and keeps the names of the selected ids only. */
export function toggleChoice(selection: Selection, choice: Choice): Selection {
  const ids = toggleItem(selection.ids, choice.id);
  const displayNames = { ...selection.displayNames, [choice.id]: choice.name };
  if (!ids.includes(choice.id)) delete displayNames[choice.id];
  return { ids, displayNames };
}

/** The selected ids that the phone no longer lists, under their stored names. */
export function listUnlistedChoices(
  { ids, displayNames }: Selection,
  listedItems: readonly { id: string }[],
): Choice[] {
  const listedIds = new Set(listedItems.map(({ id }) => id));
  return ids
    .filter((id) => !listedIds.has(id))
    .map((id) => ({ id, name: displayNames?.[id] ?? "Unknown" }));
}
