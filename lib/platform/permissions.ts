import { getPermissionsAsync, requestPermissionsAsync } from "expo-notifications";
import { Linking, Platform } from "react-native";

import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionService,
  type PermissionStatus,
  type PermissionStatuses,
} from "@/lib/services/permissions";
import {
  NativeCallControl,
  type PermissionResponse,
  type RoleName,
  type RoleStatus,
} from "@/modules/call-control";

import { RUNTIME_PERMISSIONS } from "./android-permissions";
import { openSettingsPage } from "./links";

const ANDROID_12_API_LEVEL = 31;

interface PermissionHandler {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

function toStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return "granted";
  return canAskAgain ? "denied" : "blocked";
}

const openAppSettings = () => Linking.openSettings();

function createRoleHandler(role: RoleName): PermissionHandler {
  // Android does not tell whether the user chose "Don't ask again", so any refusal counts as one.
  let wasRefused = false;

  function toRoleStatus(roleStatus: RoleStatus): PermissionStatus {
    const canAskAgain = roleStatus === "notHeld" && !wasRefused;
    return toStatus({ granted: roleStatus === "held", canAskAgain });
  }

  return {
    getStatus: async () => toRoleStatus(await NativeCallControl.getRoleStatus(role)),
    async request() {
      const roleStatus = await NativeCallControl.requestRole(role);
      wasRefused = roleStatus !== "held";
      return toRoleStatus(roleStatus);
    },
    openSettings: () => openSettingsPage("defaultApps"),
  };
}

/** Requests `groups` in order, and stops at the first one that is refused. */
function createRuntimeHandler(...groups: string[][]): PermissionHandler {
  async function checkGroups(checkGroup: (group: string[]) => Promise<PermissionResponse>) {
    for (const group of groups) {
      const response = await checkGroup(group);
      if (!response.granted) return toStatus(response);
    }
    return "granted";
  }

  return {
    getStatus: () => checkGroups((group) => NativeCallControl.getPermissions(group)),
    request: () => checkGroups((group) => NativeCallControl.requestPermissions(group)),
    openSettings: openAppSettings,
  };
}

// Android 10 to 12 have only the app's notification switch, which expo-notifications also reads.
const notificationsHandler: PermissionHandler = {
  getStatus: async () => toStatus(await getPermissionsAsync()),
  request: async () => toStatus(await requestPermissionsAsync()),
  openSettings: openAppSettings,
};

const HANDLERS: Record<PermissionName, PermissionHandler> = {
  callScreening: createRoleHandler("callScreening"),
  callRedirection: createRoleHandler("callRedirection"),
  contacts: createRuntimeHandler(RUNTIME_PERMISSIONS.contacts),
  phone: createRuntimeHandler(RUNTIME_PERMISSIONS.phone),
  calendar: createRuntimeHandler(RUNTIME_PERMISSIONS.calendar),
  // Before Android 12, Bluetooth access is granted at installation.
  get bluetooth() {
    const needsRequest = Number(Platform.Version) >= ANDROID_12_API_LEVEL;
    return needsRequest
      ? createRuntimeHandler(RUNTIME_PERMISSIONS.bluetooth)
      : createRuntimeHandler();
  },
  // Android 11 ignores a request that combines foreground and background location.
  location: createRuntimeHandler(
    RUNTIME_PERMISSIONS.foregroundLocation,
    RUNTIME_PERMISSIONS.backgroundLocation,
  ),
  notifications: notificationsHandler,
};

export const permissions: PermissionService = {
  async getStatuses() {
    const entries = await Promise.all(
      PERMISSION_NAMES.map(async (name) => [name, await HANDLERS[name].getStatus()] as const),
    );
    return Object.fromEntries(entries) as PermissionStatuses;
  },
  requestPermission: (name) => HANDLERS[name].request(),
  openSystemSettings: (name) => HANDLERS[name].openSettings(),
};
