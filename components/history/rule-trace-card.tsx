import { View } from "react-native";

import { Card, Chip, type ContentColor, Icon, type IconName, Text } from "@/components/ui";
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

interface Marker {
  icon: IconName;
  color: ContentColor;
}

const CONDITION_MARKERS: Record<ConditionStatus, Marker> = {
  True: { icon: "check-circle", color: "success" },
  False: { icon: "cancel", color: "muted" },
  "Not checked": { icon: "remove-circle-outline", color: "muted" },
  Unavailable: { icon: "warning", color: "warning" },
};

interface TraceLineProps extends Marker {
  label: string;
  status: string;
  remark?: string | null;
}

function TraceLine({ icon, color, label, status, remark }: TraceLineProps) {
  return (
    <View accessible className="flex-row items-start gap-2">
      <Icon name={icon} color={color} />
      <View className="flex-1">
        <Text>{label}</Text>
        {remark ? <Text variant="secondary">{remark}</Text> : null}
      </View>
      <Text variant="secondary" className="max-w-[40%] pt-px text-right">
        {status}
      </Text>
    </View>
  );
}

interface RuleTraceCardProps {
  rule: RuleTrace;
  notes: readonly CallNote[];
  /** Outlines the rule that decided the outcome. */
  isDeciding: boolean;
}

export function RuleTraceCard({ rule, notes, isDeciding }: RuleTraceCardProps) {
  const conditionCount = rule.conditions.length + rule.omittedConditionCount;

  return (
    <Card className={mergeClassNames("gap-2 px-3.5 py-3", isDeciding && "border-primary")}>
      <View accessible className="flex-row items-start gap-2">
        <Text variant="rowTitle" className="flex-1">
          {rule.position} · {rule.ruleName}
        </Text>
        <Chip
          label={rule.isMatch ? "Matched" : "No match"}
          tone={rule.isMatch ? "primary" : "neutral"}
        />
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
