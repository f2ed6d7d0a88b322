import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { mergeClassNames } from "@/lib/class-names";

import { Touchable } from "./touchable";

const THUMB_TRAVEL = 18;
const THUMB_DURATION_MS = 150;

/** The switch's appearance alone, for a row that is itself the control. */
export function SwitchTrack({ value }: { value: boolean }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: THUMB_DURATION_MS }) },
    ],
  }));

  return (
    <View
      className={mergeClassNames(
        "w-11 flex-row rounded-full p-[3px]",
        value ? "bg-primary" : "bg-muted/40",
      )}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-5 w-5 rounded-full bg-white" />
      </Animated.View>
    </View>
  );
}

interface SwitchProps {
  /** What a screen reader announces. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function Switch({ label, value, onValueChange }: SwitchProps) {
  return (
    <Touchable
      haptic
      ripple={false}
      role="switch"
      aria-label={label}
      aria-checked={value}

      className="h-12 w-12 items-center justify-center"
      onPress={() => onValueChange(!value)}
    >
      <SwitchTrack value={value} />
    </Touchable>
  );
}
