import { useState } from "react";
import { ScrollView, View } from "react-native";

import { TabHeader, TopTabs } from "@/components/ui";

import { CallResultCard } from "./call-result-card";
import { useCallStore } from "./call-store";
import { CallsTab } from "./calls-tab";
import { DataTab } from "./data-tab";
import { DeviceTab } from "./device-tab";
import { PermissionsTab } from "./permissions-tab";

const TAB_CONTENTS = {
  calls: CallsTab,
  device: DeviceTab,
  permissions: PermissionsTab,
  data: DataTab,
};

const TAB_OPTIONS = [
  { value: "calls", label: "Calls" },
  { value: "device", label: "Device" },
  { value: "permissions", label: "Permissions" },
  { value: "data", label: "Data" },
] as const;

export function SimulatorPanel() {
  const [tab, setTab] = useState<keyof typeof TAB_CONTENTS>("calls");
  const TabContent = TAB_CONTENTS[tab];
  const hasCall = useCallStore((state) => state.lastCall !== null);

  return (
    <View role="region" aria-label="Simulator" className="flex-1 bg-background">
      <TabHeader title="Simulator" />
      <TopTabs options={TAB_OPTIONS} value={tab} onChange={setTab} />
      <ScrollView key={tab} keyboardShouldPersistTaps="handled">
        <View className="gap-2 px-4 pb-6 pt-3">
          <TabContent />
        </View>
      </ScrollView>
      {/* Outside the scroll view, so that a short window shows the result too. */}
      {tab === "calls" && hasCall && (
        <View className="border-t border-border px-4 py-3">
          <CallResultCard />
        </View>
      )}
    </View>
  );
}
