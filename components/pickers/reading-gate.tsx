import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Button, EmptyState, ErrorState, type IconName, LoadingState } from "@/components/ui";
import { PERMISSION_LABELS } from "@/constants/permission-labels";
import { useApplyRemedy } from "@/hooks/use-apply-remedy";
import type { PermissionName } from "@/lib/services/permissions";
import type { Reading } from "@/lib/services/reading";

const PERMISSION_TEXTS = {
  contacts: { icon: "contacts", noun: "contacts", reason: "to recognize who a call is with" },
  phone: { icon: "sim-card", noun: "SIMs", reason: "to tell which one a call is on" },
  calendar: { icon: "event", noun: "calendars", reason: "to know when you’re in a meeting" },
  bluetooth: { icon: "bluetooth", noun: "Bluetooth devices", reason: "to see which are connected" },
} satisfies Partial<Record<PermissionName, { icon: IconName; noun: string; reason: string }>>;

interface ReadingGateProps<Value> {
  query: UseQueryResult<Reading<Value>>;
  /** The permission that the read needs. */
  permission: keyof typeof PERMISSION_TEXTS;
  children: (value: Value) => ReactNode;
}

/** Renders a device read's loading, permission and failure states, and `children` once it has a value. */
export function ReadingGate<Value>({ query, permission, children }: ReadingGateProps<Value>) {
  const applyRemedy = useApplyRemedy();
  const { icon, noun, reason } = PERMISSION_TEXTS[permission];

  if (query.isPending) return <LoadingState />;
  if (query.data?.isAvailable) return children(query.data.value);
  if (query.data?.cause !== "permissionDenied") {
    return <ErrorState title={`Couldn’t read your ${noun}`} onAction={() => query.refetch()} />;
  }
  return (
    <EmptyState
      icon={icon}
      tone="primary"
      title={`Needs ${PERMISSION_LABELS[permission].requirement}`}
      message={`Ringrule reads your ${noun} ${reason}. Nothing leaves this phone.`}
    >
      <Button variant="tonal" label="Allow" onPress={() => applyRemedy(permission)} />
    </EmptyState>
  );
}
