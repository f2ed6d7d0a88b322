import { useMemo, useState, type ReactNode } from "react";
import { Animated, PanResponder, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_BAR_TEXT_SCALE } from "@/constants/theme";
import { mergeClassNames } from "@/lib/class-names";

import { IconButton } from "./icon-button";
import { KeyboardPadding } from "./keyboard-padding";
import { Overlay } from "./overlay";
import { SnackbarOutlet, SnackbarProvider } from "./snackbar";
import { Text } from "./text";

const TOP_MARGIN = 32;
const CLOSE_DRAG_DISTANCE = 80;

interface BottomSheetProps {
  visible: boolean;
  title: string;
  /** Called by the back button, the backdrop and a downward drag of the title. */
  onClose: () => void;
  /** For a second step: adds a back arrow, and takes over the back button. */
  onBack?: () => void;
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
  onBack,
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
      onBack={onBack}
      onHidden={onHidden}
    >
      <KeyboardPadding style={styles.container}>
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
            style={{
              paddingBottom: insets.bottom,
              paddingLeft: insets.left,
              paddingRight: insets.right,
            }}
          >
            <View className="pt-2.5" {...panHandlers}>
              <View className="h-1 w-9 self-center rounded-full bg-muted/40" />
              <View
                className={mergeClassNames(
                  "min-h-12 flex-row items-center pr-5",
                  onBack ? "pl-1.5" : "pl-5",
                )}
              >
                {onBack && (
                  <IconButton icon="arrow-back" label="Back" color="foreground" onPress={onBack} />
                )}
                <Text
                  role="heading"
                  variant="title"
                  maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
                  className="flex-1 py-2"
                >
                  {title}
                </Text>
              </View>
            </View>
            {/* The sheet covers the screen's snackbar, so its content gets its own. */}
            <SnackbarProvider>
              {fullHeight ? (
                <View className="flex-1">{children}</View>
              ) : (
                <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
                  <View className={mergeClassNames("gap-2.5 px-4", footer ? "pb-1" : "pb-6")}>
                    {children}
                  </View>
                </ScrollView>
              )}
              <SnackbarOutlet className="mx-4 mb-3 mt-2" />
            </SnackbarProvider>
            {footer ? <View className="gap-2 px-4 pb-4 pt-3">{footer}</View> : null}
          </View>
        </Animated.View>
      </KeyboardPadding>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
});
