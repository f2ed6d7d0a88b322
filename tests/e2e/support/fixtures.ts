import { test as base, expect, type Page } from "@playwright/test";

import { buildPresetUrl, type DataPreset } from "@/dev/browser/preset";
import type { DeviceState } from "@/dev/fakes/device-state";
import type { IncomingCallInput, OutgoingCallInput } from "@/dev/fakes/telecom/types";
import type { PermissionName, PermissionStatus } from "@/lib/services/permissions";

export { expect };

const START_TIMEOUT_MS = 45_000;

interface OpenOptions {
  route?: string;
  data?: DataPreset;
  device?: Partial<DeviceState>;
}

/** Drives the fake phone behind the page. `page.evaluate` can also use `simulator.getStores()`. */
function createPhoneDriver(page: Page) {
  const waitForApp = () =>
    expect(page.locator("#root").getByRole("heading").first()).toBeVisible({
      timeout: START_TIMEOUT_MS,
    });

  return {
    /** Erases the phone, and starts the app at `route`. */
    async openApp({ route = "/", data = "onboarded", device }: OpenOptions = {}) {
      await page.goto(buildPresetUrl(route, { data, device }));
      await waitForApp();
    },

    /** A cold start over the same data. */
    async restartApp() {
      await page.reload();
      await waitForApp();
    },

    getDeviceState: () => page.evaluate(() => simulator.phone.device.getState()),

    /** Changes the device, and returns to the app so that it reads the device again. */
    updateDevice: (update: Partial<DeviceState>) =>
      page.evaluate((state) => {
        simulator.phone.device.setState(state);
        simulator.phone.focusApp();
      }, update),

    async setPermission(name: PermissionName, status: PermissionStatus) {
      const { permissions } = await this.getDeviceState();
      await this.updateDevice({ permissions: { ...permissions, [name]: status } });
    },

    /** Resolves when the task ends. To answer a question, click its Yes or No before awaiting. */
    placeCall: (input: OutgoingCallInput) =>
      page.evaluate((call) => simulator.phone.placeCall(call), input),

    receiveCall: (input: IncomingCallInput) =>
      page.evaluate((call) => simulator.phone.receiveCall(call), input),

    /** Chooses a file in the picker that `openPicker` opens. */
    async pickFile(name: string, text: string, openPicker: () => Promise<void>) {
      const [chooser] = await Promise.all([page.waitForEvent("filechooser"), openPicker()]);
      await chooser.setFiles({ name, mimeType: "text/plain", buffer: Buffer.from(text) });
    },
  };
}

export type PhoneDriver = ReturnType<typeof createPhoneDriver>;

/** Adds `phone`, and fails the test on a console error or an uncaught exception. */
export const test = base.extend<{ phone: PhoneDriver }>({
  phone: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => {
      if (message.type() === "error") errors.push(message.text());
    });

    await runTest(createPhoneDriver(page));

    expect(errors, "console errors").toEqual([]);
  },
});
