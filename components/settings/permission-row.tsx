import { View } from "react-native";

import { Button, Chip, ListRow, Text } from "@/components/ui";
import { PERMISSION_TILES } from "@/constants/permission-appearance";
import { PERMISSION_LABELS } from "@/constants/permission-labels";
import { useApplyRemedy } from "@/hooks/use-apply-remedy";
import { useStackedLayout } from "@/hooks/use-stacked-layout";
import { useRulesStore } from "@/hooks/use-stores";
import { listRequiredPermissions } from "@/lib/rules/required-permissions";
import type { PermissionName, PermissionStatus } from "@/lib/services/permissions";
import { formatCount } from "@/lib/text";

interface PermissionRowProps {
  name: PermissionName;
  /** Undefined while loading. */
  status: PermissionStatus | undefined;
}

export function PermissionRow({ name, status }: PermissionRowProps) {
  const { title } = PERMISSION_LABELS[name];
  const applyRemedy = useApplyRemedy();
  const isStacked = useStackedLayout();
  const ruleCount = useRulesStore(
    ({ rules }) =>
      rules.filter((rule) => rule.enabled && listRequiredPermissions(rule).includes(name)).length,
  );

  const isMissing = status === "denied" || status === "blocked";
  const usage =
    ruleCount === 0 ? "Off" : `${formatCount(ruleCount, "rule needs", "rules need")} this`;

  const control = isMissing ? (
    <Button
      pill
      variant="tonal"
      label="Fix"
      aria-label={`Fix ${title}`}
      onPress={() => applyRemedy(name)}
    />
  ) : (
    status && <Chip tone="success" icon="check" label="On" />
  );

  return (
    <ListRow
      {...PERMISSION_TILES[name]}
      accessible={!isMissing}
      title={title}
      subtitle={
        <>
          {isMissing && <Text variant="secondary">{usage}</Text>}
          {isStacked && <View className="items-start pt-1">{control}</View>}
        </>
      }
      trailing={!isStacked && control}
    />
  );
}
