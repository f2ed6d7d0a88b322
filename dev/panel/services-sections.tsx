import { useState } from "react";
import { View } from "react-native";

import { Button, FilterPill, ListRow, Text, TextField } from "@/components/ui";
import { toggleItem } from "@/lib/toggle-item";

import { DEV_UNLOCK_CODE } from "../fakes/billing";
import type { DeviceReader } from "../fakes/device-state";
import { DeviceChoice, DeviceSwitch, LabeledRow, Section } from "./device-controls";
import { useDeviceState, useUpdateDevice } from "./simulator-context";

const PACK_SERVER_OPTIONS = [
  { value: "ok", label: "Working" },
  { value: "slow", label: "Slow" },
  { value: "unreachable", label: "Offline" },
  { value: "error", label: "Error 500" },
] as const;

const PURCHASE_OPTIONS = [
  { value: "success", label: "Succeeds" },
  { value: "cancelled", label: "Cancelled" },
  { value: "failed", label: "Fails" },
] as const;

const READERS: { reader: DeviceReader; label: string }[] = [
  { reader: "contacts", label: "Contacts" },
  { reader: "calendar", label: "Calendar" },
  { reader: "bluetooth", label: "Bluetooth" },
  { reader: "wifi", label: "Wi-Fi" },
  { reader: "sims", label: "SIMs" },
];

function buildDelayOptions(delaysInSeconds: number[]) {
  return delaysInSeconds.map((seconds) => ({
    value: seconds * 1_000,
    label: seconds === 0 ? "None" : `${seconds} s`,
  }));
}

export function OtherAppsSection() {
  const { clipboardText } = useDeviceState();
  const updateDevice = useUpdateDevice();
  const [text, setText] = useState("06 12345678");

  return (
    <Section title="From another app">
      <View className="gap-1 px-3.5 pb-2 pt-3.5">
        <TextField label="Text" value={text} onChangeText={setText} />
        <View className="flex-row flex-wrap gap-x-2">
          <Button
            pill
            variant="tonal"
            icon="content-copy"
            label="Copy"
            onPress={() => updateDevice({ clipboardText: text })}
          />
          <Button
            pill
            variant="tonal"
            icon="share"
            label="Share to Ringrule"
            onPress={() => updateDevice({ sharedText: text })}
          />
        </View>
      </View>
      <ListRow title="Clipboard" value={clipboardText || "Empty"} />
    </Section>
  );
}

export function ServersSection() {
  return (
    <Section title="Rule packs and store">
      <DeviceChoice stateKey="packServerMode" title="Pack server" options={PACK_SERVER_OPTIONS} />
      <DeviceChoice stateKey="purchaseResult" title="A purchase" options={PURCHASE_OPTIONS} />
      <DeviceChoice
        stateKey="purchaseDelayMs"
        title="Store delay"
        options={buildDelayOptions([0, 2, 20])}
      />
      <ListRow
        title="Valid unlock code"
        subtitle={
          <Text selectable variant="secondary">
            {DEV_UNLOCK_CODE}
          </Text>
        }
      />
    </Section>
  );
}

export function FaultsSection() {
  const { failingReaders } = useDeviceState();
  const updateDevice = useUpdateDevice();

  return (
    <Section title="Faults">
      <DeviceChoice
        stateKey="taskStartDelayMs"
        title="App start delay during a call"
        options={buildDelayOptions([0, 2, 5, 20])}
      />
      <LabeledRow title="Reads that fail">
        <View className="flex-row flex-wrap gap-x-1.5">
          {READERS.map(({ reader, label }) => (
            <FilterPill
              key={reader}
              label={label}
              selected={failingReaders.includes(reader)}
              onPress={() => updateDevice({ failingReaders: toggleItem(failingReaders, reader) })}
            />
          ))}
        </View>
      </LabeledRow>
      <DeviceSwitch
        stateKey="keepsRedialToken"
        title="Calls placed again skip the app"
        subtitle="A manual redial then reuses the decision"
      />
    </Section>
  );
}
