import { useState } from "react";

import { ContactList } from "@/components/pickers/contact-list";
import { CountryList } from "@/components/pickers/country-list";
import { LoadingState } from "@/components/ui";
import { useContacts, useResolvedContactIds } from "@/hooks/use-device-queries";
import { getValueOrDefault } from "@/lib/services/reading";
import { toggleItem } from "@/lib/toggle-item";

import { UnlistedChoiceRow } from "./choice-list";
import { type Choice, listUnlistedChoices, type Selection, toggleChoice } from "./selection";
import type { PickerProps } from "./types";

/** Replaces the ids of merged contacts with their current ids, which the contact list uses. */
function resolveSelection(
  { params, displayNames = {} }: PickerProps<"contactIs">["condition"],
  currentIds: Record<string, string>,
): Selection {
  const resolveId = (id: string) => currentIds[id] ?? id;
  return {
    ids: [...new Set(params.contactIds.map(resolveId))],
    displayNames: Object.fromEntries(
      Object.entries(displayNames).map(([id, name]) => [resolveId(id), name]),
    ),
  };
}

export function ContactPicker({ condition, listHeader, onChange }: PickerProps<"contactIs">) {
  const [storedIds] = useState(condition.params.contactIds);
  const resolvedIdsQuery = useResolvedContactIds(storedIds);
  const contacts = getValueOrDefault(useContacts().data, []);
  if (resolvedIdsQuery.isPending) return <LoadingState />;

  const currentIds = getValueOrDefault(resolvedIdsQuery.data, {});
  const selection = resolveSelection(condition, currentIds);

  function toggleContact(contact: Choice) {
    const { ids, displayNames } = toggleChoice(selection, contact);
    onChange({ ...condition, params: { contactIds: ids }, displayNames });
  }

  const unlistedRows = listUnlistedChoices(selection, contacts).map((choice) => (
    <UnlistedChoiceRow
      key={choice.id}
      name={choice.name}
      reason={Object.values(currentIds).includes(choice.id) ? "Has no phone number" : "Deleted"}
      onRemove={() => toggleContact(choice)}
    />
  ));

  return (
    <ContactList
      role="checkbox"
      selectedIds={selection.ids}
      header={
        <>
          {listHeader}
          {unlistedRows}
        </>
      }
      onSelect={toggleContact}
    />
  );
}

export function RegionPicker({ condition, listHeader, onChange }: PickerProps<"regionIs">) {
  const { regionCodes } = condition.params;

  return (
    <CountryList
      role="checkbox"
      selectedRegions={regionCodes}
      header={listHeader}
      onSelect={(region) =>
        onChange({ ...condition, params: { regionCodes: toggleItem(regionCodes, region) } })
      }
    />
  );
}
