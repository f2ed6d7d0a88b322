import { mergeClassNames } from "@/lib/class-names";
import { Text, type TextProps } from "./text";

export function SectionLabel({ className, ...props }: TextProps) {
  return (
    <Text
      role="heading"
      variant="section"
      className={mergeClassNames("px-1 pt-2", className)}
      {...props}
    />
  );
}
