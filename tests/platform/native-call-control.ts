import type { CallControlModule } from "@/modules/call-control";

const FUNCTION_NAMES = [
  "respondToCall",
  "applyFallback",
  "waitForDecisionTimeout",
  "finishCall",
  "writeRuleMirror",
  "getRoleStatus",
  "requestRole",
  "getPermissions",
  "requestPermissions",
  "canShowHeadsUp",
  "listSims",
  "getSimRegion",
  "getSimCapabilities",
  "findContactsByNumber",
  "resolveContactIds",
  "listGroups",
  "getContactLookupKeys",
  "listBusyEvents",
  "listPairedDevices",
  "listConnectedAddresses",
  "getConnectedSsid",
  "writePrivateFile",
] satisfies (keyof CallControlModule)[];

// Expo's runtime registers the Kotlin module here, and jest-expo wraps each function in a mock.
// Import this file before any adapter.
globalThis.expo.modules.CallControl = Object.fromEntries(
  FUNCTION_NAMES.map((name) => [name, () => undefined]),
);

export const nativeModule: jest.Mocked<CallControlModule> =
  require("@/modules/call-control").NativeCallControl;

beforeEach(() => FUNCTION_NAMES.forEach((name) => nativeModule[name].mockReset()));
