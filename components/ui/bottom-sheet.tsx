import { useMemo, useState, type ReactNode } from "react";
import {
  Animated,
  KeyboardAvoidingView,
  PanResponder,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { mergeClassNames } from "@/lib/class-names";
import { Overlay } from "./overlay";
import { Text } from "./text";

const TOP_MARGIN = 32;
const CLOSE_DRAG_DISTANCE = 80;

interface BottomSheetProps {
  visible: boolean;
  title: string;
  /** Called by the back button, the backdrop and a downward drag of the title. */
  onClose: () => void;
  /** Called after the closing animation. */
  onHidden?: () => void;
  /** Fills the screen and adds no scrolling or margin, for a virtualized list. */
  fullHeight?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

function useDragToClose(onClose: () => void) {
  const [translateY] = useState(() => new Animated.Value(0));
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dy }) => translateY.setValue(Math.max(dy, 0)),
        onPanResponderEnd: (_event, { dy }) => {
          if (dy > CLOSE_DRAG_DISTANCE) onClose();
          // Always returns, because onClose may keep the sheet open to ask about unsaved text.
          Animated.timing(translateY, { toValue: 0, useNativeDriver: true }).start();
        },
      }),
    [onClose, translateY],
  );
  return { translateY, panHandlers };
}

export function BottomSheet({
  visible,
  title,
  onClose,
  onHidden,
  fullHeight = false,
  footer,
  children,
}: BottomSheetProps) {
  const insets = useSafeAreaInsets();
  const { translateY, panHandlers } = useDragToClose(onClose);

  return (
    <Overlay
      visible={visible}
      label={title}
      animation="slide"
      onClose={onClose}
      onHidden={onHidden}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Animated.View
          style={{
            flexShrink: 1,
            flexGrow: fullHeight ? 1 : 0,
            marginTop: insets.top + TOP_MARGIN,
            transform: [{ translateY }],
          }}
        >
          <View
            className="shrink grow overflow-hidden rounded-t-sheet border-t border-border bg-background"
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="gap-3.5 px-5 pb-2.5 pt-2.5" {...panHandlers}>
              <View className="h-1 w-9 self-center rounded-full bg-muted/40" />
              <Text role="heading" variant="title">
                {title}
              </Text>
            </View>
            {fullHeight ? (
              <View className="flex-1">{children}</View>
            ) : (
              <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
                <View className={mergeClassNames("gap-2.5 px-4", footer ? "pb-1" : "pb-6")}>
                  {children}
                </View>
              </ScrollView>
            )}
            {footer ? <View className="gap-2 px-4 pb-4 pt-3">{footer}</View> : null}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
});
