import {
  getCountryCallingCode,
  isSupportedCountry,
  type CountryCode,
} from "libphonenumber-js/core";

import { metadata, parseNumber } from "@/lib/phone/libphonenumber";

/** An ISO 3166-1 code that has a numbering plan, such as "NL". */
export type RegionCode = CountryCode;

export function isRegionCode(value: string): value is RegionCode {
  return /^[A-Z]{2}$/.test(value) && isSupportedCountry(value as RegionCode, metadata);
}

/** Returns the calling code without "+", such as "31". */
export function getCallingCode(region: RegionCode): string {
  return getCountryCallingCode(region, metadata);
}

/** False for a region that shares another's calling code, such as Canada or Jersey. */
function isMainRegion(region: RegionCode): boolean {
  return metadata.country_calling_codes[getCallingCode(region)]?.[0] === region;
}

export function hasCallingCode(normalized: string, region: RegionCode): boolean {
  return normalized.startsWith(`+${getCallingCode(region)}`);
}

/** Returns null for short codes, text, non-geographic codes and unassigned shared ranges. */
export function getNumberRegion(normalized: string): RegionCode | null {
  return parseNumber(normalized)?.country ?? null;
}

/** An unassigned number under a shared calling code belongs to that code's main region. */
export function isNumberFromRegion(normalized: string, region: RegionCode): boolean {
  if (!hasCallingCode(normalized, region)) return false;
  const numberRegion = getNumberRegion(normalized);
  return numberRegion ? numberRegion === region : isMainRegion(region);
}

/** True for a number from outside `homeRegion`, also when both share a calling code. */
export function isInternationalNumber(normalized: string, homeRegion: RegionCode): boolean {
  if (!/^\+\d+$/.test(normalized)) return false;
  if (!hasCallingCode(normalized, homeRegion)) return true;

  const phoneNumber = parseNumber(normalized);
  if (!phoneNumber?.country || phoneNumber.country === homeRegion) return false;
  // The library assigns a shared range, such as +1 800, to one region, but it is valid in each.
  phoneNumber.country = homeRegion;
  return !phoneNumber.isValid();
}
