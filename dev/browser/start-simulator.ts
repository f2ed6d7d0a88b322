import { PERMISSION_NAMES } from "@/lib/services/permissions";
import { type AppStores, createAppStores } from "@/lib/storage/app-stores";

import { buildPermissions, type DeviceState } from "../fakes/device-state";
import { createFakePhone, type FakePhone } from "../fakes/phone";
import { generateFullData, loadFullData } from "../full-data";
import { loadSampleData } from "../sample-data";
import { SAMPLE_DEVICE_STATE } from "../sample-device";
import { completeOnboarding } from "../seed-data";
import { browserDocuments } from "./documents";
import { consumePreset, type Preset } from "./preset";
import {
  browserFiles,
  browserStorage,
  clearBrowserData,
  loadDeviceState,
  persistDeviceState,
} from "./storage";
import { browserTimePicker } from "./time-picker";

const FULL_DATA_SEED = 1;

export interface Simulator {
  phone: FakePhone;
  /** Stores over the app's database. A change through them shows in the app at once. */
  getStores(): Promise<AppStores>;
}

declare global {
  /** For Playwright and the browser's console. */
  var simulator: Simulator;
}

function createBrowserPhone(device: Partial<DeviceState>): FakePhone {
  return createFakePhone({
    device,
    storage: browserStorage,
    files: browserFiles,
    services: { documents: browserDocuments, timePicker: browserTimePicker },
  });
}

async function installPreset({ data, device, fullData }: Preset): Promise<FakePhone> {
  await clearBrowserData();
  const permissions = buildPermissions(data === "fresh" ? PERMISSION_NAMES : []);
  const phone = createBrowserPhone({ ...SAMPLE_DEVICE_STATE, permissions, ...device });

  if (data === "onboarded") await completeOnboarding(phone.services);
  if (data === "sample") await loadSampleData(phone);
  if (data === "full") {
    const nowMs = phone.services.clock.getEpochMs();
    await loadFullData(
      phone,
      generateFullData(fullData?.seed ?? FULL_DATA_SEED, fullData?.sizes, nowMs),
    );
  }
  return phone;
}

/** Resumes the saved phone. A preset in the address, or a first visit, starts a new one. */
export async function startSimulator(): Promise<FakePhone> {
  const preset = consumePreset();
  const savedState = preset ? undefined : await loadDeviceState();
  const phone = savedState
    ? createBrowserPhone(savedState)
    : await installPreset(preset ?? { data: "fresh" });
  await persistDeviceState(phone.device);

  let stores: Promise<AppStores> | undefined;
  globalThis.simulator = { phone, getStores: () => (stores ??= createAppStores(phone.services)) };
  return phone;
}
