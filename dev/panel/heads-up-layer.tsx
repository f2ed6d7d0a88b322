import { useEffect, useState } from "react";
import { createPortal } from "react-dom";
import { View } from "react-native";

import { Button } from "@/components/ui";
import { PERMISSION_LABELS } from "@/constants/permission-labels";
import type { LocalNotification } from "@/lib/services/notifications";
import { PERMISSION_NAMES } from "@/lib/services/permissions";

import type { UnplacedCall } from "../fakes/device-state";
import { trackCall } from "./call-store";
import { HeadsUpCard } from "./heads-up-card";
import { useDeviceState, usePhone, useUpdateDevice } from "./simulator-context";

const HEADS_UP_DURATION_MS = 5_000;
/** Above React Native Web's modals, which are at 9999. */
const LAYER_Z_INDEX = 10_000;

function UnplacedCallCard({ call }: { call: UnplacedCall }) {
  const phone = usePhone();
  const placeCall = (reason: "placedHidden" | "placedWithoutRules") =>
    trackCall("outgoing", call.number, phone.placeUnplacedCall(reason));

  return (
    <HeadsUpCard
      icon="phone-disabled"
      title="Call not placed"
      onClear={() => phone.device.setState({ unplacedCall: null })}
      body={`Your call to ${call.number} was stopped before your rules could finish.`}
    >
      <Button pill variant="tonal" label="Call hidden" onPress={() => placeCall("placedHidden")} />
      <Button
        pill
        variant="tonal"
        label="Call without rules"
        onPress={() => placeCall("placedWithoutRules")}
      />
    </HeadsUpCard>
  );
}

/** Stands in for the browser or the system settings page that the app opened. */
function OpenedLinkCard({ link }: { link: string }) {
  const { permissions } = useDeviceState();
  const updateDevice = useUpdateDevice();
  const name = PERMISSION_NAMES.find((permission) => link === `settings:${permission}`);

  return (
    <HeadsUpCard
      icon="open-in-new"
      title={link.startsWith("settings:") ? "Android's settings open" : "The browser opens"}
      body={name ? PERMISSION_LABELS[name].title : link}
    >
      {name && (
        <Button
          pill
          variant="tonal"
          label="Turn on"
          onPress={() =>
            updateDevice({
              lastOpenedLink: null,
              permissions: { ...permissions, [name]: "granted" },
            })
          }
        />
      )}
      <Button
        pill
        variant="text"
        label="Return"
        onPress={() => updateDevice({ lastOpenedLink: null })}
      />
    </HeadsUpCard>
  );
}

/** The alert that was posted in the last few seconds. The silent channel has no heads-up. */
function useNewAlert(): LocalNotification | null {
  const { device } = usePhone();
  const { notifications } = useDeviceState();
  const [alert, setAlert] = useState<LocalNotification | null>(null);

  useEffect(
    () =>
      device.subscribe((state, previous) => {
        const newest = state.notifications.at(-1);
        if (newest?.channel !== "alerts" || previous.notifications.includes(newest)) return;
        setAlert(newest);
        setTimeout(
          () => setAlert((current) => (current === newest ? null : current)),
          HEADS_UP_DURATION_MS,
        );
      }),
    [device],
  );

  return alert && notifications.includes(alert) ? alert : null;
}

export function HeadsUpLayer() {
  const phone = usePhone();
  const { question, unplacedCall, lastOpenedLink } = useDeviceState();
  const alert = useNewAlert();

  return createPortal(
    <View
      role="region"
      aria-label="Notifications"
      className="absolute left-2 right-2 top-9 gap-2"
      style={{ zIndex: LAYER_Z_INDEX }}
    >
      {question && (
        <HeadsUpCard icon="help" title={question.text} body={question.callDescription}>
          <Button pill variant="tonal" label="Yes" onPress={() => phone.answerQuestion(true)} />
          <Button pill variant="tonal" label="No" onPress={() => phone.answerQuestion(false)} />
        </HeadsUpCard>
      )}
      {unplacedCall && !question && <UnplacedCallCard call={unplacedCall} />}
      {alert && (
        <HeadsUpCard
          icon="notifications"
          title={alert.title}
          body={alert.body}
          onClear={() => phone.dismissNotification(alert.id)}
        >
          <Button
            pill
            variant="tonal"
            label="Open"
            onPress={() => phone.tapNotification(alert.id)}
          />
        </HeadsUpCard>
      )}
      {lastOpenedLink && <OpenedLinkCard link={lastOpenedLink} />}
    </View>,
    document.body,
  );
}
