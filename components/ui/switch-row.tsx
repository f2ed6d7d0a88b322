import { ListRow, type ListRowProps } from "./list-row";
import { SwitchTrack } from "./switch";

interface SwitchRowProps extends Omit<ListRowProps, "value" | "trailing" | "chevron" | "onPress"> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** A row that toggles as a whole. */
export function SwitchRow({ value, onValueChange, ...props }: SwitchRowProps) {
  return (
    <ListRow
      haptic
      role="switch"
      aria-checked={value}
      trailing={<SwitchTrack value={value} />}
      onPress={() => onValueChange(!value)}
      {...props}
    />
  );
}
