import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { TEXT_CLASSES, type ContentColor } from "@/constants/theme";
import { mergeClassNames } from "@/lib/class-names";

const VARIANT_CLASSES = {
  stat: "font-bold text-[34px] leading-[40px]",
  display: "font-bold text-[26px] leading-[32px]",
  tabTitle: "font-bold text-[22px] leading-[28px]",
  headline: "font-bold text-[20px] leading-[26px]",
  title: "font-bold text-[18px] leading-[24px]",
  rowTitle: "font-semibold text-[15px] leading-[20px]",
  lead: "font-normal text-[16px] leading-[23px]",
  body: "font-normal text-[14px] leading-[20px]",
  label: "font-semibold text-[14px] leading-[20px]",
  secondary: "font-normal text-[13px] leading-[18px] text-muted",
  caption: "font-normal text-[12px] leading-[16px] text-muted",
  chip: "font-semibold text-[12px] leading-[16px]",
  section: "font-bold text-[11px] leading-[16px] uppercase tracking-[0.8px] text-muted",
  // Nested in a sentence (IF, THEN), so it inherits the line height.
  keyword: "font-bold text-[11px] tracking-[0.4px] text-primary-text",
};

export type TextVariant = keyof typeof VARIANT_CLASSES;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ContentColor;
}

export function Text({ variant = "body", color, className, ...props }: TextProps) {
  return (
    <NativeText
      className={mergeClassNames(
        "text-foreground",
        VARIANT_CLASSES[variant],
        color && TEXT_CLASSES[color],
        className,
      )}
      {...props}
    />
  );
}
