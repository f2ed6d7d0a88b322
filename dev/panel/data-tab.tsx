import { type IconName, ListRow } from "@/components/ui";

import { type DataPreset, reloadWithPreset } from "../browser/preset";
import { Section } from "./device-controls";
import { FaultsSection, OtherAppsSection, ServersSection } from "./services-sections";

const PRESET_ROWS: { data: DataPreset; icon: IconName; title: string; subtitle: string }[] = [
  {
    data: "sample",
    icon: "auto-awesome",
    title: "Sample data",
    subtitle: "Rules, a spam list and a week of calls",
  },
  {
    data: "full",
    icon: "storage",
    title: "Full data",
    subtitle: "200 rules, 5,000 spam entries, 20,000 calls",
  },
  { data: "onboarded", icon: "done-all", title: "No data", subtitle: "Set up, with no rules yet" },
  { data: "fresh", icon: "restart-alt", title: "Reset", subtitle: "A fresh install" },
];

export function DataTab() {
  return (
    <>
      <Section title="Erase everything and start with">
        {PRESET_ROWS.map(({ data, ...row }) => (
          <ListRow
            key={data}
            chevron
            tone={data === "fresh" ? "danger" : "primary"}
            onPress={() => reloadWithPreset(data)}
            {...row}
          />
        ))}
      </Section>
      <OtherAppsSection />
      <ServersSection />
      <FaultsSection />
    </>
  );
}
