import { PermissionList } from "@/components/settings/permission-list";
import { Button } from "@/components/ui";
import { useErrorSnackbar } from "@/hooks/use-error-snackbar";
import { useOpenRoute } from "@/hooks/use-open-route";
import type { GuideControl } from "@/lib/guide/types";
import { useServices } from "@/lib/services/context";

export function SectionControl({ control }: { control: GuideControl }) {
  const openRoute = useOpenRoute();
  const { links } = useServices();
  const showError = useErrorSnackbar();

  switch (control.type) {
    case "permissions":
      return (
        <PermissionList
          names={control.names}
          className="-mx-4 -mb-4 mt-1 rounded-none border-x-0 border-b-0"
        />
      );
    case "route":
      return (
        <Button
          pill
          variant="tonal"
          className="self-start"
          label={control.label}
          onPress={() => openRoute(control.route)}
        />
      );
    case "batterySettings":
      return (
        <Button
          pill
          variant="tonal"
          className="self-start"
          icon="open-in-new"
          label="Open battery settings"
          onPress={() => links.openBatterySettings().catch(showError)}
        />
      );
  }
}
