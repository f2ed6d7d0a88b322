import type { Locator, Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";

const getCard = (page: Page, name: string) => page.getByRole("button", { name: `${name} IF` });
const pressButton = (page: Page, name: string) =>
  page.getByRole("button", { name, exact: true }).click();

async function expectFirstRules(page: Page, names: string[]) {
  for (const [index, name] of names.entries()) {
    await expect(page.getByRole("switch").nth(index)).toHaveAccessibleName(name);
  }
}

async function dragBy(page: Page, target: Locator, offset: { x: number; y: number }) {
  const box = (await target.boundingBox())!;
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  // The list starts a drag in a render that follows the press.
  await page.waitForTimeout(300);
  await page.mouse.move(start.x + offset.x, start.y + offset.y, { steps: 20 });
  await page.waitForTimeout(300);
  await page.mouse.up();
}

test.beforeEach(async ({ phone }) => {
  await phone.openApp({ data: "sample" });
});

test("dragging a card by its handle changes the stored order", async ({ page, phone }) => {
  await dragBy(page, page.getByTestId("drag-handle").first(), { x: 0, y: 90 });
  await expectFirstRules(page, ["Block spam", "Family always rings"]);

  await phone.restartApp();

  await expectFirstRules(page, ["Block spam", "Family always rings"]);
});

test("swiping a card deletes it, and Undo puts it back", async ({ page }) => {
  await dragBy(page, getCard(page, "Block spam"), { x: -170, y: 0 });
  await expectFirstRules(page, ["Family always rings", "No hidden callers"]);

  await pressButton(page, "Undo");

  await expectFirstRules(page, ["Family always rings", "Block spam", "No hidden callers"]);
});

test("a short swipe neither deletes nor opens the rule", async ({ page }) => {
  await dragBy(page, getCard(page, "Block spam"), { x: -60, y: 0 });

  // The card takes presses again once it has slid back.
  await expect(async () => {
    await page.getByRole("switch", { name: "Block spam" }).uncheck({ timeout: 1000 });
  }).toPass({ timeout: 10_000 });
  await expectFirstRules(page, ["Family always rings", "Block spam"]);
});
