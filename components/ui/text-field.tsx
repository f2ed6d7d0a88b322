import { useImperativeHandle, useRef, useState, type ReactNode } from "react";
import { Pressable, View, type TextInput } from "react-native";
import { mergeClassNames } from "@/lib/class-names";
import { FieldError } from "./field-error";
import { Input, type InputProps } from "./input";
import { Text } from "./text";

export interface TextFieldProps extends InputProps {
  label: string;
  /** Shown below the field while there is no error. */
  hint?: string;
  error?: string | null;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  trailing,
  className,
  ref,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  const idleLabelColor = isFocused ? "primary" : "muted";

  return (
    <View className={mergeClassNames("gap-1.5", className)}>
      <View
        className={mergeClassNames(
          "flex-row items-center rounded-control bg-surface",
          // The padding makes up for the thinner border, so that focus moves nothing.
          isFocused || error ? "border-2 border-primary p-0" : "border border-border p-px",
          error && "border-danger-text",
        )}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          className="flex-1 px-3.5 py-[7px]"
          onPress={() => inputRef.current?.focus()}
        >
          <Text variant="caption" color={error ? "danger" : idleLabelColor}>
            {label}
          </Text>
          <Input
            ref={inputRef}
            aria-label={label}
            accessibilityHint={error ?? hint}
            textAlignVertical={props.multiline ? "top" : "center"}
            className={props.multiline ? "max-h-40 min-h-[66px]" : "min-h-[22px]"}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            {...props}
          />
        </Pressable>
        {trailing}
      </View>
      <FieldError message={error} />
      {!error && hint ? (
        <Text variant="secondary" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
