import { type ReactNode, useState } from "react";

import { SelectableRow } from "@/components/ui";
import type { RegionCode } from "@/lib/phone/region";
import { listRegions, type RegionListItem } from "@/lib/phone/region-names";

import { SearchableList } from "./searchable-list";

interface CountryListProps {
  /** "radio" for one country, "checkbox" for several. */
  role: "radio" | "checkbox";
  selectedRegions: readonly RegionCode[];
  /** Called for any pressed row, selected or not. */
  onSelect: (region: RegionCode) => void;
  /** Shown above the countries. */
  header?: ReactNode;
}

function getCountrySearchText({ name, region, callingCode }: RegionListItem): string {
  return `${name} ${region} +${callingCode}`;
}

/** Every country, searchable by name and calling code. Put it in a `fullHeight` sheet. */
export function CountryList({ role, selectedRegions, onSelect, header }: CountryListProps) {
  const [countries] = useState(listRegions);

  return (
    <SearchableList
      items={countries}
      searchPlaceholder="Search countries"
      getKey={({ region }) => region}
      getSearchText={getCountrySearchText}
      isSelected={({ region }) => selectedRegions.includes(region)}
      header={header}
      renderItem={({ region, name, callingCode }) => (
        <SelectableRow
          role={role}
          title={name}
          value={`+${callingCode}`}
          selected={selectedRegions.includes(region)}
          onPress={() => onSelect(region)}
        />
      )}
    />
  );
}
