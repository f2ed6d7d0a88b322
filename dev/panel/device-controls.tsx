import type { ReactNode } from "react";
import { View } from "react-native";

import { GroupedCard, SectionLabel, SegmentedControl, SwitchRow, Text } from "@/components/ui";

import type { DeviceState } from "../fakes/device-state";
import { useDeviceState, useUpdateDevice } from "./simulator-context";

type BooleanKey = {
  [Key in keyof DeviceState]: DeviceState[Key] extends boolean ? Key : never;
}[keyof DeviceState];

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <GroupedCard>{children}</GroupedCard>
    </>
  );
}

export function DeviceSwitch(props: { stateKey: BooleanKey; title: string; subtitle?: string }) {
  const { stateKey, ...rowProps } = props;
  const updateDevice = useUpdateDevice();
  return (
    <SwitchRow
      value={useDeviceState()[stateKey]}
      onValueChange={(value) => updateDevice({ [stateKey]: value })}
      {...rowProps}
    />
  );
}

export function LabeledRow({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="px-3.5 pb-2 pt-3">
      <Text variant="rowTitle">{title}</Text>
      {children}
    </View>
  );
}

interface DeviceChoiceProps<Key extends keyof DeviceState> {
  stateKey: Key;
  title: string;
  options: readonly { value: DeviceState[Key]; label: string }[];
}

export function DeviceChoice<Key extends keyof DeviceState>(props: DeviceChoiceProps<Key>) {
  const { stateKey, title, options } = props;
  const updateDevice = useUpdateDevice();
  return (
    <LabeledRow title={title}>
      <SegmentedControl
        label={title}
        options={options}
        value={useDeviceState()[stateKey]}
        onChange={(value) => updateDevice({ [stateKey]: value })}
      />
    </LabeledRow>
  );
}
