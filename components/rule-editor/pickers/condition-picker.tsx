import type { ComponentType } from "react";

import type { ConditionType } from "@/lib/rules/types";

import { BluetoothPicker, CalendarPicker, GroupPicker } from "./device-list-pickers";
import { ContactPicker, RegionPicker } from "./searchable-pickers";
import { SimPicker } from "./sim-picker";
import { PatternPicker, QuestionPicker } from "./text-pickers";
import { RecentlyDialedPicker, RepeatCallerPicker, TimeWindowPicker } from "./time-pickers";
import type { PickerProps } from "./types";
import { WifiPicker } from "./wifi-picker";

/** Null for a condition without parameters. */
const PICKERS: { [Type in ConditionType]: ComponentType<PickerProps<Type>> | null } = {
  anyCall: null,
  contactIs: ContactPicker,
  inGroup: GroupPicker,
  notInContacts: null,
  inSpamList: null,
  numberMatches: PatternPicker,
  anonymous: null,
  simIs: SimPicker,
  calendarBusy: CalendarPicker,
  bluetoothConnected: BluetoothPicker,
  wifiConnected: WifiPicker,
  question: QuestionPicker,
  timeWindow: TimeWindowPicker,
  repeatCaller: RepeatCallerPicker,
  recentlyDialed: RecentlyDialedPicker,
  internationalNumber: null,
  regionIs: RegionPicker,
  callerVerificationFailed: null,
};

export function hasPicker(type: ConditionType): boolean {
  return PICKERS[type] !== null;
}

/** Such a picker scrolls by itself and needs a full-height sheet. */
export function hasVirtualizedPicker(type: ConditionType): boolean {
  return type === "contactIs" || type === "regionIs";
}

export function ConditionPicker<Type extends ConditionType>({
  type,
  pickerProps,
}: {
  type: Type;
  pickerProps: PickerProps<Type>;
}) {
  const Picker: ComponentType<PickerProps<Type>> | null = PICKERS[type];
  return Picker && <Picker {...pickerProps} />;
}
