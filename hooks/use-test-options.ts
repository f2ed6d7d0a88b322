import { useMemo } from "react";

import { useCalendars, useConnectedSsid, usePairedDevices } from "@/hooks/use-device-queries";
import { addDeviceOptions, listTestOptions, type TestOptions } from "@/lib/preview/test-options";
import type { Rule } from "@/lib/rules/types";
import type { CallDirection } from "@/lib/services/call-control";
import { getValueOrDefault } from "@/lib/services/reading";

export function useTestOptions(rules: Rule[], direction: CallDirection): TestOptions {
  const ruleOptions = useMemo(() => listTestOptions(rules, direction), [rules, direction]);
  const ssid = getValueOrDefault(useConnectedSsid().data, null);
  const pairedDevices = getValueOrDefault(usePairedDevices().data, []);
  const calendars = getValueOrDefault(useCalendars().data, []);

  return addDeviceOptions(ruleOptions, {
    ssids: ssid === null ? [] : [ssid],
    devices: pairedDevices.map(({ address, name }) => ({ id: address, name })),
    calendars,
  });
}
