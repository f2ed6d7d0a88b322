import { View } from "react-native";
import { mergeClassNames } from "@/lib/class-names";

interface ProgressBarProps {
  /** What a screen reader announces. */
  label: string;
  value: number;
  max: number;
  /** Draws one segment per step instead of a continuous bar. */
  segmented?: boolean;
  className?: string;
}

export function ProgressBar({ label, value, max, segmented = false, className }: ProgressBarProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      className={mergeClassNames(
        "h-1 flex-row overflow-hidden rounded-full",
        segmented ? "gap-1" : "bg-neutral-tint",
        className,
      )}
    >
      {segmented ? (
        Array.from({ length: max }, (_, index) => (
          <View
            key={index}
            className={mergeClassNames(
              "flex-1 rounded-full",
              index < value ? "bg-primary" : "bg-neutral-tint",
            )}
          />
        ))
      ) : (
        <View
          className="rounded-full bg-primary"
          style={{ width: `${(100 * value) / Math.max(max, 1)}%` }}
        />
      )}
    </View>
  );
}
