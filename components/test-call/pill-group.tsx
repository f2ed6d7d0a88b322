import { View } from "react-native";

import { RadioPills, type RadioPillsProps, Text } from "@/components/ui";

/** `RadioPills` below their visible label. */
export function PillGroup<Value>(props: RadioPillsProps<Value>) {
  return (
    <View>
      <Text variant="secondary" className="px-1">
        {props.label}
      </Text>
      <RadioPills {...props} />
    </View>
  );
}
