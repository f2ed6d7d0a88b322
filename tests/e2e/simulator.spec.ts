import { expect, test } from "./support/fixtures";

const getPanel = (page) => page.getByRole("region", { name: "Simulator" });

test.describe("on a wide window", () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test("sample data blocks a robocall", async ({ page, phone }) => {
    await phone.openApp({ data: "fresh" });
    const panel = getPanel(page);

    await Promise.all([
      page.waitForEvent("load"),
      panel.getByRole("button", { name: "Load sample data" }).click(),
    ]);
    await panel.getByRole("button", { name: "Receive call" }).click();

    await expect(panel.getByRole("status")).toContainText("The call was blocked");
  });

  test("a short window shows a call's result without scrolling", async ({ page, phone }) => {
    await page.setViewportSize({ width: 1280, height: 680 });
    await phone.openApp({ data: "fresh" });

    await getPanel(page).getByRole("button", { name: "Receive call" }).click();

    await expect(getPanel(page).getByRole("status")).toBeInViewport({ ratio: 1 });
  });

  test("a heads-up answers the question of an outgoing call", async ({ page, phone }) => {
    await phone.openApp({ data: "sample" });
    const panel = getPanel(page);

    await panel.getByRole("radio", { name: "You call" }).click();
    await panel.getByRole("checkbox", { name: "Stranger" }).click();
    await panel.getByRole("button", { name: "Place call" }).click();
    await page.getByRole("alertdialog").getByRole("button", { name: "No" }).click();

    await expect(panel.getByRole("status")).toContainText("Dialed +31205550142");
  });

  test("rules and device state survive a reload", async ({ page, phone }) => {
    await phone.openApp({ data: "sample" });
    await getPanel(page).getByRole("tab", { name: "Device" }).click();
    await getPanel(page).getByRole("checkbox", { name: "Work calendar" }).click();

    await phone.restartApp();

    expect(await phone.receiveCall({ number: "+31205550100" })).toMatchObject({
      status: "silenced",
    });
  });

  test("a reset returns to a fresh install", async ({ page, phone }) => {
    await phone.openApp({ data: "sample" });
    await getPanel(page).getByRole("tab", { name: "Data" }).click();

    await getPanel(page).getByRole("button", { name: "Reset" }).click();

    await expect(page.getByRole("button", { name: "Load sample data" })).toBeVisible();
  });

  test("a sheet stays inside the phone's frame", async ({ page, phone }) => {
    await phone.openApp();
    await getPanel(page).getByRole("tab", { name: "Device" }).click();

    await getPanel(page).getByRole("button", { name: "Set time" }).click();

    const sheet = page.getByRole("dialog", { name: "Select time" });
    expect(await sheet.boundingBox()).toEqual(await page.locator("body").boundingBox());
  });
});

test("a narrow window opens the panel from the status bar", async ({ page, phone }) => {
  await phone.openApp();
  await expect(getPanel(page)).toBeHidden();

  await page.getByRole("button", { name: "Open simulator" }).click();

  await expect(getPanel(page)).toBeVisible();
});
