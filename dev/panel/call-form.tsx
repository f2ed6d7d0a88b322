import { useState } from "react";
import { View } from "react-native";

import { Button, FilterPill, SegmentedControl, TextField } from "@/components/ui";
import { toDeliveredNumber } from "@/lib/phone/delivered-number";

import { listEnabledSims } from "../fakes/device-state";
import { trackCall, useCallStore } from "./call-store";
import { useDeviceState, usePhone } from "./simulator-context";

const CONTACT_SHORTCUT_COUNT = 4;
const EXPANDED_CONTACT_SHORTCUT_COUNT = 12;

const DIRECTION_OPTIONS = [
  { value: "incoming", label: "Someone calls you" },
  { value: "outgoing", label: "You call" },
] as const;

const NUMBER_SHORTCUTS = [
  { name: "Robocall", number: "+1 800 555 0100" },
  { name: "Stranger", number: "020 555 0142" },
  { name: "Emergency", number: "112" },
];

const updateForm = useCallStore.setState;

export function CallForm() {
  const phone = usePhone();
  const device = useDeviceState();
  const form = useCallStore();
  const [error, setError] = useState<string | null>(null);
  const [shortcutCount, setShortcutCount] = useState(CONTACT_SHORTCUT_COUNT);

  const isIncoming = form.direction === "incoming";
  const isHidden = isIncoming && form.isHidden;
  const simOptions = [
    ...listEnabledSims(device).map((sim) => ({ value: sim.subscriptionId, label: sim.name })),
    { value: null, label: isIncoming ? "Unknown SIM" : "Default SIM" },
  ];
  const subscriptionId = simOptions.find(({ value }) => value === form.subscriptionId)?.value;
  const shortcuts = [
    ...device.contacts
      .slice(0, shortcutCount)
      .map(({ name, numbers }) => ({ name, number: numbers[0] ?? "" })),
    ...NUMBER_SHORTCUTS,
  ];

  function changeNumber(number: string) {
    setError(null);
    updateForm({ number, isHidden: false });
  }

  function startCall() {
    const typedNumber = form.number.trim();
    if (!isHidden && typedNumber === "") {
      setError("Enter a number");
    } else if (isIncoming) {
      const number = isHidden ? null : toDeliveredNumber(typedNumber, device.region);
      const verificationStatus = form.hasFailedVerification ? "failed" : "notVerified";
      const input = { number, subscriptionId: subscriptionId ?? null, verificationStatus } as const;
      void trackCall("incoming", number, phone.receiveCall(input));
    } else {
      const input = { number: typedNumber, subscriptionId: subscriptionId ?? undefined };
      void trackCall("outgoing", typedNumber, phone.placeCall(input));
    }
  }

  return (
    <View className="gap-1.5">
      <SegmentedControl
        label="Call direction"
        options={DIRECTION_OPTIONS}
        value={form.direction}
        onChange={(direction) => updateForm({ direction })}
      />
      <TextField
        label={isIncoming ? "Caller's number" : "Number to dial"}
        placeholder={isHidden ? "Hidden" : "06 12345678"}
        inputMode="tel"
        value={isHidden ? "" : form.number}
        error={isHidden ? null : error}
        onChangeText={changeNumber}
        onSubmitEditing={startCall}
      />
      <View className="flex-row flex-wrap gap-x-1.5">
        {shortcuts.map(({ name, number }) => (
          <FilterPill
            key={name}
            label={name}
            selected={!isHidden && form.number === number}
            onPress={() => changeNumber(number)}
          />
        ))}
        {shortcutCount === CONTACT_SHORTCUT_COUNT && device.contacts.length > shortcutCount && (
          <FilterPill
            role="button"
            label="More contacts"
            selected={false}
            onPress={() => setShortcutCount(EXPANDED_CONTACT_SHORTCUT_COUNT)}
          />
        )}
        {isIncoming && (
          <>
            <FilterPill
              label="Hidden"
              icon="visibility-off"
              selected={isHidden}
              onPress={() => updateForm({ isHidden: !isHidden })}
            />
            <FilterPill
              label="Fails verification"
              icon="gpp-bad"
              selected={form.hasFailedVerification}
              onPress={() => updateForm({ hasFailedVerification: !form.hasFailedVerification })}
            />
          </>
        )}
      </View>
      <SegmentedControl
        label="SIM for this call"
        options={simOptions}
        value={subscriptionId ?? null}
        onChange={(value) => updateForm({ subscriptionId: value })}
      />
      <Button
        label={isIncoming ? "Receive call" : "Place call"}
        icon={isIncoming ? "call-received" : "call-made"}
        onPress={startCall}
      />
    </View>
  );
}
