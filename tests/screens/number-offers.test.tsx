import { screen } from "expo-router/testing-library";

import { pressControl, returnToApp } from "@/tests/screens/support/app-commands";
import { renderApp } from "@/tests/screens/support/render-app";

const NATIONAL_NUMBER = "0612345678";
const OFFER = "Copy +31 6 1234 5678?";

const turnOffAutoFormat = ({ services }) => services.database.updateSettings({ autoFormat: false });

describe("a copied number", () => {
  it("is offered at start, without changing the clipboard", async () => {
    const phone = await renderApp({ device: { clipboardText: NATIONAL_NUMBER } });

    expect(await screen.findByText(OFFER)).toBeOnTheScreen();
    expect(phone.device.getState().clipboardText).toBe(NATIONAL_NUMBER);
  });

  it("is not offered again on the next return to the app", async () => {
    const phone = await renderApp({ device: { clipboardText: NATIONAL_NUMBER } });
    await pressControl("Copy");

    await returnToApp(phone, { clipboardText: NATIONAL_NUMBER });

    expect(screen.queryByText(OFFER)).toBeNull();
  });

  it("is not offered again after a restart", async () => {
    const device = { clipboardText: NATIONAL_NUMBER };
    const { storage, files } = await renderApp({ device });
    await screen.findByText(OFFER);
    screen.unmount();

    await returnToApp(await renderApp({ device, storage, files }));

    expect(screen.queryByText(OFFER)).toBeNull();
  });

  it("is not read while the setting is off", async () => {
    const clipboard = { readText: jest.fn(), writeText: jest.fn() };
    const phone = await renderApp({ services: { clipboard }, seed: turnOffAutoFormat });

    await returnToApp(phone);

    expect(clipboard.readText).not.toHaveBeenCalled();
  });
});

describe("shared text", () => {
  it("is offered even while copied numbers are not formatted", async () => {
    const phone = await renderApp({
      device: { sharedText: "06 1234 5678" },
      seed: turnOffAutoFormat,
    });

    await screen.findByText(OFFER);
    await pressControl("Copy");

    expect(phone.device.getState().clipboardText).toBe("+31612345678");
  });

  it.each([
    ["+31 6 1234 5678", "That number already has a country code."],
    ["0031612345678", "That number already has a country code."],
    ["See you at eight", "That isn’t a phone number. Share just the number."],
  ])("%s gets a message instead of an offer", async (sharedText, message) => {
    await returnToApp(await renderApp(), { sharedText });

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});
