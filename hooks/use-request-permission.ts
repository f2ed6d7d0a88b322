import { useQueryClient } from "@tanstack/react-query";
import { createContext, useContext } from "react";

import { DEVICE_QUERY_KEY } from "@/hooks/use-device-queries";
import { useServices } from "@/lib/services/context";
import type { PermissionName, PermissionStatus } from "@/lib/services/permissions";

/** Shows the background location disclosure, and resolves with whether the user accepted it. */
export const LocationDisclosureContext = createContext(async () => false);

/**
 * Returns a function that opens the system dialog, or else system settings, and may reject.
 * Pass `isLocationDisclosed` from a screen that shows `LOCATION_DISCLOSURE` itself.
 */
export function useRequestPermission({ isLocationDisclosed = false } = {}) {
  const showLocationDisclosure = useContext(LocationDisclosureContext);
  const { permissions } = useServices();
  const queryClient = useQueryClient();

  return async function requestPermission(name: PermissionName): Promise<PermissionStatus> {
    const previousStatus = (await permissions.getStatuses())[name];
    const needsDisclosure = name === "location" && !isLocationDisclosed;
    if (needsDisclosure && !(await showLocationDisclosure())) return previousStatus;

    const status = await permissions.requestPermission(name);
    // A user who has just refused the dialog is not sent on to system settings.
    if (previousStatus === "blocked" && status === "blocked") {
      await permissions.openSystemSettings(name);
    }
    await queryClient.invalidateQueries({ queryKey: [DEVICE_QUERY_KEY] });
    return status;
  };
}
