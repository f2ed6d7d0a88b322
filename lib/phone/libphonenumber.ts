// The core entry point loads faster than "/max", and only it exports Metadata under CommonJS.
import {
  AsYouType,
  Metadata,
  parsePhoneNumberFromString,
  type CountryCode,
  type NumberingPlan,
  type PhoneNumber,
} from "libphonenumber-js/core";
import metadata from "libphonenumber-js/metadata.max.json";

export { metadata };

/** Methods of the library's numbering plan that its type declarations omit. */
interface CompleteNumberingPlan extends NumberingPlan {
  /** Returns the number 0 when the region has no trunk prefix. */
  nationalPrefix(): string | 0;
  nationalNumberPattern(): string;
  type(name: "MOBILE"): { possibleLengths(): number[] } | undefined;
}

export interface DialingPlan {
  /** Dialed before a domestic number, such as "0". Empty when the region has none. */
  trunkPrefix: string;
  /** Dialed before a calling code, such as "00". "+" where it depends on the carrier. */
  internationalPrefix: string;
  /** Matches any of the region's international prefixes at the start of a string. */
  internationalPrefixPattern: RegExp;
  nationalNumberPattern: RegExp;
  nationalNumberLengths: number[];
  minMobileLength: number;
}

const dialingPlans = new Map<CountryCode, DialingPlan>();

function readDialingPlan(region: CountryCode): DialingPlan {
  const reader = new Metadata(metadata);
  reader.selectNumberingPlan(region);
  const plan = reader.numberingPlan as CompleteNumberingPlan;
  // "~" stands for a wait for the dial tone, which mobile networks do not need.
  const preferredPrefix = (plan.defaultIDDPrefix() || plan.IDDPrefix()).replace("~", "");
  return {
    trunkPrefix: plan.nationalPrefix() || "",
    internationalPrefix: /^\d+$/.test(preferredPrefix) ? preferredPrefix : "+",
    internationalPrefixPattern: new RegExp(`^(?:${plan.IDDPrefix()})`),
    nationalNumberPattern: new RegExp(`^(?:${plan.nationalNumberPattern()})$`),
    nationalNumberLengths: plan.possibleLengths(),
    minMobileLength: Math.min(...(plan.type("MOBILE") ?? plan).possibleLengths()),
  };
}

export function getDialingPlan(region: CountryCode): DialingPlan {
  const plan = dialingPlans.get(region) ?? readDialingPlan(region);
  dialingPlans.set(region, plan);
  return plan;
}

/** Parses `text` as one whole number. Without `homeRegion`, only "+" numbers parse. */
export function parseNumber(text: string, homeRegion?: CountryCode): PhoneNumber | undefined {
  return parsePhoneNumberFromString(text, { defaultCountry: homeRegion, extract: false }, metadata);
}

/** Parses the first digits of a number. */
export function parsePartialNumber(text: string, homeRegion?: CountryCode): AsYouType {
  const parser = new AsYouType(homeRegion, metadata);
  parser.input(text);
  return parser;
}
