import { LOCATION_DISCLOSURE } from "@/constants/permission-appearance";
import type { PermissionName } from "@/lib/services/permissions";

interface PermissionStepText {
  title: string;
  reason: string;
  assurance: { title: string; subtitle: string };
  skipCost: string;
  buttonLabel: string;
  /** What to do in system settings once Android no longer shows its dialog. */
  settingsHint: string;
}

export const PERMISSION_STEP_TEXTS: Record<PermissionName, PermissionStepText> = {
  callScreening: {
    title: "Stop calls before they ring",
    reason:
      "Choose Ringrule as your caller ID and spam app, so your rules see each incoming call first.",
    assurance: { title: "You keep your phone app", subtitle: "Ringrule never hears your calls" },
    skipCost: "Incoming rules won’t run",
    buttonLabel: "Allow call screening",
    settingsHint: "In Default apps, choose Ringrule as the caller ID and spam app.",
  },
  callRedirection: {
    title: "Decide how you call out",
    reason:
      "Choose Ringrule as your call redirecting app, so rules can hide your number or pick a SIM.",
    assurance: { title: "Emergency calls are safe", subtitle: "No rule ever touches them" },
    skipCost: "No rule can hide your number or pick a SIM",
    buttonLabel: "Allow call redirection",
    settingsHint: "In Default apps, choose Ringrule as the call redirecting app.",
  },
  contacts: {
    title: "Know who’s calling",
    reason:
      "Ringrule checks callers against your contacts, so rules can treat family, work and strangers differently.",
    assurance: { title: "Stays on this phone", subtitle: "Contacts are never uploaded" },
    skipCost: "Contact and group rules won’t match",
    buttonLabel: "Allow contacts",
    settingsHint: "In settings, open Permissions and allow Contacts.",
  },
  phone: {
    title: "Use the right SIM",
    reason:
      "Phone access lets Ringrule see your SIMs, and place or end a call when a rule asks you first.",
    assurance: { title: "Only calls you dial", subtitle: "Ringrule never calls on its own" },
    skipCost: "SIM rules and questions won’t work, and a held call can’t go out",
    buttonLabel: "Allow phone access",
    settingsHint: "In settings, open Permissions and allow Phone.",
  },
  calendar: {
    title: "Keep meetings quiet",
    reason:
      "Ringrule checks whether you’re busy right now, so rules can silence calls until you’re free.",
    assurance: { title: "Only reads", subtitle: "Events are never changed or uploaded" },
    skipCost: "Meeting rules won’t match",
    buttonLabel: "Allow calendar",
    settingsHint: "In settings, open Permissions and allow Calendar.",
  },
  bluetooth: {
    title: "Drive undisturbed",
    reason:
      "Ringrule checks whether your car or headset is connected. Android calls this “Nearby devices”.",
    assurance: { title: "No scanning", subtitle: "Only devices you’ve already paired" },
    skipCost: "Bluetooth rules won’t match",
    buttonLabel: "Allow Bluetooth",
    settingsHint: "In settings, open Permissions and allow Nearby devices.",
  },
  location: {
    title: "Tell home from work",
    reason: LOCATION_DISCLOSURE,
    assurance: {
      title: "Choose “Allow all the time”",
      subtitle: "Android hides the Wi-Fi name otherwise",
    },
    skipCost: "Wi-Fi rules won’t match",
    buttonLabel: "Allow location",
    settingsHint: "In settings, set Location to “Allow all the time”, with precise location on.",
  },
  notifications: {
    title: "Answer with one tap",
    reason:
      "Notifications bring you your Yes/No questions, and a warning when a rule stops working.",
    assurance: { title: "Quiet by default", subtitle: "Blocked callers don’t disturb you" },
    skipCost: "Questions use their default answer, and you get no warnings",
    buttonLabel: "Allow notifications",
    settingsHint: "In settings, open Notifications and turn them on.",
  },
};
