import { useEffect, useState, type ReactNode } from "react";
import { Keyboard, KeyboardAvoidingView, type StyleProp, type ViewStyle } from "react-native";

function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener("keyboardDidShow", () => setIsVisible(true)),
      Keyboard.addListener("keyboardDidHide", () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return isVisible;
}

interface KeyboardPaddingProps {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Keeps `children` above the keyboard, for which an edge-to-edge window does not resize. */
export function KeyboardPadding({ style, children }: KeyboardPaddingProps) {
  // Android's hide event reports the height between the system bars as the keyboard's top edge,
  // so an enabled KeyboardAvoidingView would keep the bars' height as padding.
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <KeyboardAvoidingView behavior="padding" enabled={isKeyboardVisible} style={style}>
      {children}
    </KeyboardAvoidingView>
  );
}
