import { View } from "react-native";

import { Button, ListRow, SegmentedControl } from "@/components/ui";
import { PERMISSION_LABELS } from "@/constants/permission-labels";
import { PERMISSION_NAMES } from "@/lib/services/permissions";

import { buildPermissions } from "../fakes/device-state";
import { DeviceChoice, Section } from "./device-controls";
import { useDeviceState, useUpdateDevice } from "./simulator-context";

const STATUS_OPTIONS = [
  { value: "granted", label: "On" },
  { value: "denied", label: "Off" },
  { value: "blocked", label: "Blocked" },
] as const;

const ANSWER_OPTIONS = [
  { value: "granted", label: "Allow" },
  { value: "denied", label: "Deny" },
  { value: "blocked", label: "Never ask" },
] as const;

export function PermissionsTab() {
  const { permissions } = useDeviceState();
  const updateDevice = useUpdateDevice();

  return (
    <>
      <Section title="Roles and permissions">
        {PERMISSION_NAMES.map((name) => (
          <ListRow
            key={name}
            title={PERMISSION_LABELS[name].title}
            className="py-1"
            trailing={
              <SegmentedControl
                compact
                label={PERMISSION_LABELS[name].title}
                options={STATUS_OPTIONS}
                value={permissions[name]}
                onChange={(status) =>
                  updateDevice({ permissions: { ...permissions, [name]: status } })
                }
              />
            }
          />
        ))}
      </Section>
      <View className="flex-row gap-2">
        <Button
          variant="tonal"
          label="All on"
          className="flex-1"
          onPress={() => updateDevice({ permissions: buildPermissions() })}
        />
        <Button
          variant="tonal"
          label="All off"
          className="flex-1"
          onPress={() => updateDevice({ permissions: buildPermissions(PERMISSION_NAMES) })}
        />
      </View>
      <Section title="Android's dialog">
        <DeviceChoice
          stateKey="permissionAnswer"
          title="Your answer when the app asks"
          options={ANSWER_OPTIONS}
        />
      </Section>
    </>
  );
}
