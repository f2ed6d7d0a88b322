import { millisecondsInDay } from "date-fns/constants";
import { fireEvent, screen } from "expo-router/testing-library";

import { buildPermissions } from "@/dev/fakes/device-state";
import { DEV_UNLOCK_CODE } from "@/dev/keys/unlock";
import { SLOW_PURCHASE_MS } from "@/lib/license/purchase-store";
import {
  advanceClock,
  advanceTime,
  failWrites,
  pressControl,
  returnToApp,
} from "@/tests/screens/support/app-commands";
import { renderApp } from "@/tests/screens/support/render-app";

const renderPurchase = (device = {}, services = {}) =>
  renderApp({ route: "/purchase", device, services });
const getUnlockToken = (phone) => phone.stores.license.getState().license.unlockToken;

async function submitCode(code) {
  await pressControl("Restore with code");
  fireEvent.changeText(await screen.findByLabelText("Unlock code"), code);
  await pressControl("Restore");
}

describe("buying", () => {
  it("shows Unlocked and stores the token", async () => {
    const phone = await renderPurchase();

    await pressControl("Buy");

    expect(await screen.findByRole("heading", { name: "Unlocked" })).toBeOnTheScreen();
    expect(getUnlockToken(phone)).toBe(DEV_UNLOCK_CODE);
  });

  it("disables the button while the store is working", async () => {
    await renderPurchase({ purchaseDelayMs: 5_000 });

    await pressControl("Buy");

    expect(screen.getByRole("button", { name: "Waiting for the store…" })).toBeDisabled();
  });

  it.each([
    ["cancelled", /^Purchase cancelled/],
    ["failed", /^The store isn’t available/],
  ])("leaves the license unchanged when the purchase is %s", async (purchaseResult, message) => {
    const phone = await renderPurchase({ purchaseResult });

    await pressControl("Buy");

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(getUnlockToken(phone)).toBeNull();
  });

  it("links to the page that issues codes when the store is unavailable", async () => {
    const phone = await renderPurchase({ purchaseResult: "failed" });

    await pressControl("Buy");
    await pressControl("Get a code");

    expect(phone.device.getState().lastOpenedLink).toBe(phone.services.build.unlockUrl);
  });

  it("shows no link when the build has no unlockUrl", async () => {
    await renderPurchase(
      { purchaseResult: "failed" },
      { build: { version: "1", unlockUrl: null } },
    );

    await pressControl("Buy");

    await screen.findByText(/^The store isn’t available/);
    expect(screen.queryByRole("button", { name: "Get a code" })).toBeNull();
  });

  it("says so when the store is slow", async () => {
    await renderPurchase({ purchaseDelayMs: 2 * SLOW_PURCHASE_MS });

    await pressControl("Buy");
    await advanceTime(SLOW_PURCHASE_MS);

    expect(screen.getByText(/^The store is taking too long/)).toBeOnTheScreen();
  });

  it("unlocks when the purchase succeeds after the screen was closed", async () => {
    const phone = await renderPurchase({ purchaseDelayMs: 2 * SLOW_PURCHASE_MS });

    await pressControl("Buy");
    await pressControl("Close");
    await advanceTime(2 * SLOW_PURCHASE_MS);

    expect(getUnlockToken(phone)).toBe(DEV_UNLOCK_CODE);
  });

  it("unlocks when a slow purchase succeeds after its retry failed", async () => {
    const phone = await renderPurchase({ purchaseDelayMs: 2 * SLOW_PURCHASE_MS });
    await pressControl("Buy");
    await advanceTime(SLOW_PURCHASE_MS);
    phone.device.setState({ purchaseDelayMs: 0, purchaseResult: "failed" });
    await pressControl("Try again");
    await screen.findByText(/^The store isn’t available/);

    phone.device.setState({ purchaseResult: "success" });
    await advanceTime(SLOW_PURCHASE_MS);

    expect(getUnlockToken(phone)).toBe(DEV_UNLOCK_CODE);
  });

  it("saves a paid unlock again without a second purchase", async () => {
    const phone = await renderPurchase();
    const purchase = jest.spyOn(phone.services.billing, "purchase");
    const failingWrite = failWrites(phone);
    await pressControl("Buy");
    await screen.findByText("Couldn’t save your unlock");

    failingWrite.mockRestore();
    await pressControl("Save again");

    expect(await screen.findByRole("heading", { name: "Unlocked" })).toBeOnTheScreen();
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it("saves a paid unlock when the user returns from freeing space", async () => {
    const phone = await renderPurchase();
    const failingWrite = failWrites(phone);
    await pressControl("Buy");
    await screen.findByText("Couldn’t save your unlock");

    failingWrite.mockRestore();
    await returnToApp(phone);

    expect(await screen.findByRole("heading", { name: "Unlocked" })).toBeOnTheScreen();
  });
});

describe("unlock codes", () => {
  it("unlocks with a code that mail has wrapped", async () => {
    const phone = await renderPurchase();

    await submitCode(` ${DEV_UNLOCK_CODE.slice(0, 60)}\r\n${DEV_UNLOCK_CODE.slice(60)}\n`);

    expect(await screen.findByRole("heading", { name: "Unlocked" })).toBeOnTheScreen();
    expect(getUnlockToken(phone)).toBe(DEV_UNLOCK_CODE);
  });

  it.each([
    ["an incomplete code", DEV_UNLOCK_CODE.slice(0, -1), /^This code isn’t valid/],
    ["a blank code", " ", "Enter your unlock code"],
  ])("refuses %s", async (_, code, message) => {
    const phone = await renderPurchase();

    await submitCode(code);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(getUnlockToken(phone)).toBeNull();
  });

  it("lets an unlocked user copy the code from Settings", async () => {
    const phone = await renderApp({
      route: "/settings",
      seed: ({ stores }) => stores.license.getState().unlockLicense(DEV_UNLOCK_CODE),
    });

    await pressControl("View code");
    await pressControl("Copy code");

    expect(phone.device.getState().clipboardText).toBe(DEV_UNLOCK_CODE);
  });
});

describe("trial reminders", () => {
  const listReminderTimes = ({ device }) =>
    device.getState().scheduledNotifications.map(({ epochMs }) => new Date(epochMs));

  it("are due three days before the expiry and an hour before it", async () => {
    const phone = await renderApp({ device: { fixedEpochMs: new Date(2027, 0, 1, 14).getTime() } });

    expect(listReminderTimes(phone)).toEqual([
      new Date(2027, 0, 28, 14),
      new Date(2027, 0, 31, 13),
    ]);
  });

  it("stay on the last day when the trial ends just after midnight", async () => {
    const phone = await renderApp({
      device: { fixedEpochMs: new Date(2027, 0, 1, 0, 20).getTime() },
    });

    expect(listReminderTimes(phone)).toContainEqual(new Date(2027, 0, 31, 0, 0));
  });

  it("are not repeated by a later start", async () => {
    const phone = await renderApp({ seed: (phone) => advanceClock(phone, 31 * millisecondsInDay) });

    expect(listReminderTimes(phone)).toEqual([]);
  });

  it("warn about hide rules, also when notifications were granted later", async () => {
    const phone = await renderApp({ device: { permissions: buildPermissions(["notifications"]) } });

    await returnToApp(phone, { permissions: buildPermissions() });
    advanceClock(phone, 28 * millisecondsInDay);

    expect(phone.device.getState().notifications).toMatchObject([
      {
        title: "Your Ringrule trial ends in 3 days",
        body: expect.stringContaining("hide your number"),
      },
    ]);
  });

  it("are cancelled by an unlock", async () => {
    const phone = await renderPurchase();

    await pressControl("Buy");
    await screen.findByRole("heading", { name: "Unlocked" });

    expect(listReminderTimes(phone)).toEqual([]);
  });
});
