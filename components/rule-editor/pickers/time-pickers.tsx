import { View } from "react-native";

import { TimeRow } from "@/components/pickers/time-row";
import { GroupedCard, RadioPills, SectionLabel, Text, Touchable } from "@/components/ui";
import { mergeClassNames } from "@/lib/class-names";
import { WEEKDAY_NAMES } from "@/lib/rules/condition-labels";
import { formatCount } from "@/lib/text";
import { toggleItem } from "@/lib/toggle-item";

import type { PickerProps } from "./types";

const WINDOW_MINUTE_OPTIONS = [2, 5, 10, 15, 30, 60];
const WINDOW_DAY_OPTIONS = [1, 3, 7, 14, 30];

/** Above this scale, a day's name no longer fits a seventh of a 320 dp screen. */
const MAX_DAY_LABEL_SCALE = 1.3;

function DayToggle(props: { label: string; selected: boolean; onPress: () => void }) {
  return (
    <Touchable
      haptic
      role="checkbox"
      aria-checked={props.selected}
      className={mergeClassNames(
        "min-h-12 flex-1 items-center justify-center rounded-xl border",
        props.selected ? "border-primary bg-primary" : "border-border bg-surface",
      )}
      onPress={props.onPress}
    >
      <Text
        variant="chip"
        color={props.selected ? "on-primary" : "muted"}
        maxFontSizeMultiplier={MAX_DAY_LABEL_SCALE}
      >
        {props.label}
      </Text>
    </Touchable>
  );
}

export function TimeWindowPicker({ condition, onChange }: PickerProps<"timeWindow">) {
  const { params } = condition;

  const updateParams = (update: Partial<typeof params>) =>
    onChange({ ...condition, params: { ...params, ...update } });

  function toggleDay(isoDay: number) {
    updateParams({ daysOfWeek: toggleItem(params.daysOfWeek, isoDay).sort() });
  }

  return (
    <>
      <GroupedCard>
        <TimeRow
          title="From"
          time={params.startTime}
          onChange={(startTime) => updateParams({ startTime })}
        />
        <TimeRow
          title="Until"
          subtitle={params.endTime <= params.startTime ? "The next day" : undefined}
          time={params.endTime}
          onChange={(endTime) => updateParams({ endTime })}
        />
      </GroupedCard>
      <SectionLabel>Starting on</SectionLabel>
      <View className="flex-row gap-1">
        {WEEKDAY_NAMES.map((name, index) => (
          <DayToggle
            key={name}
            label={name}
            selected={params.daysOfWeek.includes(index + 1)}
            onPress={() => toggleDay(index + 1)}
          />
        ))}
      </View>
    </>
  );
}

interface DurationOptionsProps {
  label: string;
  options: number[];
  unit: string;
  value: number;
  onChange: (value: number) => void;
}

function DurationOptions({ label, options, unit, value, onChange }: DurationOptionsProps) {
  // A rule from a pack or a file can hold a duration that is not one of the options.
  const durations = [...new Set([...options, value])].sort((first, second) => first - second);

  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <RadioPills
        label={label}
        options={durations.map((duration) => ({
          value: duration,
          label: formatCount(duration, unit),
        }))}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

export function RepeatCallerPicker({ condition, onChange }: PickerProps<"repeatCaller">) {
  return (
    <DurationOptions
      label="Calls again within"
      options={WINDOW_MINUTE_OPTIONS}
      unit="minute"
      value={condition.params.windowMinutes}
      onChange={(windowMinutes) => onChange({ ...condition, params: { windowMinutes } })}
    />
  );
}

export function RecentlyDialedPicker({ condition, onChange }: PickerProps<"recentlyDialed">) {
  return (
    <DurationOptions
      label="You called it within"
      options={WINDOW_DAY_OPTIONS}
      unit="day"
      value={condition.params.windowDays}
      onChange={(windowDays) => onChange({ ...condition, params: { windowDays } })}
    />
  );
}
