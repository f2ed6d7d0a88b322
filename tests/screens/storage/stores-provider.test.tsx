import { fireEvent, render, screen } from "@testing-library/react-native";
import { useEffect } from "react";
import { Text } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { StoresProvider } from "@/components/stores-provider";
import { createMemoryFiles } from "@/dev/fakes/storage";
import { useSettingsStore, useSpamStore } from "@/hooks/use-stores";
import { ServicesProvider } from "@/lib/services/context";
import { startTestApp } from "@/tests/support/storage-device";

const METRICS = {
  frame: { x: 0, y: 0, width: 412, height: 915 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

function StoredData() {
  const homeRegion = useSettingsStore((state) => state.settings.homeRegion);
  const { status, loadEntries } = useSpamStore();
  useEffect(() => void loadEntries(), [loadEntries]);
  return <Text>{`${homeRegion}, spam list ${status}`}</Text>;
}

function renderProvider(device) {
  const services = { database: device.startDatabase(), haptics: { playSelection: jest.fn() } };
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <ServicesProvider services={services}>
        <StoresProvider>
          <StoredData />
        </StoresProvider>
      </ServicesProvider>
    </SafeAreaProvider>,
  );
}

it("shows the app after a failed read is tried again", async () => {
  const { device } = await startTestApp();
  jest.spyOn(device.storage, "multiGet").mockRejectedValueOnce(new Error("disk I/O error"));
  renderProvider(device);

  fireEvent.press(await screen.findByRole("button", { name: "Try again" }));

  expect(await screen.findByText("NL, spam list ready")).toBeOnTheScreen();
});

it.each(["rules", "spam-list"])("continues without a corrupt %s value on request", async (key) => {
  const { device } = await startTestApp();
  await device.storage.multiSet([[key, "{broken"]]);
  device.files = createMemoryFiles();
  renderProvider(device);

  fireEvent.press(await screen.findByRole("button", { name: "Continue without it" }));
  fireEvent.press(await screen.findByRole("button", { name: "Continue" }));

  expect(await screen.findByText("NL, spam list ready")).toBeOnTheScreen();
});

it("offers no way to replace data of a newer format", async () => {
  const { device } = await startTestApp();
  await device.storage.multiSet([["rules", '{"version":2}']]);
  renderProvider(device);

  expect(await screen.findByText("Update Ringrule to continue")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Continue without it" })).toBeNull();
});
