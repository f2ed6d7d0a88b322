import { useState } from "react";
import { View } from "react-native";

import { Button, IconTile, SectionLabel, Text, Touchable } from "@/components/ui";
import { CONDITION_APPEARANCES } from "@/constants/rule-appearance";
import { useStackedLayout } from "@/hooks/use-stacked-layout";
import { isConditionAllowed } from "@/lib/rules/compatibility";
import type { ConditionType } from "@/lib/rules/types";
import type { CallDirection } from "@/lib/services/call-control";

type Section = "Who" | "Where and when" | "More";

/** In display order. "More" stays collapsed until the user asks for it. */
const SECTION_BY_TYPE: Record<ConditionType, Section> = {
  contactIs: "Who",
  inGroup: "Who",
  notInContacts: "Who",
  inSpamList: "Who",
  numberMatches: "Who",
  anonymous: "Who",
  repeatCaller: "Who",
  internationalNumber: "Who",
  calendarBusy: "Where and when",
  timeWindow: "Where and when",
  bluetoothConnected: "Where and when",
  wifiConnected: "Where and when",
  simIs: "Where and when",
  question: "Where and when",
  anyCall: "More",
  regionIs: "More",
  recentlyDialed: "More",
  callerVerificationFailed: "More",
};

interface ConditionTypeGridProps {
  direction: CallDirection;
  onSelect: (type: ConditionType) => void;
}

function TypeSection({
  section,
  direction,
  onSelect,
}: ConditionTypeGridProps & { section: Section }) {
  const isStacked = useStackedLayout();
  const types = (Object.keys(SECTION_BY_TYPE) as ConditionType[]).filter(
    (type) => SECTION_BY_TYPE[type] === section && isConditionAllowed(type, direction),
  );

  return (
    <>
      <SectionLabel>{section}</SectionLabel>
      <View className="-m-1 flex-row flex-wrap">
        {types.map((type) => {
          const { title, description, icon, tone } = CONDITION_APPEARANCES[type];
          return (
            <View key={type} className={isStacked ? "w-full p-1" : "w-1/2 p-1"}>
              <Touchable
                haptic
                aria-label={title}
                accessibilityHint={description}
                className="min-h-14 grow flex-row items-center gap-2.5 rounded-control border border-border bg-surface p-2"
                onPress={() => onSelect(type)}
              >
                <IconTile icon={icon} tone={tone} size={38} />
                <Text variant="label" className="flex-1">
                  {title}
                </Text>
              </Touchable>
            </View>
          );
        })}
      </View>
    </>
  );
}

export function ConditionTypeGrid(props: ConditionTypeGridProps) {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <TypeSection section="Who" {...props} />
      <TypeSection section="Where and when" {...props} />
      {isExpanded ? (
        <TypeSection section="More" {...props} />
      ) : (
        <Button
          variant="text"
          icon="expand-more"
          label="More conditions"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
