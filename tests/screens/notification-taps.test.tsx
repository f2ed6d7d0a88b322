import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { renderApp } from "@/tests/screens/support/render-app";

describe("a tapped notification", () => {
  async function tapNotification(phone, route) {
    const notification = { id: "tapped", channel: "alerts", title: "Title", body: "Body", route };
    await phone.services.notifications.showNotification(notification);
    await act(async () => phone.tapNotification(notification.id));
  }

  it.each(["/purchase", "/settings"])("opens %s", async (route) => {
    await tapNotification(await renderApp(), route);

    expect(screen).toHavePathname(route);
  });

  it("returns to the existing tabs from a stack screen", async () => {
    const phone = await renderApp();
    await act(async () => router.push("/guide"));

    await tapNotification(phone, "/settings");

    expect(screen).toHavePathname("/settings");
    expect(router.canDismiss()).toBe(false);
  });

  it("opens its route when it launched the app", async () => {
    await renderApp({
      seed({ services }) {
        jest.spyOn(services.notifications, "subscribeToTaps").mockImplementationOnce((listener) => {
          listener("/purchase");
          return () => {};
        });
      },
    });

    expect(await screen.findByText("Pay once. Keep it.")).toBeOnTheScreen();
  });
});
