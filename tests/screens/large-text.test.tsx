import { screen } from "expo-router/testing-library";
import { Dimensions } from "react-native";

import { buildPermissions } from "@/dev/fakes/device-state";
import { openConditionPicker } from "@/tests/screens/support/editor-commands";
import { renderApp } from "@/tests/screens/support/render-app";

function isInsideScrollView(element) {
  if (element === null || element.type === "Modal") return false;
  return element.type === "RCTScrollView" || isInsideScrollView(element.parent);
}

beforeAll(() => Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale: 2 } }));

describe("200% text on a small phone", () => {
  it("scrolls onboarding's buttons with the text instead of covering it", async () => {
    await renderApp({ isOnboarded: false });

    expect(isInsideScrollView(screen.getByRole("button", { name: "Get started" }))).toBe(true);
  });

  it("scrolls the editor's summary with the form", async () => {
    await renderApp({ route: "/rule/new" });

    expect(isInsideScrollView(screen.getByText("THEN"))).toBe(true);
  });

  it("lets the contact picker scroll to its Allow button", async () => {
    await renderApp({
      route: "/rule/new",
      device: { permissions: buildPermissions(["contacts"]) },
    });

    await openConditionPicker("Contact");

    expect(isInsideScrollView(screen.getByRole("button", { name: "Allow" }))).toBe(true);
  });
});
