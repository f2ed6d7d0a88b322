import { View } from "react-native";

import { FilterPill, TextField } from "@/components/ui";
import { SAMPLE_MEETING, SAMPLE_WIFI_SSIDS } from "@/dev/sample-device";
import { toggleItem } from "@/lib/toggle-item";

import { DeviceChoice, DeviceSwitch, LabeledRow, Section } from "./device-controls";
import { useDeviceState, useUpdateDevice } from "./simulator-context";

const WIFI_OPTIONS = [
  { value: null, label: "Off" },
  ...SAMPLE_WIFI_SSIDS.map((ssid) => ({ value: ssid, label: ssid })),
];

export function EnvironmentSection() {
  const { calendars, meeting, pairedDevices, connectedAddresses } = useDeviceState();
  const updateDevice = useUpdateDevice();

  function toggleMeeting(calendarId: string) {
    const isEnding = meeting?.calendarId === calendarId;
    updateDevice({ meeting: isEnding ? null : { ...(meeting ?? SAMPLE_MEETING), calendarId } });
  }

  return (
    <Section title="Surroundings">
      <DeviceChoice stateKey="wifiSsid" title="Wi-Fi" options={WIFI_OPTIONS} />
      <LabeledRow title="Connected over Bluetooth">
        <View className="flex-row flex-wrap gap-x-1.5">
          {pairedDevices.map(({ address, name }) => (
            <FilterPill
              key={address}
              label={name}
              selected={connectedAddresses.includes(address)}
              onPress={() =>
                updateDevice({ connectedAddresses: toggleItem(connectedAddresses, address) })
              }
            />
          ))}
        </View>
      </LabeledRow>
      <LabeledRow title="Meeting in progress">
        <View className="flex-row flex-wrap gap-x-1.5">
          {calendars.map(({ id, name }) => (
            <FilterPill
              key={id}
              label={name}
              selected={meeting?.calendarId === id}
              onPress={() => toggleMeeting(id)}
            />
          ))}
        </View>
        {meeting && (
          <TextField
            label="Meeting title"
            className="py-1.5"
            value={meeting.title}
            onChangeText={(title) => updateDevice({ meeting: { ...meeting, title } })}
          />
        )}
      </LabeledRow>
      <DeviceSwitch stateKey="isLocationOn" title="Location" subtitle="Off hides the Wi-Fi name" />
      <DeviceSwitch stateKey="isDoNotDisturb" title="Do Not Disturb" />
      <DeviceSwitch stateKey="isCarMode" title="Car mode" />
      <DeviceSwitch stateKey="isOnAnotherCall" title="On another call" />
    </Section>
  );
}
