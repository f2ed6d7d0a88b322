import { Banner, GroupedCard, ListRow } from "@/components/ui";
import { ACTION_APPEARANCES } from "@/constants/rule-appearance";
import { useApplyRemedy } from "@/hooks/use-apply-remedy";
import { useSims } from "@/hooks/use-device-queries";
import {
  ACTION_TYPES_BY_DIRECTION,
  areActionsConflicting,
  isSimAction,
} from "@/lib/rules/compatibility";
import type { ActionDefinition, ActionType } from "@/lib/rules/types";
import { SIM_CHOICE_UNSUPPORTED_MESSAGE } from "@/lib/rules/warnings";
import type { CallDirection } from "@/lib/services/call-control";
import { useServices } from "@/lib/services/context";
import { getValueOrDefault } from "@/lib/services/reading";

/** Says why the SIM actions are missing, unless the phone simply has one SIM. */
function HiddenSimsBanner() {
  const { canChooseSim } = useServices().sims.getCapabilities();
  const applyRemedy = useApplyRemedy();
  const { data: sims, refetch } = useSims();

  if (!sims || (sims.isAvailable && sims.value.length < 2)) return null;
  if (!canChooseSim) return <Banner icon="sim-card" message={SIM_CHOICE_UNSUPPORTED_MESSAGE} />;
  if (sims.isAvailable) return null;
  return sims.cause === "permissionDenied" ? (
    <Banner
      icon="sim-card"
      message="Choosing a SIM needs phone access"
      actionLabel="Allow access"
      onAction={() => applyRemedy("phone")}
    />
  ) : (
    <Banner
      icon="sim-card"
      message="Couldn’t read your SIMs"
      actionLabel="Try again"
      onAction={() => refetch()}
    />
  );
}

function describeConflict(type: ActionType, actions: ActionDefinition[]): string | null {
  const conflict = actions.find((action) => areActionsConflicting(action.type, type));
  if (!conflict) return null;
  return conflict.type === type
    ? "Already added"
    : `Can’t be combined with ${ACTION_APPEARANCES[conflict.type].title}`;
}

interface ActionTypeListProps {
  direction: CallDirection;
  /** The rule's actions so far. Types that conflict with them are disabled. */
  actions: ActionDefinition[];
  onSelect: (type: ActionType) => void;
}

export function ActionTypeList({ direction, actions, onSelect }: ActionTypeListProps) {
  const { canChooseSim } = useServices().sims.getCapabilities();
  const simCount = getValueOrDefault(useSims().data, []).length;
  const types = ACTION_TYPES_BY_DIRECTION[direction].filter(
    (type) => (canChooseSim && simCount > 1) || !isSimAction(type),
  );

  return (
    <>
      <GroupedCard>
        {types.map((type) => {
          const { title, description, icon, tone } = ACTION_APPEARANCES[type];
          const conflict = describeConflict(type, actions);
          return (
            <ListRow
              key={type}
              haptic
              aria-label={title}
              accessibilityHint={conflict ?? description}
              icon={icon}
              tone={tone}
              title={title}
              subtitle={conflict ?? description}
              disabled={conflict !== null}
              onPress={() => onSelect(type)}
            />
          );
        })}
      </GroupedCard>
      {direction === "outgoing" && <HiddenSimsBanner />}
    </>
  );
}
