import { useRouter } from "expo-router";

import { useErrorSnackbar } from "@/hooks/use-error-snackbar";
import { useSnackbar } from "@/hooks/use-snackbar";
import { useSettingsStore } from "@/hooks/use-stores";
import { HIDE_PREFIXES, type HidePrefix } from "@/lib/phone/hide-prefix";

import { ChoiceRow } from "./choice-row";

const NETWORK_LABELS: Record<HidePrefix, string> = {
  "#31#": "Most mobile networks",
  "*67": "United States and Canada",
  "141": "United Kingdom and Ireland",
};

const PREFIX_OPTIONS = HIDE_PREFIXES.map((value) => ({
  value,
  label: value,
  subtitle: NETWORK_LABELS[value],
}));

export function HidePrefixRow() {
  const router = useRouter();
  const { settings, updateSettings } = useSettingsStore();
  const { showSnackbar } = useSnackbar();
  const showError = useErrorSnackbar();

  function suggestTestCall() {
    showSnackbar({
      message: "Saved. Make a test call to be sure it works.",
      actionLabel: "How",
      onAction: () => router.push("/guide/test-hide-prefix"),
    });
  }

  return (
    <ChoiceRow
      icon="visibility-off"
      tone="primary"
      title="Hide prefix"
      description="The code that Ringrule dials before a number to hide yours. Which one works depends on your carrier."
      options={PREFIX_OPTIONS}
      value={settings.hidePrefix}
      onChange={(hidePrefix) => updateSettings({ hidePrefix }).then(suggestTestCall, showError)}
    />
  );
}
