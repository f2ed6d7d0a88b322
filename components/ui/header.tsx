import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { MAX_BAR_TEXT_SCALE } from "@/constants/theme";
import { mergeClassNames } from "@/lib/class-names";

import { IconButton } from "./icon-button";
import { Text } from "./text";

/** The header of a bottom tab. `actions` are `IconButton`s. */
export function TabHeader({ title, actions }: { title: string; actions?: ReactNode }) {
  return (
    <View className="min-h-14 flex-row items-center border-b border-border pl-5 pr-2">
      <Text
        role="heading"
        variant="tabTitle"
        maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
        className="flex-1 py-1"
      >
        {title}
      </Text>
      {actions}
    </View>
  );
}

interface StackHeaderProps {
  title?: string;
  navigationIcon?: "back" | "close";
  /** Replaces the default, which goes back, or to Rules when there is no previous screen. */
  onBack?: () => void;
  actions?: ReactNode;
  bordered?: boolean;
}

export function StackHeader({
  title,
  navigationIcon = "back",
  onBack,
  actions,
  bordered = true,
}: StackHeaderProps) {
  const router = useRouter();

  function goBack() {
    if (router.canGoBack()) router.back();
    else router.replace("/");
  }

  return (
    <View
      className={mergeClassNames(
        "min-h-14 flex-row items-center gap-2 pl-2 pr-4",
        bordered && "border-b border-border",
      )}
    >
      <IconButton
        icon={navigationIcon === "close" ? "close" : "arrow-back"}
        label={navigationIcon === "close" ? "Close" : "Back"}
        color="foreground"
        onPress={onBack ?? goBack}
      />
      <View className="flex-1 py-1">
        {title ? (
          <Text
            role="heading"
            variant="title"
            maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
            numberOfLines={2}
          >
            {title}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}
