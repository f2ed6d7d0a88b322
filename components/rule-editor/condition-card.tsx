import { View } from "react-native";

import { Card, Chip, ListRow, Text } from "@/components/ui";
import { CONDITION_APPEARANCES } from "@/constants/rule-appearance";
import { formatPattern } from "@/lib/phone/format";
import { getRegionName } from "@/lib/phone/region-names";
import {
  describeCondition,
  formatDaysOfWeek,
  formatSimName,
  formatTimeRange,
} from "@/lib/rules/condition-labels";
import type { ConditionDefinition } from "@/lib/rules/types";
import type { CallDirection } from "@/lib/services/call-control";
import { useServices } from "@/lib/services/context";
import { capitalizeText } from "@/lib/text";

/** The line below the title: what the user chose, without the negation. */
function describeParams(
  condition: ConditionDefinition,
  direction: CallDirection,
  uses24HourClock: boolean,
): string {
  const joinNames = (ids: string[]) =>
    ids.map((id) => condition.displayNames?.[id] ?? "Unknown").join(", ");

  switch (condition.type) {
    case "contactIs":
      return joinNames(condition.params.contactIds);
    case "inGroup":
      return joinNames(condition.params.groupIds);
    case "bluetoothConnected":
      return joinNames(condition.params.deviceAddresses);
    case "calendarBusy": {
      const { calendarIds, keyword } = condition.params;
      return joinNames(calendarIds) + (keyword ? ` · “${keyword}”` : "");
    }
    case "wifiConnected":
      return condition.params.ssids.join(", ");
    case "regionIs":
      return condition.params.regionCodes.map(getRegionName).join(", ");
    case "numberMatches":
      return formatPattern(condition.params.pattern);
    case "simIs":
      return formatSimName(condition.params.subscriptionId, condition.displayNames);
    case "question":
      return `“${condition.params.text}” · ${condition.params.defaultAnswer ? "Yes" : "No"} if unanswered`;
    case "timeWindow": {
      const days = capitalizeText(formatDaysOfWeek(condition.params.daysOfWeek));
      return `${formatTimeRange(condition.params, uses24HourClock)} · ${days}`;
    }
    case "repeatCaller":
    case "recentlyDialed":
      return capitalizeText(describeCondition({ ...condition, negate: false }, direction));
    default:
      return CONDITION_APPEARANCES[condition.type].description;
  }
}

interface ConditionCardProps {
  condition: ConditionDefinition;
  direction: CallDirection;
  hasError: boolean;
  onPress: () => void;
}

export function ConditionCard({ condition, direction, hasError, onPress }: ConditionCardProps) {
  const { locale } = useServices();
  const { title, icon, tone } = CONDITION_APPEARANCES[condition.type];

  return (
    <Card className={hasError ? "border-danger-text" : "border-border"}>
      <ListRow
        chevron
        icon={icon}
        tone={tone}
        title={
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            {condition.negate && <Chip label="NOT" tone="danger" />}
            <Text variant="rowTitle">{title}</Text>
          </View>
        }
        subtitle={
          <Text variant="secondary" numberOfLines={3}>
            {describeParams(condition, direction, locale.uses24HourClock())}
          </Text>
        }
        onPress={onPress}
      />
    </Card>
  );
}
