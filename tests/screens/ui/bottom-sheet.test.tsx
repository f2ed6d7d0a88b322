import { fireEvent, screen } from "expo-router/testing-library";
import { useState } from "react";
import { Modal } from "react-native";

import { BottomSheet, Button, Screen, Text } from "@/components/ui";
import { advanceTime } from "@/tests/screens/support/app-commands";
import { renderRoutes } from "@/tests/screens/support/render-routes";

function SheetRoute() {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <Screen>
      <Button label="Open" onPress={() => setIsVisible(true)} />
      <BottomSheet visible={isVisible} title="Add condition" onClose={() => setIsVisible(false)}>
        <Text>Hidden caller</Text>
      </BottomSheet>
    </Screen>
  );
}

async function openSheet() {
  await renderRoutes({ index: SheetRoute });
  fireEvent.press(screen.getByRole("button", { name: "Open" }));
  await advanceTime();
}

describe("BottomSheet", () => {
  it("renders no content while closed", async () => {
    await renderRoutes({ index: SheetRoute });

    expect(screen.queryByText("Hidden caller")).toBeNull();
  });

  it("shows its title and content when opened", async () => {
    await openSheet();

    expect(screen.getByRole("heading", { name: "Add condition" })).toBeOnTheScreen();
    expect(screen.getByText("Hidden caller")).toBeOnTheScreen();
  });

  it("closes on the Android back button", async () => {
    await openSheet();

    fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
    await advanceTime();

    expect(screen.queryByText("Hidden caller")).toBeNull();
  });

  it("closes when the backdrop is pressed", async () => {
    await openSheet();

    fireEvent.press(screen.getByRole("button", { name: "Dismiss" }));
    await advanceTime();

    expect(screen.queryByText("Hidden caller")).toBeNull();
  });
});
