import { expect, test } from "./support/fixtures";

test("scrolling History reaches a call beyond its first page", async ({ page, phone }) => {
  await phone.openApp({ route: "/history" });
  await page.evaluate(async () => {
    await simulator.phone.receiveCall({ number: "Oldest caller" });
    for (let index = 0; index < 230; index += 1) {
      await simulator.phone.receiveCall({ number: `Caller ${index}` });
    }
  });

  await page.getByTestId("history-list").hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1_500);
    await expect(page.getByText("Oldest caller")).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: 45_000 });
});
