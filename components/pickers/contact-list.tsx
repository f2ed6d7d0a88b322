import type { ReactNode } from "react";

import { Avatar, EmptyState, SelectableRow } from "@/components/ui";
import { useContacts } from "@/hooks/use-device-queries";
import { extractDigits } from "@/lib/phone/characters";
import type { Contact } from "@/lib/services/device";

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

function getContactSearchText({ name, numbers }: Contact): string {
  return [name, ...numbers, ...numbers.map(extractDigits)].join(" ");
}

/** The phone's contacts, searchable by name and number. Put it in a `fullHeight` sheet. */
export function ContactList({ role, selectedIds, onSelect, header }: ContactListProps) {
  const selectedIdSet = new Set(selectedIds);

  return (
    <ReadingGate query={useContacts()} permission="contacts">
      {(contacts) =>
        contacts.length === 0 ? (
          <>
            {header}
            <EmptyState
              icon="contacts"
              tone="neutral"
              title="No contacts yet"
              message="Save a number in your Contacts app, then come back."
            />
          </>
        ) : (
          <SearchableList
            items={contacts}
            searchPlaceholder="Search contacts"
            getKey={({ id }) => id}
            getSearchText={getContactSearchText}
            isSelected={({ id }) => selectedIdSet.has(id)}
            header={header}
            renderItem={(contact) => (
              <SelectableRow
                role={role}
                title={contact.name}
                subtitle={contact.numbers.join(" · ")}
                leading={<Avatar name={contact.name} size={40} />}
                selected={selectedIdSet.has(contact.id)}
                onPress={() => onSelect(contact)}
              />
            )}
          />
        )
      }
    </ReadingGate>
  );
}
