import { useQuery } from "@tanstack/react-query";

import { useServices } from "@/lib/services/context";

/** Every device read starts with this key, so one invalidation refreshes them all. */
export const DEVICE_QUERY_KEY = "device";

/** `data` is undefined while loading. It is read again whenever the app regains focus. */
function useDeviceQuery<Value>(name: string, readValue: () => Promise<Value>) {
  return useQuery({ queryKey: [DEVICE_QUERY_KEY, name], queryFn: readValue });
}

export function usePermissionStatuses() {
  const { permissions } = useServices();
  return useDeviceQuery("permissions", () => permissions.getStatuses());
}

export function useContacts() {
  const { contacts } = useServices();
  return useDeviceQuery("contacts", () => contacts.listContacts());
}

export function useResolvedContactIds(storedIds: string[]) {
  const { contacts } = useServices();
  return useDeviceQuery(`contactIds:${storedIds.join()}`, () =>
    contacts.resolveContactIds(storedIds),
  );
}

export function useContactGroups() {
  const { contacts } = useServices();
  return useDeviceQuery("groups", () => contacts.listGroups());
}

export function useSims() {
  const { sims } = useServices();
  return useDeviceQuery("sims", () => sims.listSims());
}

export function useCalendars() {
  const { calendar } = useServices();
  return useDeviceQuery("calendars", () => calendar.listCalendars());
}

export function usePairedDevices() {
  const { bluetooth } = useServices();
  return useDeviceQuery("pairedDevices", () => bluetooth.listPairedDevices());
}

export function useConnectedSsid() {
  const { wifi } = useServices();
  return useDeviceQuery("ssid", () => wifi.getConnectedSsid());
}
