import { Pressable, type GestureResponderEvent, type PressableProps } from "react-native";
import { useColors } from "@/hooks/use-colors";
import { mergeClassNames } from "@/lib/class-names";
import { useServices } from "@/lib/services/context";

const RIPPLE_ALPHA_HEX = "1F";

export interface TouchableProps extends PressableProps {
  /** Plays the selection haptic on press. */
  haptic?: boolean;
  /** Turn off where the touch target is larger than the visible shape. */
  ripple?: boolean;
}

/** The base of every control: a button role, a ripple and a pressed state. */
export function Touchable({
  haptic = false,
  ripple = true,
  className,
  onPress,
  ...props
}: TouchableProps) {
  const { haptics } = useServices();
  const colors = useColors();

  function handlePress(event: GestureResponderEvent) {
    if (haptic) haptics.playSelection();
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      android_ripple={
        ripple ? { color: colors.foreground + RIPPLE_ALPHA_HEX, foreground: true } : null
      }
      className={mergeClassNames("overflow-hidden active:opacity-80", className)}
      onPress={handlePress}
      {...props}
    />
  );
}
