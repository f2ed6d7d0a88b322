import { View } from "react-native";
import { useStackedLayout } from "@/hooks/use-stacked-layout";
import { mergeClassNames } from "@/lib/class-names";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { Input, type InputProps } from "./input";

interface SearchFieldProps extends InputProps {
  /** Also the field's accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ className, placeholder, ...props }: SearchFieldProps) {
  const isStacked = useStackedLayout();
  return (
    <View
      className={mergeClassNames(
        "flex-row items-center gap-2 rounded-control border border-border bg-surface pl-3",
        className,
      )}
    >
      <Icon name="search" color="muted" />
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={isStacked ? "Search" : placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-12 flex-1 text-[15px]"
        {...props}
      />
      {props.value !== "" && (
        <IconButton
          icon="close"
          label="Clear search"
          color="muted"
          size={20}
          onPress={() => props.onChangeText("")}
        />
      )}
    </View>
  );
}
