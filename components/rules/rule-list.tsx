import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from "react-native-draggable-flatlist";

import { LONG_LIST_PROPS } from "@/constants/lists";
import { FLOATING_BUTTON_CLEARANCE } from "@/constants/theme";
import { useDeviceStatus } from "@/hooks/use-device-status";
import { useRuleCommands } from "@/hooks/use-rule-commands";
import type { Rule } from "@/lib/rules/types";
import { listRuleWarnings } from "@/lib/rules/warnings";
import type { CallDirection } from "@/lib/services/call-control";
import { useServices } from "@/lib/services/context";

import { RuleCard } from "./rule-card";

/** Leaves shorter vertical moves to the scroll view, and horizontal ones to the swipe. */
const DRAG_START_DISTANCE = 10;
const INITIAL_CARD_COUNT = 7;

interface RuleListProps {
  direction: CallDirection;
  /** The direction's rules, in priority order. */
  rules: Rule[];
  header: ReactElement;
}

export function RuleList({ direction, rules, header }: RuleListProps) {
  const { haptics } = useServices();
  const { reorderRules } = useRuleCommands();
  const deviceStatus = useDeviceStatus(rules);
  const [isDragging, setIsDragging] = useState(false);

  function startDrag() {
    haptics.playSelection();
    setIsDragging(true);
  }

  function endDrag({ data, from, to }: DragEndParams<Rule>) {
    setIsDragging(false);
    if (from !== to) reorderRules(direction, data);
  }

  // Warnings are computed here, so that the shadowing check runs only for rendered cards.
  function renderCard({ item: rule, drag, isActive }: RenderItemParams<Rule>) {
    const [warning] = listRuleWarnings(rule, rules, deviceStatus);
    return (
      <RuleCard
        rule={rule}
        warningMessage={warning?.message}
        warningRemedy={warning?.remedy}
        isLast={rule === rules.at(-1)}
        isDragged={isActive}
        onDragStart={drag}
      />
    );
  }

  // The list forwards this untyped prop to its scroll gesture, which would otherwise take the drag.
  const scrollGestureProps = { enabled: !isDragging };

  return (
    <DraggableFlatList
      {...LONG_LIST_PROPS}
      testID="rule-list"
      {...scrollGestureProps}
      initialNumToRender={INITIAL_CARD_COUNT}
      data={rules}
      keyExtractor={({ id }) => id}
      renderItem={renderCard}
      ListHeaderComponent={header}
      activationDistance={DRAG_START_DISTANCE}
      containerStyle={styles.fill}
      style={styles.fill}
      contentContainerStyle={styles.content}
      onDragBegin={startDrag}
      onDragEnd={endDrag}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
