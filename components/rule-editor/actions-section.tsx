import { Fragment } from "react";
import { useController } from "react-hook-form";

import { Button, Card, FieldError, IconButton, ListRow, SectionLabel } from "@/components/ui";
import { ACTION_APPEARANCES } from "@/constants/rule-appearance";
import { useItemSheet } from "@/hooks/use-item-sheet";
import { mergeClassNames } from "@/lib/class-names";
import { formatSimName } from "@/lib/rules/condition-labels";
import type { ActionDefinition } from "@/lib/rules/types";

import { ActionSheet } from "./action-sheet";
import type { SectionProps } from "./conditions-section";

interface ActionCardProps {
  action: ActionDefinition;
  hasError: boolean;
  onEdit: () => void;
  onRemove: () => void;
}

function ActionCard({ action, hasError, onEdit, onRemove }: ActionCardProps) {
  const { title, description, icon, tone } = ACTION_APPEARANCES[action.type];
  const simName =
    action.type === "chooseSim" && formatSimName(action.params.subscriptionId, action.displayNames);

  return (
    <Card className={mergeClassNames("flex-row items-center", hasError && "border-danger-text")}>
      <ListRow
        className="flex-1 pr-0"
        icon={icon}
        tone={tone}
        title={title}
        subtitle={simName ? `Calls on ${simName}` : description}
        onPress={simName ? onEdit : undefined}
      />
      <IconButton
        icon="close"
        label={`Remove ${title}`}
        color="muted"
        size={20}
        onPress={onRemove}
      />
    </Card>
  );
}

export function ActionsSection({
  control,
  draft,
  onMakeOutgoing,
}: SectionProps & { onMakeOutgoing: () => void }) {
  const { actions } = draft;
  const { field, formState } = useController({ control, name: "actions" });
  const errors = formState.errors.actions;
  const { sheet, openSheet, closeSheet, submitItem } = useItemSheet(actions, field.onChange);

  return (
    <>
      <SectionLabel>Then</SectionLabel>
      {actions.map((action, index) => (
        <Fragment key={action.type}>
          <ActionCard
            action={action}
            hasError={errors?.[index] !== undefined}
            onEdit={() => openSheet(index)}
            onRemove={() => field.onChange(actions.filter((other) => other !== action))}
          />
          <FieldError message={errors?.[index]?.message} />
        </Fragment>
      ))}
      <Button
        variant="dashed"
        icon="add"
        label="Add action"
        onPress={() => openSheet(actions.length)}
      />
      <FieldError message={errors?.message} />
      <ActionSheet
        key={sheet.key}
        visible={sheet.isVisible}
        rule={draft}
        initialAction={sheet.item}
        onSubmit={submitItem}
        onMakeOutgoing={onMakeOutgoing}
        onClose={closeSheet}
      />
    </>
  );
}
