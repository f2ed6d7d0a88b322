import { View } from "react-native";

import { Card, Chip, Text } from "@/components/ui";
import { ACTION_APPEARANCES } from "@/constants/rule-appearance";
import { mergeClassNames } from "@/lib/class-names";
import {
  type ConditionStatus,
  describeConditionRemark,
  getActionStatus,
  getConditionStatus,
} from "@/lib/history/trace-labels";
import type { CallNote } from "@/lib/history/types";
import type { RuleTrace } from "@/lib/rules/trace-types";
import { formatCount } from "@/lib/text";

import { type Marker, StatusLine, TraceLine } from "./trace-line";

const CONDITION_MARKERS: Record<ConditionStatus, Marker> = {
  True: { icon: "check-circle", color: "success" },
  False: { icon: "cancel", color: "muted" },
  "Not checked": { icon: "remove-circle-outline", color: "muted" },
  Unavailable: { icon: "warning", color: "warning" },
};

interface RuleTraceCardProps {
  rule: RuleTrace;
  notes: readonly CallNote[];
  /** Outlines the rule that decided the outcome. */
  isDeciding: boolean;
}

export function RuleTraceCard({ rule, notes, isDeciding }: RuleTraceCardProps) {
  const conditionCount = rule.conditions.length + rule.omittedConditionCount;
  const matchChip = rule.isMatch ? (
    <Chip label="Matched" tone="primary" />
  ) : (
    <Chip label="No match" />
  );

  return (
    <Card className={mergeClassNames("gap-2 px-3.5 py-3", isDeciding && "border-primary")}>
      <View accessible className="flex-row">
        <StatusLine status={matchChip}>
          <Text variant="rowTitle">
            {rule.position} · {rule.ruleName}
          </Text>
        </StatusLine>
      </View>
      {rule.matchMode === "any" && conditionCount > 1 && (
        <Text variant="secondary">One true condition is enough</Text>
      )}
      {rule.conditions.map((condition) => {
        const status = getConditionStatus(condition);
        return (
          <TraceLine
            key={condition.conditionId}
            {...CONDITION_MARKERS[status]}
            label={condition.label}
            status={status}
            remark={describeConditionRemark(condition)}
          />
        );
      })}
      {rule.omittedConditionCount > 0 && (
        <Text variant="secondary">
          And {formatCount(rule.omittedConditionCount, "more condition")}
        </Text>
      )}
      {rule.actions.length > 0 && (
        <View className="gap-2 border-t border-border pt-2">
          {rule.actions.map((action, index) => (
            <TraceLine
              key={index}
              icon={ACTION_APPEARANCES[action.type].icon}
              color={action.isApplied ? ACTION_APPEARANCES[action.type].tone : "muted"}
              label={action.label}
              status={getActionStatus(action, notes)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
