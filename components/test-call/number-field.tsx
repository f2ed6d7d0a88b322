import { useState } from "react";
import { Keyboard } from "react-native";

import { ContactList } from "@/components/pickers/contact-list";
import { BottomSheet, IconButton, TextField } from "@/components/ui";
import { hasHiddenCaller } from "@/lib/preview/test-form";
import type { Contact } from "@/lib/services/device";

import { PillGroup } from "./pill-group";
import type { TestFieldProps } from "./types";

export function NumberField({ form, onChange }: TestFieldProps) {
  const [isPicking, setIsPicking] = useState(false);
  const [pickedContact, setPickedContact] = useState<Contact | null>(null);
  const isHidden = hasHiddenCaller(form);
  const numberText = isHidden ? "" : form.numberText;
  const contact = pickedContact?.numbers.includes(numberText) ? pickedContact : null;

  const setNumber = (text: string) => onChange({ numberText: text, isHidden: false });

  /** The field shows a chosen contact's name, which the first keystroke replaces. */
  function changeText(text: string) {
    if (!contact) setNumber(text);
    else setNumber(contact.name.startsWith(text) ? "" : text.replace(contact.name, ""));
  }

  function openPicker() {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  function selectContact(selection: Contact) {
    setPickedContact(selection);
    setNumber(selection.numbers[0] ?? "");
    setIsPicking(false);
  }

  return (
    <>
      <TextField
        label="Number or contact"
        placeholder={isHidden ? "Hidden" : undefined}
        value={contact?.name ?? numberText}
        selectTextOnFocus={contact !== null}
        autoComplete="off"
        inputMode="tel"
        trailing={<IconButton icon="contacts" label="Choose a contact" onPress={openPicker} />}
        onChangeText={changeText}
      />
      {contact && contact.numbers.length > 1 && (
        <PillGroup
          label="Which number"
          options={[...new Set(contact.numbers)].map((value) => ({ value, label: value }))}
          value={numberText}
          onChange={setNumber}
        />
      )}
      <BottomSheet
        fullHeight
        visible={isPicking}
        title="Choose a contact"
        onClose={() => setIsPicking(false)}
      >
        <ContactList
          role="radio"
          selectedIds={contact ? [contact.id] : []}
          onSelect={selectContact}
        />
      </BottomSheet>
    </>
  );
}
