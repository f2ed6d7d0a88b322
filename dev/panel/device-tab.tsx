import { Button, ListRow, SwitchRow } from "@/components/ui";

import { setSimEnabled } from "../fakes/device-state";
import { SAMPLE_DEVICE_STATE } from "../sample-device";
import { ClockSection } from "./clock-section";
import { DeviceChoice, DeviceSwitch, Section } from "./device-controls";
import { EnvironmentSection } from "./environment-section";
import { useDeviceState, usePhone, useUpdateDevice } from "./simulator-context";

function SimSection() {
  const phone = usePhone();
  const { sims } = useDeviceState();
  const defaultSimOptions = [
    ...sims.map(({ subscriptionId, name }) => ({ value: subscriptionId, label: name })),
    { value: null, label: "Ask" },
  ];

  return (
    <Section title="SIMs">
      {sims.map(({ subscriptionId, slotIndex, name, isEnabled }) => (
        <SwitchRow
          key={subscriptionId}
          title={`SIM ${slotIndex + 1}: ${name}`}
          value={isEnabled}
          onValueChange={(value) => {
            setSimEnabled(phone.device, subscriptionId, value);
            phone.focusApp();
          }}
        />
      ))}
      <DeviceChoice
        stateKey="defaultSubscriptionId"
        title="SIM for calls"
        options={defaultSimOptions}
      />
      <DeviceSwitch stateKey="canChooseSim" title="Apps can choose the SIM" subtitle="Android 11" />
      <DeviceSwitch
        stateKey="canDetectRingingSim"
        title="Apps can see the ringing SIM"
        subtitle="Android 12"
      />
    </Section>
  );
}

function AddressBookSection() {
  const { contacts, groups } = useDeviceState();
  const updateDevice = useUpdateDevice();
  const isEmpty = contacts.length === 0;
  const addressBook = isEmpty
    ? { contacts: SAMPLE_DEVICE_STATE.contacts, groups: SAMPLE_DEVICE_STATE.groups }
    : { contacts: [], groups: [] };

  return (
    <Section title="Address book">
      <ListRow
        icon="contacts"
        title={`${contacts.length} contacts, ${groups.length} groups`}
        trailing={
          <Button
            pill
            variant="text"
            label={isEmpty ? "Restore" : "Delete all"}
            onPress={() => updateDevice(addressBook)}
          />
        }
      />
    </Section>
  );
}

export function DeviceTab() {
  return (
    <>
      <ClockSection />
      <EnvironmentSection />
      <SimSection />
      <AddressBookSection />
    </>
  );
}
