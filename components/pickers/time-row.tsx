import { ListRow, type ListRowProps } from "@/components/ui";
import { useErrorSnackbar } from "@/hooks/use-error-snackbar";
import { formatTimeOfDay } from "@/lib/rules/condition-labels";
import { useServices } from "@/lib/services/context";

interface TimeRowProps extends Pick<ListRowProps, "icon" | "title" | "subtitle"> {
  /** "HH:mm". */
  time: string;
  onChange: (time: string) => void;
}

/** A row that shows a time of day, and opens the system's time picker. */
export function TimeRow({ time, onChange, ...rowProps }: TimeRowProps) {
  const { locale, timePicker } = useServices();
  const showError = useErrorSnackbar();

  async function pickTime() {
    const pickedTime = await timePicker.pickTime(time);
    if (pickedTime !== null) onChange(pickedTime);
  }

  return (
    <ListRow
      chevron
      {...rowProps}
      value={formatTimeOfDay(time, locale.uses24HourClock())}
      onPress={() => pickTime().catch(showError)}
    />
  );
}
