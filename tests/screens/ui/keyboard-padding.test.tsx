import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Text } from "react-native";

import { KeyboardPadding } from "@/components/ui/keyboard-padding";

const WINDOW_HEIGHT = 800;
const SYSTEM_BARS_HEIGHT = 72;
const KEYBOARD_HEIGHT = 300;

function emitKeyboardEvent(name, screenY) {
  return act(async () => DeviceEventEmitter.emit(name, { endCoordinates: { screenY } }));
}

async function showKeyboard() {
  render(
    <KeyboardPadding style={null}>
      <Text>Form</Text>
    </KeyboardPadding>,
  );
  const layout = { x: 0, y: 0, width: 400, height: WINDOW_HEIGHT };
  await act(async () =>
    fireEvent(screen.root, "layout", { persist() {}, nativeEvent: { layout } }),
  );
  await emitKeyboardEvent("keyboardDidShow", WINDOW_HEIGHT - KEYBOARD_HEIGHT);
}

describe("KeyboardPadding", () => {
  it("pads its content by the keyboard's height", async () => {
    await showKeyboard();

    expect(screen.root).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
  });

  it("leaves no padding after Android's hide event", async () => {
    await showKeyboard();

    await emitKeyboardEvent("keyboardDidHide", WINDOW_HEIGHT - SYSTEM_BARS_HEIGHT);

    expect(screen.root).toHaveStyle({ paddingBottom: 0 });
  });
});
