import { useState } from "react";

import { CountryList } from "@/components/pickers/country-list";
import { BottomSheet, ListRow } from "@/components/ui";
import { useSaveSettings } from "@/hooks/use-save-settings";
import { useSettingsStore } from "@/hooks/use-stores";
import type { RegionCode } from "@/lib/phone/region";
import { getRegionName } from "@/lib/phone/region-names";

export function HomeCountryRow() {
  const { homeRegion, homeCountryCode } = useSettingsStore((state) => state.settings);
  const saveSettings = useSaveSettings();
  const [isOpen, setIsOpen] = useState(false);

  function selectRegion(region: RegionCode) {
    setIsOpen(false);
    saveSettings({ homeRegion: region });
  }

  return (
    <>
      <ListRow
        chevron
        icon="public"
        title="Home country"
        value={`${getRegionName(homeRegion)} ${homeCountryCode}`}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        fullHeight
        visible={isOpen}
        title="Home country"
        onClose={() => setIsOpen(false)}
      >
        <CountryList role="radio" selectedRegions={[homeRegion]} onSelect={selectRegion} />
      </BottomSheet>
    </>
  );
}
