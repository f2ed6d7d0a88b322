import { View } from "react-native";

import { FilterPill } from "@/components/ui";
import type { TestOptions } from "@/lib/preview/test-options";
import { toggleItem } from "@/lib/toggle-item";

import { TimePill } from "./time-pill";
import type { TestFieldProps } from "./types";

/** The environment values that a press toggles. */
export function EnvironmentPills(props: TestFieldProps & { options: TestOptions }) {
  const { form, options, onChange } = props;
  const [firstCalendar] = options.calendars;

  function toggleDevice(address: string) {
    onChange({ bluetoothAddresses: toggleItem(form.bluetoothAddresses, address) });
  }

  return (
    <View className="-my-1.5 flex-row flex-wrap gap-x-1.5">
      {form.direction === "incoming" && (
        <FilterPill
          icon="visibility-off"
          label="Hidden caller"
          selected={form.isHidden}
          onPress={() => onChange({ isHidden: !form.isHidden })}
        />
      )}
      {options.ssids.map((ssid) => (
        <FilterPill
          key={ssid}
          icon="wifi"
          label={ssid}
          accessibilityHint="Connected to this Wi-Fi network"
          selected={form.wifiSsid === ssid}
          onPress={() => onChange({ wifiSsid: form.wifiSsid === ssid ? null : ssid })}
        />
      ))}
      {firstCalendar && (
        <FilterPill
          icon="event"
          label="In a meeting"
          selected={form.meeting !== null}
          onPress={() =>
            onChange({ meeting: form.meeting ? null : { calendarId: firstCalendar.id, title: "" } })
          }
        />
      )}
      {options.devices.map(({ id, name }) => (
        <FilterPill
          key={id}
          icon="bluetooth"
          label={name}
          accessibilityHint="Connected to this Bluetooth device"
          selected={form.bluetoothAddresses.includes(id)}
          onPress={() => toggleDevice(id)}
        />
      ))}
      {options.usesVerification && (
        <FilterPill
          icon="gpp-bad"
          label="Failed ID check"
          selected={form.hasFailedVerification}
          onPress={() => onChange({ hasFailedVerification: !form.hasFailedVerification })}
        />
      )}
      <TimePill form={form} onChange={onChange} />
    </View>
  );
}
