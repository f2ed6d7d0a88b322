import { View } from "react-native";

import { RuleSummary } from "@/components/rules/rule-summary";
import { Chip, ListRow } from "@/components/ui";
import { DIRECTION_LABELS } from "@/constants/directions";
import { getRuleTile } from "@/constants/rule-appearance";
import type { RuleDefinition } from "@/lib/rules/types";

interface PackRuleRowProps {
  rule: RuleDefinition;
  isStored?: boolean;
  needsReview?: boolean;
}

export function PackRuleRow({ rule, isStored = false, needsReview = false }: PackRuleRowProps) {
  return (
    <ListRow
      {...getRuleTile(rule)}
      accessible
      className="items-start"
      title={rule.name}
      subtitle={
        <>
          <RuleSummary rule={rule} />
          <View className="flex-row flex-wrap gap-1.5 pt-1.5">
            <Chip label={DIRECTION_LABELS[rule.direction]} />
            {isStored && <Chip tone="success" icon="check" label="In your rules" />}
            {needsReview && <Chip tone="warning" icon="edit" label="Needs review" />}
          </View>
        </>
      }
    />
  );
}
