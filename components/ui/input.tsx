import type { Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { useColors } from "@/hooks/use-colors";
import { mergeClassNames } from "@/lib/class-names";

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** The themed, borderless input inside `TextField` and `SearchField`, which draw the focus ring. */
export function Input({ className, ...props }: InputProps) {
  const colors = useColors();
  return (
    <TextInput
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      className={mergeClassNames(
        "min-w-0 p-0 font-normal text-[16px] text-foreground placeholder:text-muted",
        className,
      )}
      style={{ outlineStyle: "solid", outlineWidth: 0 }}
      {...props}
    />
  );
}
