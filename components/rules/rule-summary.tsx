import { Text, type TextProps } from "@/components/ui";
import { summarizeRule } from "@/lib/rules/summary";
import { useServices } from "@/lib/services/context";

const NO_BREAK_SPACE = "\u00A0";

interface RuleSummaryProps extends TextProps {
  rule: Parameters<typeof summarizeRule>[0];
  /** Greys the keywords, for a rule that is switched off. */
  dimmed?: boolean;
}

/** "IF caller in spam list THEN block". A half that a draft still lacks is an ellipsis. */
export function RuleSummary({ rule, dimmed = false, ...props }: RuleSummaryProps) {
  const { locale } = useServices();
  const { conditionText, actionText } = summarizeRule(rule, locale.uses24HourClock());
  const keywordColor = dimmed ? "muted" : "primary";

  return (
    <Text variant="secondary" {...props}>
      <Text variant="keyword" color={keywordColor}>
        IF
      </Text>{" "}
      {conditionText || "…"}{" "}
      <Text variant="keyword" color={keywordColor}>
        THEN
      </Text>
      {NO_BREAK_SPACE}
      {actionText || "…"}
    </Text>
  );
}
