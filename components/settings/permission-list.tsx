import { Banner, GroupedCard } from "@/components/ui";
import { usePermissionStatuses } from "@/hooks/use-device-queries";
import type { PermissionName } from "@/lib/services/permissions";

import { PermissionRow } from "./permission-row";

interface PermissionListProps {
  names: readonly PermissionName[];
  className?: string;
}

export function PermissionList({ names, className }: PermissionListProps) {
  const { data: statuses, isError, refetch } = usePermissionStatuses();

  if (isError) {
    return (
      <Banner
        tone="warning"
        icon="error-outline"
        message="Couldn’t check your permissions"
        actionLabel="Retry"
        onAction={() => refetch()}
      />
    );
  }

  return (
    <GroupedCard className={className}>
      {names.map((name) => (
        <PermissionRow key={name} name={name} status={statuses?.[name]} />
      ))}
    </GroupedCard>
  );
}
