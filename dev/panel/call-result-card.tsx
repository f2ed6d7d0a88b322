import { Banner, Button, Card, type IconName, ListRow, type Tone } from "@/components/ui";
import { formatDialString } from "@/lib/phone/format";

import type { DeviceState } from "../fakes/device-state";
import type { CallResult } from "../fakes/telecom/types";
import { useCallStore } from "./call-store";
import { useDeviceState, usePhone } from "./simulator-context";

const STATUS_APPEARANCES: Record<
  CallResult["status"],
  { title: string; icon: IconName; tone: Tone }
> = {
  rang: { title: "The phone rang", icon: "ring-volume", tone: "success" },
  silenced: { title: "The phone rang silently", icon: "notifications-off", tone: "accent" },
  rejected: { title: "The call was rejected", icon: "call-end", tone: "warning" },
  blocked: { title: "The call was blocked", icon: "block", tone: "danger" },
  endedWhileRinging: { title: "The call was ended as it rang", icon: "call-end", tone: "warning" },
  placed: { title: "Dialed", icon: "call-made", tone: "primary" },
  cancelled: { title: "The call was cancelled", icon: "block", tone: "danger" },
  notPlaced: { title: "The call was not placed", icon: "phone-disabled", tone: "warning" },
};

function describeRoute(number: string | null, result: CallResult, device: DeviceState): string {
  const sim = device.sims.find(({ subscriptionId }) => subscriptionId === result.subscriptionId);
  const simText = sim ? ` on the ${sim.name} SIM` : "";
  if (result.direction === "incoming") return `From ${number ?? "a hidden number"}${simText}`;
  if (result.status !== "placed") return `To ${number}`;

  const attemptText = result.wasPlacedAgain ? "Cancelled and placed again" : "Placed";
  return sim ? attemptText + simText : `${attemptText}; Android asks which SIM to use`;
}

/** What the phone did with the last call, whatever the app recorded. */
export function CallResultCard() {
  const phone = usePhone();
  const device = useDeviceState();
  const lastCall = useCallStore((state) => state.lastCall);
  if (!lastCall) return null;

  const { direction, result } = lastCall;
  const number = lastCall.number && formatDialString(lastCall.number);
  if (!result) {
    return (
      <Card>
        <ListRow
          icon="hourglass-top"
          tone="neutral"
          title="Deciding…"
          subtitle={number ?? "Hidden number"}
          trailing={
            direction === "incoming" && (
              <Button pill variant="danger" label="Hang up" onPress={phone.hangUp} />
            )
          }
        />
      </Card>
    );
  }

  const { title, icon, tone } = STATUS_APPEARANCES[result.status];
  const dialedNumber = result.direction === "outgoing" ? result.dialedNumber : null;
  return (
    <Card role="status">
      <ListRow
        icon={icon}
        tone={tone}
        title={dialedNumber ? `${title} ${dialedNumber}` : title}
        subtitle={describeRoute(number, result, device)}
      />
      {result.responseCount === 0 && (
        <Banner
          attached
          tone="warning"
          icon="warning"
          message="Android did not pass this call to Ringrule. Check Permissions."
        />
      )}
    </Card>
  );
}
