import { Banner } from "@/components/ui";
import { PERMISSION_LABELS } from "@/constants/permission-labels";
import { usePermissionStatuses } from "@/hooks/use-device-queries";
import { useRequestPermission } from "@/hooks/use-request-permission";
import { ROLE_BY_DIRECTION } from "@/lib/rules/required-permissions";
import type { CallDirection } from "@/lib/services/call-control";

export function MissingRoleBanner({ direction }: { direction: CallDirection }) {
  const { data: statuses } = usePermissionStatuses();
  const requestPermission = useRequestPermission();
  const role = ROLE_BY_DIRECTION[direction];
  if (!statuses || statuses[role] === "granted") return null;
  return (
    <Banner
      tone="danger"
      icon="error"
      message={`${PERMISSION_LABELS[role].title} is off, so your rules don’t affect real ${direction} calls`}
      actionLabel="Fix"
      onAction={() => requestPermission(role)}
    />
  );
}
