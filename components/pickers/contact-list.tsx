import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { Avatar, EmptyState, SelectableRow } from "@/components/ui";
import { useContacts } from "@/hooks/use-device-queries";
import { useStackedLayout } from "@/hooks/use-stacked-layout";
import { useHomeRegion } from "@/hooks/use-stores";
import { removeSeparators } from "@/lib/phone/characters";
import { listPrefixSpellings } from "@/lib/phone/number-search";
import type { Contact } from "@/lib/services/device";
import { getValueOrDefault } from "@/lib/services/reading";

import { ReadingGate } from "./reading-gate";
import { SearchableList } from "./searchable-list";

interface ContactListProps {
  /** "radio" for one contact, "checkbox" for several. */
  role: "radio" | "checkbox";
  selectedIds: readonly string[];
  /** Called for any pressed row, selected or not. */
  onSelect: (contact: Contact) => void;
  /** Shown above the contacts, also when there are none. */
  header?: ReactNode;
}

/** A space precedes each number, so that a search can match its start. */
function getContactSearchText({ name, numbers }: Contact): string {
  return [name, ...numbers.map(removeSeparators)].join(" ");
}

/** The phone's contacts, searchable by name and number. Put it in a `fullHeight` sheet. */
export function ContactList({ role, selectedIds, onSelect, header }: ContactListProps) {
  const homeRegion = useHomeRegion();
  const isStacked = useStackedLayout();
  const query = useContacts();
  const contacts = getValueOrDefault(query.data, []);
  const selectedIdSet = new Set(selectedIds);

  function listNumberAlternatives(searchText: string): string[] {
    const prefixes = listPrefixSpellings(searchText, homeRegion).map((prefix) => ` ${prefix}`);
    return prefixes.length === 0 ? [] : [removeSeparators(searchText), ...prefixes];
  }

  if (contacts.length === 0) {
    return (
      <ScrollView tabIndex={0} contentContainerClassName="grow">
        <ReadingGate query={query} permission="contacts">
          {() => (
            <>
              {header}
              <EmptyState
                icon="contacts"
                tone="neutral"
                title="No contacts yet"
                message="Save a number in your Contacts app, then come back."
              />
            </>
          )}
        </ReadingGate>
      </ScrollView>
    );
  }

  return (
    <SearchableList
      items={contacts}
      searchPlaceholder="Search contacts"
      getKey={({ id }) => id}
      getSearchText={getContactSearchText}
      listAlternatives={listNumberAlternatives}
      isSelected={({ id }) => selectedIdSet.has(id)}
      header={header}
      renderItem={(contact) => (
        <SelectableRow
          role={role}
          title={contact.name}
          subtitle={contact.numbers.join(" · ")}
          leading={!isStacked && <Avatar name={contact.name} size={40} />}
          selected={selectedIdSet.has(contact.id)}
          onPress={() => onSelect(contact)}
        />
      )}
    />
  );
}
