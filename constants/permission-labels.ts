import type { PermissionName } from "@/lib/services/permissions";

/** `title` heads a row; `requirement` completes "Needs …". */
export const PERMISSION_LABELS: Record<PermissionName, { title: string; requirement: string }> = {
  callScreening: { title: "Call screening", requirement: "call screening" },
  callRedirection: { title: "Call redirection", requirement: "call redirection" },
  contacts: { title: "Contacts", requirement: "contacts access" },
  phone: { title: "Phone and SIMs", requirement: "phone access" },
  calendar: { title: "Calendar", requirement: "calendar access" },
  bluetooth: { title: "Bluetooth", requirement: "Bluetooth access" },
  location: { title: "Location", requirement: "location access" },
  notifications: { title: "Notifications", requirement: "notifications" },
};
