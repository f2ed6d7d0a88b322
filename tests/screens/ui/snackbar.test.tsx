import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { Button, Screen } from "@/components/ui";
import { useSnackbar } from "@/hooks/use-snackbar";
import { renderRoutes } from "@/tests/screens/support/render-routes";

async function showUndoSnackbar(onAction = () => {}) {
  function ListRoute() {
    const { showSnackbar } = useSnackbar();
    return (
      <Screen>
        <Button
          label="Delete"
          onPress={() => showSnackbar({ message: "Entry deleted", actionLabel: "Undo", onAction })}
        />
        <Button label="Save" onPress={() => showSnackbar({ message: "Entry saved" })} />
      </Screen>
    );
  }
  await renderRoutes({ index: ListRoute, details: () => <Screen /> });
  fireEvent.press(screen.getByRole("button", { name: "Delete" }));
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

describe("snackbar", () => {
  it("stays for 5 seconds", async () => {
    await showUndoSnackbar();

    advanceTime(4999);
    expect(screen.getByText("Entry deleted")).toBeOnTheScreen();
    advanceTime(1);
    expect(screen.queryByText("Entry deleted")).toBeNull();
  });

  it("runs its action and closes", async () => {
    const onAction = jest.fn();
    await showUndoSnackbar(onAction);

    fireEvent.press(screen.getByRole("button", { name: "Undo" }));

    expect(onAction).toHaveBeenCalledTimes(1);
    expect(screen.queryByText("Entry deleted")).toBeNull();
  });

  it("replaces the previous message and restarts the timeout", async () => {
    await showUndoSnackbar();
    advanceTime(4000);

    fireEvent.press(screen.getByRole("button", { name: "Save" }));
    advanceTime(4000);

    expect(screen.queryByText("Entry deleted")).toBeNull();
    expect(screen.getByText("Entry saved")).toBeOnTheScreen();
  });

  it("moves to the next screen on navigation", async () => {
    await showUndoSnackbar();

    act(() => router.push("/details"));

    expect(screen).toHavePathname("/details");
    expect(screen.getByText("Entry deleted")).toBeOnTheScreen();
    expect(screen.getAllByText("Entry deleted", { includeHiddenElements: true })).toHaveLength(1);
  });
});
