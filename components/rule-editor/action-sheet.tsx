import { useState } from "react";

import { Banner, BottomSheet } from "@/components/ui";
import { ACTION_APPEARANCES } from "@/constants/rule-appearance";
import { NO_SUBSCRIPTION_ID } from "@/lib/rules/draft-defaults";
import type { ActionDefinition, ActionType, RuleDefinition } from "@/lib/rules/types";

import { ActionTypeList } from "./action-type-list";
import { SimList, type SimSelection } from "./pickers/sim-picker";

interface ActionSheetProps {
  visible: boolean;
  rule: RuleDefinition;
  /** The SIM action to edit, or null to add an action. Give the sheet a new `key` each time it opens. */
  initialAction: ActionDefinition | null;
  onSubmit: (action: ActionDefinition) => void;
  onMakeOutgoing: () => void;
  onClose: () => void;
}

/** Offers the action types, then the SIMs if the action needs one. */
export function ActionSheet({
  visible,
  rule,
  initialAction,
  onSubmit,
  onMakeOutgoing,
  onClose,
}: ActionSheetProps) {
  const [simSelection, setSimSelection] = useState<SimSelection | null>(
    initialAction?.type === "chooseSim" ? initialAction : null,
  );

  function selectType(type: ActionType) {
    if (type === "chooseSim") setSimSelection({ params: { subscriptionId: NO_SUBSCRIPTION_ID } });
    else onSubmit({ type, params: {} });
  }

  return (
    <BottomSheet
      visible={visible}
      title={simSelection ? ACTION_APPEARANCES.chooseSim.title : "Add action"}
      onClose={onClose}
      onBack={simSelection && !initialAction ? () => setSimSelection(null) : undefined}
    >
      {simSelection ? (
        <SimList
          selection={simSelection}
          onSelect={(selection) => onSubmit({ type: "chooseSim", ...selection })}
        />
      ) : (
        <ActionTypeList direction={rule.direction} actions={rule.actions} onSelect={selectType} />
      )}
      {rule.direction === "incoming" && rule.actions.length === 0 && (
        <Banner
          icon="call-made"
          message="Want to hide your number or choose a SIM?"
          actionLabel="Make outgoing"
          onAction={onMakeOutgoing}
        />
      )}
    </BottomSheet>
  );
}
