import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { useContext, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStackedLayout } from "@/hooks/use-stacked-layout";
import { mergeClassNames } from "@/lib/class-names";
import { KeyboardPadding } from "./keyboard-padding";
import { SnackbarOutlet } from "./snackbar";

interface ScreenProps {
  header?: ReactNode;
  children?: ReactNode;
  /** Scrolls the content inside the screen margin. Turn off for a virtualized list. */
  scrollable?: boolean;
  contentClassName?: string;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** "surface" draws a bordered bar; "plain" leaves the background, and scrolls with large text. */
  footerVariant?: "surface" | "plain";
  floatingButton?: ReactNode;
}

export function Screen({
  header,
  children,
  scrollable = true,
  contentClassName,
  footer,
  footerVariant = "surface",
  floatingButton,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const hasSurfaceFooter = Boolean(footer) && footerVariant === "surface";
  const isFooterScrolled = useStackedLayout() && scrollable && footerVariant === "plain";

  return (
    <KeyboardPadding style={styles.fill}>
      <View
        className="flex-1 bg-background"
        style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        {header}
        <View className="flex-1">
          {scrollable ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.grow}
            >
              <View
                className={mergeClassNames(
                  "grow gap-2 px-4 pt-3",
                  floatingButton ? "pb-24" : "pb-6",
                  contentClassName,
                )}
              >
                {children}
                {isFooterScrolled && <View className="gap-2 pt-2">{footer}</View>}
              </View>
            </ScrollView>
          ) : (
            <View className={mergeClassNames("flex-1", contentClassName)}>{children}</View>
          )}
          <View style={styles.overlay}>
            {floatingButton}
            {isFocused && <SnackbarOutlet />}
          </View>
        </View>
        <View
          className={mergeClassNames(hasSurfaceFooter && "border-t border-border bg-surface")}
          style={{ paddingBottom: hasTabBar ? 0 : insets.bottom }}
        >
          {footer && !isFooterScrolled ? <View className="gap-2 px-4 py-3.5">{footer}</View> : null}
        </View>
      </View>
    </KeyboardPadding>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  overlay: { position: "absolute", left: 16, right: 16, bottom: 16, pointerEvents: "box-none" },
});
