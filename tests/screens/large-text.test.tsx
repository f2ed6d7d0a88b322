import { act, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { renderApp } from "./render-app";
import { pressButton } from "./spam/spam-actions";

function setFontScale(fontScale: number) {
  Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale } });
}

async function isInScrollView(text: string) {
  for (let node = (await screen.findByText(text)).parent; node; node = node.parent) {
    if (String(node.type) === "RCTScrollView") return true;
  }
  return false;
}

describe.each([
  { fontScale: 1, isScrolling: false },
  { fontScale: 2, isScrolling: true },
])("at font scale $fontScale", ({ fontScale, isScrolling }) => {
  const position = isScrolling ? "scrolls with the content" : "stays in the footer";
  beforeEach(() => setFontScale(fontScale));

  it(`the Buy button ${position}`, async () => {
    await renderApp({ route: "/purchase" });

    expect(await isInScrollView("Buy")).toBe(isScrolling);
  });

  it(`a call's Add to spam list button ${position}`, async () => {
    const phone = await renderApp({ route: "/history" });
    await act(() => phone.receiveCall({ number: "+31705550119" }));

    await pressButton(/^Incoming, /);

    expect(await isInScrollView("Add to spam list")).toBe(isScrolling);
  });
});
