import { Children, Fragment, isValidElement } from "react";
import { View, type ViewProps } from "react-native";
import { mergeClassNames } from "@/lib/class-names";

/** A bordered surface without padding, so that rows and banners reach its edges. */
export function Card({ className, ...props }: ViewProps) {
  return (
    <View
      className={mergeClassNames(
        "overflow-hidden rounded-card border border-border bg-surface",
        className,
      )}
      {...props}
    />
  );
}

function Divider() {
  return <View className="h-px bg-border" />;
}

/** A card with a divider between its direct children. */
export function GroupedCard({ children, ...props }: ViewProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card {...props}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
