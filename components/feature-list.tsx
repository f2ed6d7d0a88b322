import type { ReactNode } from "react";

import { GroupedCard, ListRow } from "@/components/ui";

/** What the app does, as onboarding and Purchase present it. `children` are further rows. */
export function FeatureList({ children }: { children: ReactNode }) {
  return (
    <GroupedCard>
      <ListRow
        icon="block"
        tone="danger"
        title="Spam blocking"
        subtitle="Numbers, ranges and hidden callers"
      />
      <ListRow
        icon="visibility-off"
        title="Caller ID control"
        subtitle="Hide your number per contact"
      />
      <ListRow
        icon="sim-card"
        tone="accent"
        title="The right SIM, every time"
        subtitle="By contact, group or Wi-Fi"
      />
      {children}
    </GroupedCard>
  );
}
