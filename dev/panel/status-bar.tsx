import { format } from "date-fns/format";
import { View } from "react-native";

import { Chip, Icon, type IconName, Text, Touchable } from "@/components/ui";
import { useCurrentTime } from "@/hooks/use-current-time";

import { type DeviceState, listEnabledSims } from "../fakes/device-state";
import { useDeviceState } from "./simulator-context";

interface StatusBarProps {
  /** Absent where the panel is always visible. */
  panelToggle?: { isOpen: boolean; onPress(): void };
}

function listStatusIcons(device: DeviceState): IconName[] {
  const icons: [IconName, boolean][] = [
    ["event-busy", device.meeting !== null],
    ["do-not-disturb-on", device.isDoNotDisturb],
    ["directions-car", device.isCarMode],
    ["bluetooth", device.connectedAddresses.length > 0],
    ["wifi", device.wifiSsid !== null],
    ["signal-cellular-4-bar", listEnabledSims(device).length > 0],
    ["battery-full", true],
  ];
  return icons.filter(([, isShown]) => isShown).map(([name]) => name);
}

export function StatusBar({ panelToggle }: StatusBarProps) {
  const device = useDeviceState();
  const epochMs = useCurrentTime();

  return (
    <View role="banner" className="h-9 flex-row items-center bg-background px-5">
      <View aria-hidden className="flex-1 flex-row items-center gap-1.5">
        <Text variant="secondary" color="foreground" className="font-medium">
          {format(epochMs, device.uses24HourClock ? "HH:mm" : "h:mm")}
        </Text>
        {device.notifications.length > 0 && <Icon name="notifications" size={14} />}
      </View>
      {panelToggle && (
        <Touchable
          aria-label={panelToggle.isOpen ? "Close simulator" : "Open simulator"}
          className="h-9 justify-center px-2"
          onPress={panelToggle.onPress}
        >
          <Chip
            tone="primary"
            icon={panelToggle.isOpen ? "expand-less" : "tune"}
            label={panelToggle.isOpen ? "To the app" : "Simulator"}
          />
        </Touchable>
      )}
      <View className="flex-1 flex-row justify-end gap-0.5">
        {listStatusIcons(device).map((name) => (
          <Icon key={name} name={name} size={15} />
        ))}
      </View>
    </View>
  );
}
