import { useMutation } from "@tanstack/react-query";

import { HeroHeading } from "@/components/hero-heading";
import { Banner, Button, GroupedCard, ListRow } from "@/components/ui";
import { PERMISSION_TILES } from "@/constants/permission-appearance";
import { usePermissionStatuses } from "@/hooks/use-device-queries";
import { useErrorSnackbar } from "@/hooks/use-error-snackbar";
import { useRequestPermission } from "@/hooks/use-request-permission";
import type { PermissionName } from "@/lib/services/permissions";

import { PERMISSION_STEP_TEXTS } from "./permission-step-texts";
import { type StepProps, StepScreen } from "./step-screen";

interface PermissionStepProps extends StepProps {
  name: PermissionName;
  onNext: () => void;
}

export function PermissionStep({ name, onNext, ...stepProps }: PermissionStepProps) {
  const texts = PERMISSION_STEP_TEXTS[name];
  const status = usePermissionStatuses().data?.[name];
  const request = useMutation({
    mutationFn: useRequestPermission({ isLocationDisclosed: true }),
    onError: useErrorSnackbar(),
  });

  // A callback passed to `mutate` is dropped on unmount, so a late answer cannot change the step.
  const requestPermission = () =>
    request.mutate(name, { onSuccess: (result) => result === "granted" && onNext() });

  const isGranted = status === "granted" && !request.isPending;
  const footer = isGranted ? (
    <Button label="Continue" onPress={onNext} />
  ) : (
    <>
      {status === "blocked" && (
        <Banner tone="warning" icon="settings" message={texts.settingsHint} />
      )}
      {status === "denied" && request.isSuccess && (
        <Banner
          tone="neutral"
          icon="info"
          message="Not allowed. Try again, or skip and allow it later in Settings."
        />
      )}
      <Button
        label={status === "blocked" ? "Open settings" : texts.buttonLabel}
        loading={request.isPending}
        onPress={requestPermission}
      />
      <Button variant="text" label="Skip" onPress={onNext} />
    </>
  );

  return (
    <StepScreen {...stepProps} footer={footer}>
      <HeroHeading icon={PERMISSION_TILES[name].icon} title={texts.title} message={texts.reason} />
      <GroupedCard>
        <ListRow icon="lock" tone="success" {...texts.assurance} />
        {isGranted ? (
          <ListRow
            icon="check-circle"
            tone="success"
            title="Allowed"
            subtitle="Nothing more to do here"
          />
        ) : (
          <ListRow icon="info" tone="neutral" title="If you skip" subtitle={texts.skipCost} />
        )}
      </GroupedCard>
    </StepScreen>
  );
}
