import { expect, test } from "./support/fixtures";

test("a number from a picked blocklist file is blocked", async ({ page, phone }) => {
  await phone.openApp({ route: "/spam-import" });

  await phone.pickFile("blocklist.csv", "Note;Number\nSurvey;+1 202 555 0143\n", () =>
    page.getByRole("button", { name: "Choose a file" }).click(),
  );
  await page.getByRole("button", { name: "Import 1 entry" }).click();
  await page.getByRole("button", { name: "Add rule" }).click();
  await expect(page.getByText("“Block spam” is on")).toBeVisible();

  expect(await phone.receiveCall({ number: "+12025550143" })).toMatchObject({ status: "blocked" });
});
