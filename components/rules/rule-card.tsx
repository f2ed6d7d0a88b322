import { memo, useState } from "react";
import { type AccessibilityActionEvent, Pressable, View } from "react-native";

import { Banner, Card, Icon, IconTile, Switch, Text, Touchable } from "@/components/ui";
import { getRuleTile } from "@/constants/rule-appearance";
import { useApplyRemedy } from "@/hooks/use-apply-remedy";
import { useRuleCommands } from "@/hooks/use-rule-commands";
import { useStackedLayout } from "@/hooks/use-stacked-layout";
import type { Rule } from "@/lib/rules/types";
import type { WarningRemedy } from "@/lib/rules/warnings";

import { RuleSummary } from "./rule-summary";
import { SwipeToDelete } from "./swipe-to-delete";

/** The warning comes as two strings, so that a card whose warning is unchanged is not rendered. */
interface RuleCardProps {
  rule: Rule;
  warningMessage: string | undefined;
  warningRemedy: WarningRemedy | null | undefined;
  isLast: boolean;
  isDragged: boolean;
  onDragStart: () => void;
}

export const RuleCard = memo(function RuleCard({
  rule,
  warningMessage,
  warningRemedy,
  isLast,
  isDragged,
  onDragStart,
}: RuleCardProps) {
  const { openRule, setRuleEnabled, deleteRule, moveRule } = useRuleCommands();
  const applyRemedy = useApplyRemedy();
  const isStacked = useStackedLayout();
  const { icon, tone } = getRuleTile(rule);
  // The card moves with the pointer, so releasing a swipe must not count as a press.
  const [isSwiping, setIsSwiping] = useState(false);

  // What dragging and swiping do, for TalkBack and Switch Access.
  const accessibilityActions = [
    ...(rule.priority > 0 ? [{ name: "moveUp", label: "Move up" }] : []),
    ...(isLast ? [] : [{ name: "moveDown", label: "Move down" }]),
    { name: "delete", label: "Delete" },
  ];

  function runAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === "moveUp") moveRule(rule, -1);
    if (actionName === "moveDown") moveRule(rule, 1);
    if (actionName === "delete") void deleteRule(rule);
  }

  function fixWarning() {
    if (warningRemedy === "editor") openRule(rule);
    else if (warningRemedy) applyRemedy(warningRemedy);
  }

  return (
    <View className="px-4 pb-2">
      <SwipeToDelete
        enabled={!isDragged}
        onSwipingChange={setIsSwiping}
        onDelete={() => deleteRule(rule)}
      >
        <Card className={isDragged ? "border-primary" : "border-border"}>
          <View className="flex-row items-center pr-2.5">
            <Touchable
              className="min-h-[68px] flex-1 flex-row items-center gap-2.5 py-3 pl-7 pr-2"
              accessibilityActions={accessibilityActions}
              onAccessibilityAction={runAccessibilityAction}
              onPress={() => !isSwiping && openRule(rule)}
              onLongPress={onDragStart}
            >
              {!isStacked && <IconTile icon={icon} tone={rule.enabled ? tone : "neutral"} />}
              <View className="flex-1 gap-px">
                <Text variant="rowTitle" color={rule.enabled ? "foreground" : "muted"}>
                  {rule.name}
                </Text>
                <RuleSummary rule={rule} dimmed={!rule.enabled} numberOfLines={isStacked ? 6 : 3} />
              </View>
            </Touchable>
            <Pressable
              aria-hidden
              tabIndex={-1}
              testID="drag-handle"
              className="absolute bottom-0 left-0 top-0 w-12 justify-center pl-1.5"
              onPressIn={onDragStart}
            >
              <Icon name="drag-indicator" size={18} color="muted" />
            </Pressable>
            <Switch
              label={rule.name}
              value={rule.enabled}
              onValueChange={(enabled) => !isSwiping && setRuleEnabled(rule, enabled)}
            />
          </View>
          {warningMessage !== undefined && (
            <Banner
              attached
              tone="warning"
              icon="warning"
              message={warningMessage}
              actionLabel={warningRemedy ? (rule.needsReview ? "Review" : "Fix") : undefined}
              onAction={isSwiping ? undefined : fixWarning}
            />
          )}
        </Card>
      </SwipeToDelete>
    </View>
  );
});
