import { AxeBuilder } from "@axe-core/playwright";
import type { Locator, Page } from "@playwright/test";

import { buildPermissions } from "@/dev/fakes/device-state";
import { PERMISSION_NAMES } from "@/lib/services/permissions";

import { expect, test } from "./support/fixtures";

const LIST_FILE_TEXT = "+31612*\n+12025550143,Survey\n+1800*\n+1*\n";

const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true }).last().click();

function isOpaque(element: Element): boolean {
  for (let node: Element | null = element; node; node = node.parentElement) {
    if (getComputedStyle(node).opacity !== "1") return false;
  }
  return true;
}

/** Waits for the end of the content's slide or fade, because axe measures contrast as drawn. */
async function expectAccessible(page: Page, content: string | RegExp | Locator) {
  const isText = typeof content === "string" || content instanceof RegExp;
  const target = (isText ? page.getByText(content) : content).filter({ visible: true }).last();
  await target.hover({ trial: true });
  await expect.poll(() => target.evaluate(isOpaque)).toBe(true);

  const { violations } = await new AxeBuilder({ page })
    // Runs in the page instead of opening another one. The app has no frames.
    .setLegacyMode()
    // Android has no heading levels, so React Native cannot declare one.
    .disableRules("page-has-heading-one")
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(findings, `violations beside ${content}`).toEqual([]);
}

/** Opens a sheet or dialog with the button `name`, checks it, and closes it. */
async function expectAccessibleDialog(page: Page, name: string | RegExp, text: string | RegExp) {
  await clickButton(page, name);
  await expectAccessible(page, page.getByRole("dialog").getByText(text));
  await page.keyboard.press("Escape");
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

for (const colorScheme of ["light", "dark"] as const) {
  test.describe(`no axe violation in ${colorScheme} mode`, () => {
    test.use({ colorScheme });

    test("Onboarding", async ({ page, phone }) => {
      await phone.openApp({ data: "fresh" });
      await expectAccessible(page, "Get started");
      await clickButton(page, "Get started");
      await expectAccessible(page, "1 of 9");
      for (let stepNumber = 1; stepNumber <= PERMISSION_NAMES.length; stepNumber += 1) {
        await expect(page.getByText(`${stepNumber} of 9`)).toBeVisible();
        await clickButton(page, "Skip");
      }
      await expectAccessible(page, "Start using Ringrule");
    });

    test("empty tabs", async ({ page, phone }) => {
      await phone.openApp();
      await expectAccessible(page, "Browse rule packs");
      await page.getByRole("tab", { name: "Spam list" }).click();
      await expectAccessible(page, "No numbers yet");
      await page.getByRole("tab", { name: "History" }).click();
      await expectAccessible(page, "No calls yet");
    });

    test("Rules", async ({ page, phone }) => {
      const permissions = buildPermissions(["callScreening", "calendar"]);
      await phone.openApp({ data: "sample", device: { permissions } });
      await expectAccessible(page, "Family always rings");
      await expectAccessibleDialog(page, "Pause incoming rules", "15 minutes");
    });

    test("the editor of a stored rule", async ({ page, phone }) => {
      await phone.openApp({ data: "sample" });
      await clickButton(page, /^Block spam IF/);
      await expectAccessible(page, /Would have/);
      await expectAccessibleDialog(page, /Would have/, "Your past calls");
      await expectAccessibleDialog(page, "Delete rule", "Delete this rule?");
    });

    test("the editor of a new rule", async ({ page, phone }) => {
      await phone.openApp({ route: "/rule/new" });
      await expectAccessible(page, "Add condition");
      await expectAccessibleDialog(page, "Add action", "Silence");
      await clickButton(page, "Add condition");
      await expectAccessible(page, "Hidden caller");
      await clickButton(page, /^Contact\b/);
      await expectAccessible(page, "Client A");
    });

    test("Test a call", async ({ page, phone }) => {
      await phone.openApp({ route: "/test-call", data: "sample" });
      await page.getByLabel("Number or contact").fill("+18005550100");
      await expectAccessible(page, "Matched");
      await expectAccessibleDialog(page, "Now", "Day and time");
    });

    test("Spam list", async ({ page, phone }) => {
      await phone.openApp({ route: "/spam", data: "sample" });
      await expectAccessible(page, "Toll-free robocalls");
      await clickButton(page, /Toll-free robocalls/);
      await page.getByLabel("Number or range").fill("+1*");
      await clickButton(page, "Save");
      await expectAccessible(page, "At least 3 digits before *");
    });

    test("the import of a list", async ({ page, phone }) => {
      await phone.openApp({ route: "/spam-import", data: "sample" });
      await expectAccessible(page, "Choose a file");
      await phone.pickFile("list.csv", LIST_FILE_TEXT, () => clickButton(page, /Choose a file/));
      await expectAccessible(page, "Covers a saved contact");
    });

    test("History and Call details", async ({ page, phone }) => {
      await phone.openApp({ route: "/history", data: "sample" });
      await expectAccessible(page, "stopped in 7 days");
      await expectAccessibleDialog(page, "Clear history", "Clear all calls?");
      await page
        .getByRole("button", { name: /Blocked/ })
        .first()
        .click();
      await expectAccessible(page, "Actions taken");
    });

    test("Rule packs", async ({ page, phone }) => {
      await phone.openApp({ route: "/packs" });
      await expectAccessible(page, "Robocall shield");
      await clickButton(page, "Preview Robocall shield");
      await expectAccessible(page, "Imported numbers act");
      await clickButton(page, /^Import \d/);
      await expectAccessible(page, "Turn on 1 rule");
    });

    test("Settings", async ({ page, phone }) => {
      const permissions = buildPermissions(["location"]);
      await phone.openApp({ route: "/settings", device: { permissions } });
      await expectAccessible(page, page.getByRole("button", { name: "Fix Location" }));
      await expectAccessibleDialog(page, /^Hide prefix/, "Most mobile networks");
      await expectAccessibleDialog(page, /^Home country/, "Home country");
    });

    test("Guide", async ({ page, phone }) => {
      await phone.openApp({ route: "/guide" });
      await expectAccessible(page, "Troubleshooting");
      await clickButton(page, /^Getting started/);
      await expectAccessible(page, "Make your first rule");
    });

    test("Purchase", async ({ page, phone }) => {
      await phone.openApp({ route: "/purchase" });
      await expectAccessible(page, "Pay once. Keep it.");
      await expectAccessibleDialog(page, "Restore with code", "Paste the code");
      await clickButton(page, "Buy");
      await expectAccessible(page, "Your unlock code");
    });

    test("an unknown route, with the simulator beside it", async ({ page, phone }) => {
      await page.setViewportSize({ width: 1280, height: 900 });
      await phone.openApp({ route: "/unknown" });
      await expectAccessible(page, "Receive call");
    });
  });
}
