import { useState } from "react";

import { TimeRow } from "@/components/pickers/time-row";
import { BottomSheet, Button, Card, FilterPill } from "@/components/ui";
import { getWeekTime, type WeekTime } from "@/lib/preview/test-form";
import { formatTimeOfDay, WEEKDAY_NAMES } from "@/lib/rules/condition-labels";
import { useServices } from "@/lib/services/context";

import { PillGroup } from "./pill-group";
import type { TestFieldProps } from "./types";

const DAY_OPTIONS = WEEKDAY_NAMES.map((label, index) => ({ label, value: index + 1 }));

export function TimePill({ form, onChange }: TestFieldProps) {
  const { clock, locale } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  const weekTime = form.weekTime ?? getWeekTime(clock.getEpochMs());
  const timeLabel = formatTimeOfDay(weekTime.time, locale.uses24HourClock());
  const updateTime = (update: Partial<WeekTime>) =>
    onChange({ weekTime: { ...weekTime, ...update } });

  function resetTime() {
    onChange({ weekTime: null });
    setIsOpen(false);
  }

  return (
    <>
      <FilterPill
        role="button"
        icon="schedule"
        label={form.weekTime ? `${WEEKDAY_NAMES[weekTime.dayOfWeek - 1]} ${timeLabel}` : "Now"}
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
          <TimeRow
            icon="schedule"
            title="Time"
            time={weekTime.time}
            onChange={(time) => updateTime({ time })}
          />
        </Card>
      </BottomSheet>
    </>
  );
}
