import { EventEmitter as NodeEventEmitter } from "node:events";

import { vi } from "vitest";

import type { KeyValueStorage } from "@/lib/services/storage";

class EventEmitter {
  addListener() {
    return { remove() {} };
  }
}

/** A module with `members`, whose other functions do nothing and resolve with null. */
function createModule(members: object = {}) {
  return new Proxy(Object.assign(new EventEmitter(), members), {
    get: (target, name) => (name in target ? target[name] : async () => null),
  });
}

function createRegistry(modules: Record<string, object | null>) {
  return new Proxy(modules, {
    get: (_, name: string) => (modules[name] === null ? null : createModule(modules[name])),
  });
}

function createAsyncStorageModule(storage: KeyValueStorage) {
  const withCallback =
    (operation) =>
    (...args) => {
      const callback = args.pop();
      operation(...args).then((result) => callback(null, result), callback);
    };
  return Object.fromEntries(
    Object.entries(storage).map(([name, operation]) => [name, withCallback(operation)]),
  );
}

function createFileSystemModule(files: Map<string, string>) {
  class FileSystemPath {
    constructor(readonly uri: string) {}
    validatePath() {}
    get exists() {
      return files.has(this.uri);
    }
    async text() {
      return files.get(this.uri);
    }
  }
  return {
    documentDirectory: "file:///files/",
    FileSystemFile: FileSystemPath,
    FileSystemDirectory: FileSystemPath,
  };
}

/** The globals that React Native and Expo install on a phone with every permission granted. */
export function createNativeGlobals(storage: KeyValueStorage) {
  const files = new Map<string, string>();
  const waitForever = () => new Promise(() => {});
  const callControl = {
    respondToCall: vi.fn(() => ({ status: "applied", elapsedMs: 40 })),
    applyFallback: vi.fn(),
    holdForQuestion: vi.fn(() => true),
    finishCall: vi.fn(),
    waitForDecisionTimeout: waitForever,
    waitForQuestionTimeout: waitForever,
    canShowHeadsUp: async () => true,
    getRoleStatus: async () => "held",
    getPermissions: async () => ({ granted: true, canAskAgain: true }),
    findContactsByNumber: async () => ({ isAvailable: true, value: [] }),
    writePrivateFile: async (name, text) => void files.set(`file:///files/${name}`, text),
  };
  const reportException = vi.fn();
  const notificationEvents = new NodeEventEmitter();
  const scheduleNotificationAsync = vi.fn();

  const globals = {
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    HermesInternal: { hasPromise: () => true },
    nativeLoggingHook() {},
    setTimeout,
    clearTimeout,
    queueMicrotask,
    nativeModuleProxy: createRegistry({
      ExceptionsManager: { reportException },
      NativeMicrotasksCxx: { queueMicrotask },
      NativePerformanceCxx: null,
      NativeReactNativeFeatureFlagsCxx: {
        enableIntersectionObserverByDefault: () => false,
        enableMutationObserverByDefault: () => false,
      },
      DeviceInfo: { getConstants: () => ({ Dimensions: { window: { scale: 1 } } }) },
      EXDevLauncher: null,
      ExpoGo: null,
      PlatformLocalStorage: null,
      RNC_AsyncSQLiteDBStorage: null,
      PlatformConstants: { getConstants: () => ({ Version: 35 }) },
      RNCAsyncStorage: createAsyncStorageModule(storage),
    }),
    expo: {
      EventEmitter,
      NativeModule: EventEmitter,
      SharedObject: EventEmitter,
      modules: createRegistry({
        CallControl: callControl,
        ExpoGo: null,
        ExpoUpdates: null,
        ExponentConstants: { manifest: "{}" },
        ExpoCrypto: { getRandomValues: (bytes) => crypto.getRandomValues(bytes) },
        ExpoCryptoAES: { EncryptionKey: class {}, SealedData: class {} },
        ExpoNotificationPermissionsModule: { getPermissionsAsync: callControl.getPermissions },
        ExpoNotificationPresenter: { getPresentedNotificationsAsync: async () => [] },
        ExpoNotificationScheduler: { scheduleNotificationAsync },
        ExpoNotificationsEmitter: {
          addListener(eventName, listener) {
            notificationEvents.on(eventName, listener);
            return { remove: () => notificationEvents.off(eventName, listener) };
          },
        },
        FileSystem: createFileSystemModule(files),
      }),
    },
  };
  /** The user presses a button on each notification as soon as it is posted. */
  function pressButtonWhenPosted(actionIdentifier: string) {
    scheduleNotificationAsync.mockImplementation(async (identifier, content) => {
      const response = { actionIdentifier, notification: { request: { identifier, content } } };
      notificationEvents.emit("onDidReceiveNotificationResponse", response);
    });
  }

  return { globals, callControl, reportException, pressButtonWhenPosted };
}
