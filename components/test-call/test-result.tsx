import { View } from "react-native";

import { CallTrace } from "@/components/history/call-trace";
import { ErrorState, Icon, LoadingState, Text } from "@/components/ui";
import { getOutcomeAppearance } from "@/constants/outcomes";
import { TINT_CLASSES } from "@/constants/theme";
import { useStackedLayout } from "@/hooks/use-stacked-layout";
import { useTestCall } from "@/hooks/use-test-call";
import { mergeClassNames } from "@/lib/class-names";
import { describeCall } from "@/lib/calls/call-description";
import { describeEffect } from "@/lib/history/effect-labels";
import type { CallEvent } from "@/lib/history/types";
import { formatDialString } from "@/lib/phone/format";
import type { TestForm } from "@/lib/preview/test-form";

function OutcomeCard({ event }: { event: CallEvent }) {
  const { label, icon, tone } = getOutcomeAppearance(event);
  const isStacked = useStackedLayout();
  return (
    <View
      accessible
      aria-live="polite"
      className={mergeClassNames(
        "flex-row items-center gap-3 rounded-card p-4",
        TINT_CLASSES[tone],
      )}
    >
      {!isStacked && <Icon name={icon} size={28} color={tone} />}
      <View className="flex-1">
        <Text variant="secondary" color="foreground" numberOfLines={2}>
          {describeCall(event)}
        </Text>
        <Text variant="title">
          {event.dialedNumber === null ? label : formatDialString(event.dialedNumber)}
        </Text>
        <Text color={tone}>{describeEffect(event, "conditional")}</Text>
      </View>
    </View>
  );
}

export function TestResult(props: { form: TestForm; subscriptionId: number | null }) {
  const { data: event, isError, refetch } = useTestCall(props.form, props.subscriptionId);
  if (isError) return <ErrorState title="Couldn’t run the test" onAction={() => refetch()} />;
  if (!event) return <LoadingState />;
  return (
    <>
      <OutcomeCard event={event} />
      <CallTrace event={event} />
    </>
  );
}
