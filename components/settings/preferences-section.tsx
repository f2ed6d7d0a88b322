import { GroupedCard, SectionLabel, SwitchRow } from "@/components/ui";
import { useSaveSettings } from "@/hooks/use-save-settings";
import { useSettingsStore } from "@/hooks/use-stores";

import { BlockedCallNotificationRow } from "./blocked-call-notification-row";
import { HidePrefixRow } from "./hide-prefix-row";
import { HomeCountryRow } from "./home-country-row";
import { RetentionRow } from "./retention-row";

export function PreferencesSection() {
  const autoFormat = useSettingsStore((state) => state.settings.autoFormat);
  const saveSettings = useSaveSettings();

  return (
    <>
      <SectionLabel>Numbers and history</SectionLabel>
      <GroupedCard>
        <HomeCountryRow />
        <SwitchRow
          icon="content-paste"
          tone="accent"
          title="Format copied numbers"
          value={autoFormat}
          onValueChange={(value) => saveSettings({ autoFormat: value })}
        />
        <HidePrefixRow />
        <RetentionRow />
        <BlockedCallNotificationRow />
      </GroupedCard>
    </>
  );
}
