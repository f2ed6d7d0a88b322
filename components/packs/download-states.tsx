import { ScrollView } from "react-native";

import { Banner, ErrorState, LoadingState, SectionLabel } from "@/components/ui";
import { useCurrentTime } from "@/hooks/use-current-time";
import { UNREACHABLE_MESSAGE } from "@/lib/packs/client";
import { formatDay } from "@/lib/time-text";

export function UnreachableBanner({ onRetry }: { onRetry: () => void }) {
  return (
    <Banner
      tone="warning"
      icon="cloud-off"
      message={UNREACHABLE_MESSAGE}
      actionLabel="Retry"
      onAction={onRetry}
    />
  );
}

export function SavedDateLabel({ savedAtMs }: { savedAtMs: number }) {
  return (
    <SectionLabel className="pt-1">Saved {formatDay(savedAtMs, useCurrentTime())}</SectionLabel>
  );
}

/** Fills a screen that has neither a download nor a cached copy to show. */
export function NoDownloadState(props: { isLoading: boolean; onRetry: () => void }) {
  if (props.isLoading) return <LoadingState label="Loading rule packs…" />;
  return (
    <ScrollView contentContainerClassName="grow px-4">
      <ErrorState
        icon="cloud-off"
        title={UNREACHABLE_MESSAGE}
        message="Check your connection. Your own rules and spam list keep working without one."
        actionLabel="Retry"
        onAction={props.onRetry}
      />
    </ScrollView>
  );
}
