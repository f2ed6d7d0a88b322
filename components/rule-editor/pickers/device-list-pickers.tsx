import { ReadingGate } from "@/components/pickers/reading-gate";
import { TextField } from "@/components/ui";
import { useCalendars, useContactGroups, usePairedDevices } from "@/hooks/use-device-queries";
import { formatCount } from "@/lib/text";

import { ChoiceList } from "./choice-list";
import type { PickerProps } from "./types";

export function GroupPicker({ condition, onChange }: PickerProps<"inGroup">) {
  return (
    <ReadingGate query={useContactGroups()} permission="contacts">
      {(groups) => (
        <ChoiceList
          choices={groups.map((group) => ({
            ...group,
            subtitle: formatCount(group.contactCount, "contact"),
          }))}
          selection={{ ids: condition.params.groupIds, displayNames: condition.displayNames }}
          unlistedReason="Deleted"
          emptyState={{
            icon: "group",
            title: "No groups yet",
            message: "Create a group or label in your Contacts app, then come back.",
          }}
          onChange={({ ids, displayNames }) =>
            onChange({ ...condition, params: { groupIds: ids }, displayNames })
          }
        />
      )}
    </ReadingGate>
  );
}

export function CalendarPicker({ condition, textError, onChange }: PickerProps<"calendarBusy">) {
  const { params } = condition;

  return (
    <ReadingGate query={useCalendars()} permission="calendar">
      {(calendars) => (
        <>
          <ChoiceList
            choices={calendars.map((calendar) => ({ ...calendar, subtitle: calendar.accountName }))}
            selection={{ ids: params.calendarIds, displayNames: condition.displayNames }}
            unlistedReason="Deleted"
            emptyState={{
              icon: "event",
              title: "No calendars yet",
              message: "Add an account in your Calendar app, then come back.",
            }}
            onChange={({ ids, displayNames }) =>
              onChange({ ...condition, params: { ...params, calendarIds: ids }, displayNames })
            }
          />
          <TextField
            label="Keyword (optional)"
            hint="Only events with this in their title count."
            value={params.keyword ?? ""}
            error={textError}
            onChangeText={(keyword) => onChange({ ...condition, params: { ...params, keyword } })}
          />
        </>
      )}
    </ReadingGate>
  );
}

export function BluetoothPicker({ condition, onChange }: PickerProps<"bluetoothConnected">) {
  const { params } = condition;

  return (
    <ReadingGate query={usePairedDevices()} permission="bluetooth">
      {(devices) => (
        <ChoiceList
          choices={devices.map(({ address, name }) => ({ id: address, name }))}
          selection={{ ids: params.deviceAddresses, displayNames: condition.displayNames }}
          unlistedReason="Not paired, or Bluetooth is off"
          emptyState={{
            icon: "bluetooth",
            title: "No paired devices",
            message: "Switch Bluetooth on and pair your car or headset, then come back.",
          }}
          onChange={({ ids, displayNames }) =>
            onChange({ ...condition, params: { deviceAddresses: ids }, displayNames })
          }
        />
      )}
    </ReadingGate>
  );
}
