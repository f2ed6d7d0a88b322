import { View } from "react-native";

import { Button, SwitchRow } from "@/components/ui";
import { PERMISSION_LABELS } from "@/constants/permission-labels";
import { PERMISSION_NAMES } from "@/lib/services/permissions";

import { buildPermissions } from "../fakes/device-state";
import { DeviceChoice, Section } from "./device-controls";
import { useDeviceState, useUpdateDevice } from "./simulator-context";

const BULK_CHANGES = [
  { status: "granted", label: "All on" },
  { status: "denied", label: "All off" },
  { status: "blocked", label: "Block all" },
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
          <SwitchRow
            key={name}
            title={PERMISSION_LABELS[name].title}
            subtitle={permissions[name] === "blocked" ? "Android no longer asks" : undefined}
            value={permissions[name] === "granted"}
            onValueChange={(isOn) =>
              updateDevice({ permissions: { ...permissions, [name]: isOn ? "granted" : "denied" } })
            }
          />
        ))}
      </Section>
      <View className="flex-row flex-wrap gap-x-2">
        {BULK_CHANGES.map(({ status, label }) => (
          <Button
            key={status}
            pill
            variant="tonal"
            label={label}
            onPress={() =>
              updateDevice({ permissions: buildPermissions(PERMISSION_NAMES, status) })
            }
          />
        ))}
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
