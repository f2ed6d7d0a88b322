import { View } from "react-native";

import { RuleSummary } from "@/components/rules/rule-summary";
import { Chip, ListRow } from "@/components/ui";
import { getRuleTile } from "@/constants/rule-appearance";
import type { RuleDefinition } from "@/lib/rules/types";
import { capitalizeText } from "@/lib/text";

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
            <Chip label={capitalizeText(rule.direction)} />
            {isStored && <Chip tone="success" icon="check" label="In your rules" />}
            {needsReview && <Chip tone="warning" icon="edit" label="Needs review" />}
          </View>
        </>
      }
    />
  );
}
