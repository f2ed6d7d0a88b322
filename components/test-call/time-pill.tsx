import { useState } from "react";

import { BottomSheet, Button, Card, FilterPill, ListRow } from "@/components/ui";
import { getWeekTime, resolveWeekTime, type WeekTime } from "@/lib/preview/test-form";
import { WEEKDAY_NAMES } from "@/lib/rules/condition-labels";
import { useServices } from "@/lib/services/context";
import { formatClockTime } from "@/lib/time-text";

import { PillGroup } from "./pill-group";
import type { TestFieldProps } from "./types";

const DAY_OPTIONS = WEEKDAY_NAMES.map((label, index) => ({ label, value: index + 1 }));

export function TimePill({ form, onChange }: TestFieldProps) {
  const { clock, locale, timePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  const currentEpochMs = clock.getEpochMs();
  const weekTime = form.weekTime ?? getWeekTime(currentEpochMs);
  const time = formatClockTime(resolveWeekTime(weekTime, currentEpochMs), locale.uses24HourClock());
  const updateTime = (update: Partial<WeekTime>) =>
    onChange({ weekTime: { ...weekTime, ...update } });

  async function pickTime() {
    const pickedTime = await timePicker.pickTime(weekTime.time);
    if (pickedTime !== null) updateTime({ time: pickedTime });
  }

  function resetTime() {
    onChange({ weekTime: null });
    setIsOpen(false);
  }

  return (
    <>
      <FilterPill
        role="button"
        icon="schedule"
        label={form.weekTime ? `${WEEKDAY_NAMES[weekTime.dayOfWeek - 1]} ${time}` : "Now"}
        accessibilityHint="Choose a day and time"
        selected={form.weekTime !== null}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        title="Day and time"
        onClose={() => setIsOpen(false)}
        footer={
          <>
            <Button label="Done" onPress={() => setIsOpen(false)} />
            <Button variant="text" label="Use the current time" onPress={resetTime} />
          </>
        }
      >
        <PillGroup
          label="Day"
          options={DAY_OPTIONS}
          value={weekTime.dayOfWeek}
          onChange={(dayOfWeek) => updateTime({ dayOfWeek })}
        />
        <Card>
          <ListRow chevron icon="schedule" title="Time" value={time} onPress={pickTime} />
        </Card>
      </BottomSheet>
    </>
  );
}
