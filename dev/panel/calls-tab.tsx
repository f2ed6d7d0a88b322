import { IconButton, ListRow } from "@/components/ui";

import { CallForm } from "./call-form";
import { Section } from "./device-controls";
import { SampleDataCard } from "./sample-data-card";
import { useDeviceState, usePhone } from "./simulator-context";

const MAX_NOTIFICATION_COUNT = 5;

export function CallsTab() {
  const phone = usePhone();
  const { notifications } = useDeviceState();
  const newestNotifications = notifications.slice(-MAX_NOTIFICATION_COUNT).reverse();

  return (
    <>
      <SampleDataCard />
      <CallForm />
      {notifications.length > 0 && (
        <Section title="Notification shade">
          {newestNotifications.map(({ id, title, body }) => (
            <ListRow
              key={id}
              title={title}
              subtitle={body}
              className="pr-1"
              trailing={
                <IconButton
                  icon="open-in-new"
                  label={`Open ${title}`}
                  size={20}
                  onPress={() => phone.tapNotification(id)}
                />
              }
            />
          ))}
        </Section>
      )}
    </>
  );
}
