import { useRef } from "react";
import { type Control, useController } from "react-hook-form";
import type { TextInput } from "react-native";

import { TextField } from "@/components/ui";
import { MAX_NOTE_LENGTH } from "@/constants/limits";
import { formatPattern } from "@/lib/phone/format";
import type { PatternResult } from "@/lib/phone/pattern";

import { CoveredContactsBanner } from "./covered-contacts-warning";

export interface SpamEntryValues {
  pattern: string;
  note: string;
}

interface SpamEntryFieldsProps {
  control: Control<SpamEntryValues>;
  parsedPattern: PatternResult;
  coveredContactNames: readonly string[];
  onSubmit: () => void;
}

function describePattern(result: PatternResult): string {
  if (!result.isValid) return "End with * to cover a whole range, like +1900*.";
  const scope = result.isRange
    ? "the whole range"
    : "this number only. Replace its last digits with * to cover similar numbers";
  return `Saves as ${formatPattern(result.normalized)}: ${scope}.`;
}

export function SpamEntryFields({
  control,
  parsedPattern,
  coveredContactNames,
  onSubmit,
}: SpamEntryFieldsProps) {
  const pattern = useController({ control, name: "pattern" });
  const note = useController({ control, name: "note" });
  const noteRef = useRef<TextInput>(null);
  const isNoteFull = note.field.value.length >= MAX_NOTE_LENGTH;

  return (
    <>
      <TextField
        label="Number or range"
        value={pattern.field.value}
        hint={describePattern(parsedPattern)}
        error={pattern.fieldState.error?.message}
        autoFocus={pattern.formState.defaultValues?.pattern === ""}
        autoComplete="off"
        inputMode="tel"
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={pattern.field.onChange}
        onSubmitEditing={() => noteRef.current?.focus()}
      />
      <CoveredContactsBanner names={coveredContactNames} />
      <TextField
        ref={noteRef}
        label="Note (optional)"
        placeholder="Who is this?"
        value={note.field.value}
        maxLength={MAX_NOTE_LENGTH}
        hint={isNoteFull ? `A note holds up to ${MAX_NOTE_LENGTH} characters.` : undefined}
        enterKeyHint="done"
        onChangeText={note.field.onChange}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
