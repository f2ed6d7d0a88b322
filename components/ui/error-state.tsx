import { Button } from "./button";
import { EmptyState } from "./empty-state";
import type { IconName } from "./icon";

interface ErrorStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  actionLabel?: string;
  onAction: () => void;
}

export function ErrorState({
  icon = "error-outline",
  actionLabel = "Try again",
  onAction,
  ...props
}: ErrorStateProps) {
  return (
    <EmptyState icon={icon} tone="warning" {...props}>
      <Button variant="tonal" label={actionLabel} onPress={onAction} />
    </EmptyState>
  );
}
