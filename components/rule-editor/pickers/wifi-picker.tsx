import { useState } from "react";

import { Banner, GroupedCard, IconButton, SelectableRow, TextField } from "@/components/ui";
import { useApplyRemedy } from "@/hooks/use-apply-remedy";
import { useConnectedSsid } from "@/hooks/use-device-queries";
import { useRulesStore } from "@/hooks/use-stores";
import { getValueOrDefault, type UnavailableCause } from "@/lib/services/reading";
import { toggleItem } from "@/lib/toggle-item";

import type { PickerProps } from "./types";

function LocationBanner({ cause }: { cause: UnavailableCause }) {
  const applyRemedy = useApplyRemedy();

  if (cause === "permissionDenied") {
    return (
      <Banner
        tone="warning"
        icon="location-off"
        message="Android shares the Wi-Fi name only with location access."
        actionLabel="Allow"
        onAction={() => applyRemedy("location")}
      />
    );
  }
  if (cause !== "locationOff") return null;
  return (
    <Banner
      tone="warning"
      icon="location-off"
      message="Android hides the Wi-Fi name while location is off."
      actionLabel="Turn on"
      onAction={() => applyRemedy("locationSettings")}
    />
  );
}

/** Android lists no saved networks, so this offers the current one, those in rules, and a field. */
export function WifiPicker({ condition, onChange }: PickerProps<"wifiConnected">) {
  const ssidReading = useConnectedSsid().data;
  const rules = useRulesStore((state) => state.rules);
  const [checkedSsids, setCheckedSsids] = useState(condition.params.ssids);
  const [typedText, setTypedText] = useState("");

  const connectedSsid = getValueOrDefault(ssidReading, null);
  const ssidsInRules = rules
    .flatMap(({ conditions }) => conditions)
    .flatMap((other) => (other.type === "wifiConnected" ? other.params.ssids : []));
  const listedSsids = [
    ...new Set([...(connectedSsid ? [connectedSsid] : []), ...ssidsInRules, ...checkedSsids]),
  ];

  // A name that is still in the field counts as selected, so that "Done" does not lose it.
  function updateSelection(ssids: string[], text: string) {
    setCheckedSsids(ssids);
    setTypedText(text);
    const allSsids = [...new Set([...ssids, text.trim()])].filter(Boolean);
    onChange({ ...condition, params: { ssids: allSsids } });
  }
  const addTypedSsid = () => updateSelection(condition.params.ssids, "");

  return (
    <>
      {ssidReading?.isAvailable === false && <LocationBanner cause={ssidReading.cause} />}
      {listedSsids.length > 0 && (
        <GroupedCard>
          {listedSsids.map((ssid) => (
            <SelectableRow
              key={ssid}
              role="checkbox"
              title={ssid}
              subtitle={ssid === connectedSsid ? "Connected now" : undefined}
              selected={checkedSsids.includes(ssid)}
              onPress={() => updateSelection(toggleItem(checkedSsids, ssid), typedText)}
            />
          ))}
        </GroupedCard>
      )}
      <TextField
        label="Network name"
        hint="Type it exactly as in your Wi-Fi settings, capitals included."
        autoCapitalize="none"
        autoCorrect={false}
        value={typedText}
        trailing={
          typedText.trim() !== "" && (
            <IconButton icon="add" label="Add network" onPress={addTypedSsid} />
          )
        }
        onChangeText={(text) => updateSelection(checkedSsids, text)}
        onSubmitEditing={addTypedSsid}
      />
    </>
  );
}
