import { readFile } from "node:fs/promises";

import { expect, test } from "./support/fixtures";

const getButton = (page, name: string) => page.getByRole("button", { name, exact: true });

async function importPack(page, title: string) {
  await getButton(page, `Import ${title}`).click();
  await page.getByRole("button", { name: /^Import \d/ }).click();
  await getButton(page, "Turn on 1 rule").click();
  await expect(page.getByText("1 rule is on")).toBeVisible();
}

test("an imported pack blocks a call from one of its ranges", async ({ page, phone }) => {
  await phone.openApp({ route: "/packs" });
  await importPack(page, "Robocall shield");
  await getButton(page, "View").click();

  await phone.receiveCall({ number: "+19005550100" });

  await page.getByRole("tab", { name: "History" }).click();
  await expect(page.getByRole("button", { name: /900 555 0100.*Blocked/i })).toBeVisible();
});

test("an export restores an imported pack on a new phone", async ({ page, phone }) => {
  await phone.openApp({ route: "/packs" });
  await importPack(page, "Robocall shield");
  await page.goto("/settings");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.getByText("Export", { exact: true }).click(),
  ]);
  const text = await readFile(await download.path(), "utf8");

  await phone.openApp({ route: "/settings" });
  await phone.pickFile("export.json", text, () =>
    page.getByText("Import", { exact: true }).click(),
  );
  await getButton(page, "Import 1 rule and 29 numbers").click();
  await getButton(page, "Done").click();

  await page.goto("/packs/robocall-shield");
  await expect(getButton(page, "Remove pack")).toBeVisible();
});
