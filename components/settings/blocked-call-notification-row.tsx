import { SwitchRow } from "@/components/ui";
import { usePermissionStatuses } from "@/hooks/use-device-queries";
import { useErrorSnackbar } from "@/hooks/use-error-snackbar";
import { useRequestPermission } from "@/hooks/use-request-permission";
import { useSettingsStore } from "@/hooks/use-stores";

export function BlockedCallNotificationRow() {
  const { settings, updateSettings } = useSettingsStore();
  const status = usePermissionStatuses().data?.notifications;
  const requestPermission = useRequestPermission();
  const showError = useErrorSnackbar();
  const isMissingPermission = status === "denied" || status === "blocked";

  // Saved before the request, so that a grant made later in system settings takes effect.
  async function changeSetting(notifyBlockedCalls: boolean) {
    await updateSettings({ notifyBlockedCalls });
    if (notifyBlockedCalls && status !== "granted") await requestPermission("notifications");
  }

  return (
    <SwitchRow
      icon="notifications"
      tone="danger"
      title="Notify about blocked calls"
      subtitle={
        settings.notifyBlockedCalls && isMissingPermission
          ? "Won’t show until you allow notifications"
          : undefined
      }
      value={settings.notifyBlockedCalls}
      onValueChange={(value) => changeSetting(value).catch(showError)}
    />
  );
}
