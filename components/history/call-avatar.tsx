import { Avatar, IconTile } from "@/components/ui";
import { getOutcomeAppearance } from "@/constants/outcomes";
import type { CallEvent } from "@/lib/history/types";

/** A contact's initials. For anyone else, the outcome unless the call simply went through. */
export function CallAvatar({ event, size }: { event: CallEvent; size?: number }) {
  const { icon, tone } = getOutcomeAppearance(event);
  if (event.number === null) {
    return <IconTile icon="visibility-off" tone={tone} shape="round" size={size} />;
  }
  if (event.contactName !== null || event.outcome === "allowed") {
    return <Avatar name={event.contactName} size={size} />;
  }
  return <IconTile icon={icon} tone={tone} shape="round" size={size} />;
}
