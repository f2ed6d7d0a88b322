import { createContext, useContext } from "react";
import { useStore } from "zustand";

import type { DeviceState } from "../fakes/device-state";
import type { FakePhone } from "../fakes/phone";

export const PhoneContext = createContext<FakePhone | null>(null);

export function usePhone(): FakePhone {
  const phone = useContext(PhoneContext);
  if (!phone) throw new Error("usePhone must be called inside PhoneContext");
  return phone;
}

export function useDeviceState(): DeviceState {
  return useStore(usePhone().device);
}

/** Changes the device as its owner would in Android's settings, and then returns to the app. */
export function useUpdateDevice(): (update: Partial<DeviceState>) => void {
  const phone = usePhone();
  return (update) => {
    phone.device.setState(update);
    phone.focusApp();
  };
}
