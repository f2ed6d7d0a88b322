import { EmptyState, GroupedCard, type IconName, SelectableRow, Text } from "@/components/ui";

import { type Choice, listUnlistedChoices, type Selection, toggleChoice } from "./selection";

interface UnlistedChoiceRowProps {
  name: string;
  reason: string;
  onRemove: () => void;
}

/** A selected target that the phone no longer has. Unchecking removes it. */
export function UnlistedChoiceRow({ name, reason, onRemove }: UnlistedChoiceRowProps) {
  return (
    <SelectableRow
      selected
      role="checkbox"
      icon="warning"
      tone="warning"
      title={name}
      subtitle={
        <Text variant="secondary" color="warning">
          {reason}
        </Text>
      }
      onPress={onRemove}
    />
  );
}

interface ChoiceListProps {
  choices: Choice[];
  selection: Selection;
  /** Why a selected id is not among `choices`, such as "Deleted". */
  unlistedReason: string;
  emptyState: { icon: IconName; title: string; message: string };
  onChange: (selection: Selection) => void;
}

/** A short list with checkboxes. */
export function ChoiceList({
  choices,
  selection,
  unlistedReason,
  emptyState,
  onChange,
}: ChoiceListProps) {
  const unlistedChoices = listUnlistedChoices(selection, choices);

  if (choices.length + unlistedChoices.length === 0)
    return <EmptyState tone="neutral" {...emptyState} />;

  return (
    <GroupedCard>
      {unlistedChoices.map((choice) => (
        <UnlistedChoiceRow
          key={choice.id}
          name={choice.name}
          reason={unlistedReason}
          onRemove={() => onChange(toggleChoice(selection, choice))}
        />
      ))}
      {choices.map((choice) => (
        <SelectableRow
          key={choice.id}
          role="checkbox"
          title={choice.name}
          subtitle={choice.subtitle}
          selected={selection.ids.includes(choice.id)}
          onPress={() => onChange(toggleChoice(selection, choice))}
        />
      ))}
    </GroupedCard>
  );
}
