import { handleCall } from "@/lib/calls/handle-call";
import type { CallRequest } from "@/lib/services/call-control";
import type { KeyValueStorage, PrivateFiles } from "@/lib/services/storage";
import type { Services } from "@/lib/services/types";
import { createDatabase } from "@/lib/storage/database";
import { PACK_FILES } from "@/server/packs";

import { createFakeBilling } from "./billing";
import { createFakeContacts } from "./contacts";
import { createDevice, type DeviceState } from "./device-state";
import { createEmitter } from "./emitter";
import {
  createFakeBluetooth,
  createFakeCalendar,
  createFakePermissions,
  createFakeSims,
  createFakeWifi,
} from "./environment";
import { createFakeNotifications, createFakeQuestionPrompt } from "./notifications";
import { createFakePackServer, type ServedPack } from "./pack-server";
import { createMemoryFiles, createMemoryStorage } from "./storage";
import { createFakeSystemServices } from "./system";
import { createFakeTelecom } from "./telecom";

export interface FakePhoneOptions {
  /** Overrides of `DEFAULT_DEVICE_STATE`. */
  device?: Partial<DeviceState>;
  storage?: KeyValueStorage;
  files?: PrivateFiles;
  /** Defaults to the packs that the real server serves. */
  packs?: readonly ServedPack[];
  /** Services that replace their fakes. */
  services?: Partial<Services>;
  /** The headless task. Defaults to `handleCall`. */
  runTask?: (request: CallRequest, services: Services) => Promise<void>;
}

export type FakePhone = ReturnType<typeof createFakePhone>;

/** A phone with the app installed: a fake for every service, all driven by `device`. */
export function createFakePhone(options: FakePhoneOptions = {}) {
  const { storage = createMemoryStorage(), files = createMemoryFiles() } = options;
  const { packs = PACK_FILES, runTask = handleCall } = options;
  const device = createDevice(options.device);
  const focusEvents = createEmitter();
  const backPressEvents = createEmitter();
  const system = createFakeSystemServices(device);
  const { questionPrompt, answerQuestion } = createFakeQuestionPrompt(device);
  const { notifications, ...notificationCommands } = createFakeNotifications(device);
  const { callControl, ...callCommands } = createFakeTelecom(device, (request) =>
    runTask(request, services),
  );

  function createServices(): Services {
    return {
      ...system,
      database: createDatabase({
        storage,
        files,
        clock: system.clock,
        writeRuleMirror: callControl.writeRuleMirror,
        getDefaultRegion: async () => device.getState().region,
      }),
      callControl,
      questionPrompt,
      notifications,
      contacts: createFakeContacts(device),
      calendar: createFakeCalendar(device),
      bluetooth: createFakeBluetooth(device),
      wifi: createFakeWifi(device),
      sims: createFakeSims(device),
      permissions: createFakePermissions(device),
      billing: createFakeBilling(device),
      packServer: createFakePackServer(device, packs),
      lifecycle: {
        subscribeToFocus: focusEvents.subscribe,
        interceptBackPress: backPressEvents.subscribe,
      },
      ...options.services,
    };
  }

  let services = createServices();

  return {
    /** The services of the current process. `restart` replaces them. */
    get services() {
      return services;
    },
    device,
    storage,
    files,
    ...callCommands,
    ...notificationCommands,
    answerQuestion,
    /** The user returns to the app. */
    focusApp: () => focusEvents.emit(),
    /** Reaches only a screen that intercepts the system back button. */
    pressBack: () => backPressEvents.emit(),
    /** Starts a cold process: new services, with nothing cached, over the same storage. */
    restart(): Services {
      services = createServices();
      return services;
    },
  };
}
