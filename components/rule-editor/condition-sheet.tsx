import { useState } from "react";
import { View } from "react-native";

import { BottomSheet, Button, ConfirmDialog, FieldError } from "@/components/ui";
import { CONDITION_APPEARANCES } from "@/constants/rule-appearance";
import { useHomeRegion } from "@/hooks/use-stores";
import { createConditionDraft } from "@/lib/rules/draft-defaults";
import { validateCondition } from "@/lib/rules/draft-validation";
import type { ConditionDefinition, ConditionType } from "@/lib/rules/types";
import type { CallDirection } from "@/lib/services/call-control";

import { ConditionFields } from "./condition-fields";
import { ConditionTypeGrid } from "./condition-type-grid";
import { hasPicker, hasVirtualizedPicker } from "./pickers/condition-picker";

/** Their errors appear beside their fields. A list can scroll away, so its error is in the footer. */
const TEXT_PARAM_NAMES = ["pattern", "text", "keyword"];

/** Where leaving a picker leads. */
type ExitTarget = "typeGrid" | "editor";

interface ConditionSheetProps {
  visible: boolean;
  direction: CallDirection;
  /** The condition to edit, or null to add one. Give the sheet a new `key` each time it opens. */
  initialCondition: ConditionDefinition | null;
  onSubmit: (condition: ConditionDefinition) => void;
  onRemove: () => void;
  onClose: () => void;
}

/** Offers the condition types, then the chosen type's picker. */
export function ConditionSheet({
  visible,
  direction,
  initialCondition,
  onSubmit,
  onRemove,
  onClose,
}: ConditionSheetProps) {
  const homeRegion = useHomeRegion();
  const [draft, setDraft] = useState(initialCondition);
  const [isDirty, setIsDirty] = useState(false);
  const [showsError, setShowsError] = useState(false);
  const [pendingExit, setPendingExit] = useState<ExitTarget | null>(null);

  function selectType(type: ConditionType) {
    if (hasPicker(type)) setDraft(createConditionDraft(type));
    else onSubmit(createConditionDraft(type));
  }

  function changeDraft(condition: ConditionDefinition) {
    setDraft(condition);
    setIsDirty(true);
  }

  function submitDraft(condition: ConditionDefinition) {
    const validation = validateCondition(condition, homeRegion);
    if (validation.condition) onSubmit(validation.condition);
    else setShowsError(true);
  }

  function discardDraft(exit: ExitTarget) {
    setPendingExit(null);
    setIsDirty(false);
    setShowsError(false);
    if (exit === "editor") onClose();
    else setDraft(null);
  }

  const requestExit = (exit: ExitTarget) => (isDirty ? setPendingExit(exit) : discardDraft(exit));

  const error = draft && showsError ? validateCondition(draft, homeRegion).error : null;
  const isTextError = error !== null && TEXT_PARAM_NAMES.includes(error.paramName);

  return (
    <>
      <BottomSheet
        visible={visible}
        title={draft ? CONDITION_APPEARANCES[draft.type].title : "Add condition"}
        fullHeight={draft !== null && hasVirtualizedPicker(draft.type)}
        onClose={() => requestExit("editor")}
        onBack={draft && !initialCondition ? () => requestExit("typeGrid") : undefined}
        footer={
          draft && (
            <>
              <FieldError message={isTextError ? null : error?.message} />
              <View className="flex-row flex-wrap gap-2">
                {initialCondition && (
                  <Button variant="danger" label="Remove" className="grow" onPress={onRemove} />
                )}
                <Button haptic label="Done" className="grow" onPress={() => submitDraft(draft)} />
              </View>
            </>
          )
        }
      >
        {draft ? (
          <ConditionFields
            condition={draft}
            direction={direction}
            textError={isTextError ? error?.message : undefined}
            onChange={changeDraft}
          />
        ) : (
          <ConditionTypeGrid direction={direction} onSelect={selectType} />
        )}
      </BottomSheet>
      <ConfirmDialog
        destructive
        visible={pendingExit !== null}
        title="Discard changes to this condition?"
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => pendingExit && discardDraft(pendingExit)}
        onCancel={() => setPendingExit(null)}
      />
    </>
  );
}
