import { Icon } from "./icon";
import { ListRow, type ListRowProps } from "./list-row";

const INDICATORS = {
  checkbox: { selected: "check-box", unselected: "check-box-outline-blank" },
  radio: { selected: "radio-button-checked", unselected: "radio-button-unchecked" },
} as const;

interface SelectableRowProps extends Omit<ListRowProps, "role" | "trailing" | "chevron"> {
  role: keyof typeof INDICATORS;
  selected: boolean;
  onPress: () => void;
}

export function SelectableRow({ role, selected, ...props }: SelectableRowProps) {
  const indicator = INDICATORS[role][selected ? "selected" : "unselected"];
  return (
    <ListRow
      haptic
      role={role}
      aria-checked={selected}
      trailing={<Icon name={indicator} size={24} color={selected ? "primary" : "muted"} />}
      {...props}
    />
  );
}
