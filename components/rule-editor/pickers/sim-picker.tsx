import { ReadingGate } from "@/components/pickers/reading-gate";
import { Banner, EmptyState, GroupedCard, SelectableRow } from "@/components/ui";
import { useSims } from "@/hooks/use-device-queries";
import { formatSimName } from "@/lib/rules/condition-labels";
import { NO_SUBSCRIPTION_ID } from "@/lib/rules/draft-defaults";
import { findSimDetectionLimit } from "@/lib/rules/warnings";
import { useServices } from "@/lib/services/context";

import type { PickerProps } from "./types";

/** The fields that the SIM condition and the SIM action share. */
export interface SimSelection {
  params: { subscriptionId: number };
  displayNames?: Record<string, string>;
}

interface SimListProps {
  selection: SimSelection;
  onSelect: (selection: SimSelection) => void;
}

export function SimList({ selection, onSelect }: SimListProps) {
  const selectedId = selection.params.subscriptionId;

  return (
    <ReadingGate query={useSims()} permission="phone">
      {(sims) => {
        const isSelectedSimMissing =
          selectedId !== NO_SUBSCRIPTION_ID &&
          !sims.some(({ subscriptionId }) => subscriptionId === selectedId);
        if (sims.length === 0 && !isSelectedSimMissing) {
          return (
            <EmptyState
              icon="sim-card"
              tone="neutral"
              title="No active SIM"
              message="Insert a SIM or switch one on, then come back."
            />
          );
        }
        return (
          <GroupedCard>
            {isSelectedSimMissing && (
              <SelectableRow
                selected
                role="radio"
                icon="sim-card-alert"
                tone="warning"
                title={formatSimName(selectedId, selection.displayNames)}
                subtitle="Off or removed"
                onPress={() => onSelect(selection)}
              />
            )}
            {sims.map(({ subscriptionId, slotIndex, name }) => (
              <SelectableRow
                key={subscriptionId}
                role="radio"
                icon="sim-card"
                title={name}
                subtitle={`SIM ${slotIndex + 1}`}
                selected={subscriptionId === selectedId}
                onPress={() =>
                  onSelect({ params: { subscriptionId }, displayNames: { [subscriptionId]: name } })
                }
              />
            ))}
          </GroupedCard>
        );
      }}
    </ReadingGate>
  );
}

export function SimPicker({ condition, direction, onChange }: PickerProps<"simIs">) {
  const versionLimit = findSimDetectionLimit(direction, useServices().sims.getCapabilities());

  return (
    <>
      {versionLimit !== null && <Banner tone="warning" icon="warning" message={versionLimit} />}
      {versionLimit === null && direction === "outgoing" && (
        <Banner
          tone="neutral"
          icon="info"
          message="Needs a default SIM for calls. With “Ask every time”, Android doesn’t tell Ringrule which SIM you pick."
        />
      )}
      <SimList
        selection={condition}
        onSelect={(selection) => onChange({ ...condition, ...selection })}
      />
    </>
  );
}
