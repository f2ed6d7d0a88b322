import { format } from "date-fns/format";
import { minutesToMilliseconds } from "date-fns/minutesToMilliseconds";
import { parse } from "date-fns/parse";
import { View } from "react-native";

import { Button, ListRow } from "@/components/ui";
import { useCurrentTime } from "@/hooks/use-current-time";

import { DeviceSwitch, Section } from "./device-controls";
import { usePhone, useUpdateDevice } from "./simulator-context";

const DAY_MS = minutesToMilliseconds(24 * 60);

const CLOCK_STEPS = [
  { label: "+1 h", durationMs: minutesToMilliseconds(60) },
  { label: "+1 d", durationMs: DAY_MS },
  { label: "+30 d", durationMs: 30 * DAY_MS },
];

export function ClockSection() {
  const { clock, timePicker } = usePhone().services;
  const updateDevice = useUpdateDevice();
  const epochMs = useCurrentTime();

  function setClock(targetEpochMs: number) {
    updateDevice({ fixedEpochMs: null, clockOffsetMs: targetEpochMs - Date.now() });
  }

  async function pickTime() {
    const time = await timePicker.pickTime(format(epochMs, "HH:mm"));
    if (time) setClock(parse(time, "HH:mm", epochMs).getTime());
  }

  return (
    <Section title="Clock">
      <View className="pb-1">
        <ListRow
          icon="schedule"
          title={format(epochMs, "HH:mm")}
          subtitle={format(epochMs, "EEE d MMM yyyy")}
          trailing={<Button pill variant="text" label="Set time" onPress={pickTime} />}
        />
        <View className="flex-row flex-wrap gap-x-1.5 px-3.5">
          {CLOCK_STEPS.map(({ label, durationMs }) => (
            <Button
              key={label}
              pill
              variant="tonal"
              label={label}
              onPress={() => setClock(clock.getEpochMs() + durationMs)}
            />
          ))}
          <Button pill variant="text" label="Now" onPress={() => setClock(Date.now())} />
        </View>
      </View>
      <DeviceSwitch stateKey="uses24HourClock" title="24-hour clock" />
    </Section>
  );
}
