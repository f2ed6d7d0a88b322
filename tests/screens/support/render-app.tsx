import { renderRouter, screen, waitFor } from "expo-router/testing-library";

import { createFakePhone, type FakePhone, type FakePhoneOptions } from "@/dev/fakes/phone";
import { SAMPLE_DEVICE_STATE } from "@/dev/sample-device";
import { completeOnboarding } from "@/dev/seed-data";
import { ServicesProvider } from "@/lib/services/context";
import { type AppStores, createAppStores } from "@/lib/storage/app-stores";

const START_TIMEOUT_MS = 30_000;

/** `stores` are over the app's database, so they see its changes and it sees theirs. */
export type TestPhone = FakePhone & { stores: AppStores };

export interface RenderAppOptions extends FakePhoneOptions {
  route?: string;
  isOnboarded?: boolean;
  /** Runs before the app starts. */
  seed?: (phone: TestPhone) => Promise<unknown> | unknown;
}

/**
 * Renders the real routes on a fake phone that has the sample address book and every permission.
 * Timers are fake from then on. Wrap commands in `act`: `await act(() => phone.placeCall(...))`.
 */
export async function renderApp(options: RenderAppOptions = {}): Promise<TestPhone> {
  const { route = "/", isOnboarded = true, seed, device, ...phoneOptions } = options;
  const fakePhone = createFakePhone({
    ...phoneOptions,
    device: { ...SAMPLE_DEVICE_STATE, ...device },
  });

  const phone = Object.assign(fakePhone, { stores: await createAppStores(fakePhone.services) });
  const initialServices = phone.services;
  await seed?.(phone);
  // A seed that restarts the phone, as `loadSampleData` does, leaves the stores on an old database.
  if (phone.services !== initialServices) phone.stores = await createAppStores(phone.services);
  if (isOnboarded) await completeOnboarding(phone.services);

  const { services } = phone;
  renderRouter("./app", {
    initialUrl: route,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await waitFor(() => expect(screen.queryAllByRole("heading")).not.toHaveLength(0), {
    timeout: START_TIMEOUT_MS,
  });
  return phone;
}
