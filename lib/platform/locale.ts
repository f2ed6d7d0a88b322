import { getCalendars, getLocales } from "expo-localization";

import type { LocaleService } from "@/lib/services/system";
import { NativeCallControl } from "@/modules/call-control";

export const locale: LocaleService = {
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
};

function getLocaleRegion(): string | null {
  // A locale can have no region, or a numeric one such as "419" for Latin America.
  const regionCode = getLocales()[0].regionCode;
  return regionCode && /^[A-Z]{2}$/.test(regionCode) ? regionCode : null;
}

/** The SIM's country, or else the locale's. */
export async function getDefaultRegion(): Promise<string | null> {
  return (await NativeCallControl.getSimRegion()) ?? getLocaleRegion();
}
