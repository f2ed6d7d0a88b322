import type { DocumentService } from "@/lib/services/system";
import type { Services } from "@/lib/services/types";

import { type Device, getDeviceEpochMs } from "./device-state";

type SystemServices = Pick<
  Services,
  | "clock"
  | "ids"
  | "documents"
  | "clipboard"
  | "sharedText"
  | "haptics"
  | "timePicker"
  | "links"
  | "locale"
  | "build"
>;

function createFakeDocuments(device: Device): DocumentService {
  return {
    async pickFile() {
      const file = device.getState().nextPickedFile;
      if (!file) return null;
      device.setState({ nextPickedFile: null });
      const sizeBytes = file.sizeBytes ?? new TextEncoder().encode(file.text).length;
      return { name: file.name, sizeBytes, readText: async () => file.text };
    },
    shareJsonFile: async (name, text) => device.setState({ lastSharedFile: { name, text } }),
  };
}

export function createFakeSystemServices(device: Device): SystemServices {
  const openLink = async (link: string) => device.setState({ lastOpenedLink: link });
  const ignoreHaptic = () => {};

  return {
    clock: { getEpochMs: () => getDeviceEpochMs(device.getState()) },
    // Random rather than sequential, because stored ids outlive a page reload.
    ids: { createId: () => Math.random().toString(36).slice(2) },
    documents: createFakeDocuments(device),
    clipboard: {
      readText: async () => device.getState().clipboardText,
      writeText: async (clipboardText) => device.setState({ clipboardText }),
    },
    sharedText: {
      async consumeSharedText() {
        const { sharedText } = device.getState();
        if (sharedText !== null) device.setState({ sharedText: null });
        return sharedText;
      },
    },
    haptics: { playSelection: ignoreHaptic, playSuccess: ignoreHaptic, playError: ignoreHaptic },
    timePicker: {
      async pickTime() {
        const { nextPickedTime } = device.getState();
        device.setState({ nextPickedTime: null });
        return nextPickedTime;
      },
    },
    links: {
      openUrl: openLink,
      openBatterySettings: () => openLink("settings:battery"),
      openLocationSettings: () => openLink("settings:locationSwitch"),
    },
    locale: {
      uses24HourClock: () => device.getState().uses24HourClock,
    },
    build: { version: "1.0.0", unlockUrl: "https://example.com/unlock" },
  };
}
