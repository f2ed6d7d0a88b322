import regionNames from "countries-list/minimal/countries.en.min.json";
import { getCountries } from "libphonenumber-js/core";

import { metadata, parsePartialNumber } from "@/lib/phone/libphonenumber";
import { getCallingCode, type RegionCode } from "@/lib/phone/region";

export interface RegionListItem {
  region: RegionCode;
  name: string;
  callingCode: string;
}

export function getRegionName(region: RegionCode): string {
  return regionNames[region];
}

/** Undefined when the normalized number or range could be in several regions, or in none. */
export function findPatternRegionName(normalized: string): string | undefined {
  const region = parsePartialNumber(normalized.replace("*", "")).getCountry();
  return region && getRegionName(region);
}

/** Lists every region that has a numbering plan, sorted by name. */
export function listRegions(): RegionListItem[] {
  const collator = new Intl.Collator("en");
  return getCountries(metadata)
    .map((region) => ({ region, name: getRegionName(region), callingCode: getCallingCode(region) }))
    .sort((first, second) => collator.compare(first.name, second.name));
}
