import { useMemo } from "react";

import {
  useCalendars,
  useConnectedSsid,
  useContactGroups,
  usePermissionStatuses,
  useResolvedContactIds,
  useSims,
} from "@/hooks/use-device-queries";
import { listNamedContactIds } from "@/lib/calls/fact-readers";
import type { RuleDefinition } from "@/lib/rules/types";
import type { DeviceStatus } from "@/lib/rules/warnings";
import { useServices } from "@/lib/services/context";
import { getValueOrDefault, type Reading } from "@/lib/services/reading";

function mapNamesById<Item extends { name: string }>(
  reading: Reading<Item[]> | undefined,
  getId: (item: Item) => string | number,
): Record<string, string> | null {
  if (!reading?.isAvailable) return null;
  return Object.fromEntries(reading.value.map((item) => [getId(item), item.name]));
}

/** The permissions, targets and capabilities that the warnings of `rules` depend on. */
export function useDeviceStatus(rules: readonly RuleDefinition[]): DeviceStatus {
  const simService = useServices().sims;
  const permissions = usePermissionStatuses().data;
  // Sorted, so that reordering the rules does not change the query's key.
  const contactIds = useResolvedContactIds(listNamedContactIds(rules).sort()).data;
  const groups = useContactGroups().data;
  const calendars = useCalendars().data;
  const sims = useSims().data;
  const ssid = useConnectedSsid().data;

  return useMemo(
    () => ({
      ...simService.getCapabilities(),
      permissions: permissions ?? null,
      isLocationOff: ssid?.isAvailable === false && ssid.cause === "locationOff",
      targets: {
        contact: getValueOrDefault<Record<string, string> | null>(contactIds, null),
        group: mapNamesById(groups, ({ id }) => id),
        calendar: mapNamesById(calendars, ({ id }) => id),
        sim: mapNamesById(sims, ({ subscriptionId }) => subscriptionId),
      },
    }),
    [simService, permissions, contactIds, groups, calendars, sims, ssid],
  );
}
