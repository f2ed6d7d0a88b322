import { buildPermissions } from "@/dev/fakes/device-state";
import { PERMISSION_NAMES } from "@/lib/services/permissions";

import { expect, test } from "./support/fixtures";

test("a new user gets from first launch to a blocked call", async ({ page, phone }) => {
  const clickButton = (name) => page.getByRole("button", { name, exact: true }).last().click();
  await phone.openApp({
    data: "fresh",
    device: { permissions: buildPermissions(PERMISSION_NAMES) },
  });

  await test.step("allow call screening and contacts, and skip the rest", async () => {
    await clickButton("Get started");
    await clickButton("Allow call screening");
    await expect(page.getByText("2 of 9")).toBeVisible();
    await clickButton("Skip");
    await clickButton("Allow contacts");
    for (const stepNumber of [4, 5, 6, 7, 8]) {
      await expect(page.getByText(`${stepNumber} of 9`)).toBeVisible();
      await clickButton("Skip");
    }
    await expect(page.getByText("Netherlands +31")).toBeVisible();
    await clickButton("Start using Ringrule");
    await expect(page.getByRole("button", { name: "Browse rule packs" })).toBeVisible();
  });

  await test.step("list a range and accept the suggested rule", async () => {
    await page.getByRole("tab", { name: "Spam list" }).click();
    await clickButton("Add");
    await page.getByLabel("Number or range").fill("0900*");
    await page.getByRole("dialog").getByRole("button", { name: "Add", exact: true }).click();
    await clickButton("Add rule");
    await expect(page.getByText("No rule blocks your spam list")).toBeHidden();
  });

  expect(await phone.receiveCall({ number: "09001234567" })).toMatchObject({ status: "blocked" });

  await page.getByRole("tab", { name: "History" }).click();
  await expect(page.getByRole("button", { name: /\+31 900.*Blocked/ })).toBeVisible();
});
