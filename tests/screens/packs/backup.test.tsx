import { fireEvent, screen, waitFor } from "expo-router/testing-library";

import exportFile from "@/tests/fixtures/export-v1.json";
import { renderApp, type TestPhone } from "@/tests/screens/support/render-app";

const EXPORT_TEXT = JSON.stringify(exportFile);

const addRange = ({ stores }: TestPhone) =>
  stores.spam.getState().addEntry({ pattern: "+33162*", note: null });

async function pickFile(text: string) {
  const device = { nextPickedFile: { name: "ringrule.json", text } };
  const phone = await renderApp({ route: "/settings", device, seed: addRange });
  fireEvent.press(screen.getByText("Import"));
  return phone;
}

it("shares an export file", async () => {
  const { device } = await renderApp({ route: "/settings", seed: addRange });

  fireEvent.press(screen.getByText("Export"));

  await waitFor(() => expect(device.getState().lastSharedFile).not.toBeNull());
  const { spamEntries } = JSON.parse(device.getState().lastSharedFile.text);
  expect(spamEntries).toMatchObject([{ normalized: "+33162*" }]);
});

it("says when there is nothing to export", async () => {
  await renderApp({ route: "/settings" });

  fireEvent.press(screen.getByText("Export"));

  expect(await screen.findByText(/Nothing to export yet/)).toBeOnTheScreen();
});

it("previews an import without changing anything", async () => {
  const { stores } = await pickFile(EXPORT_TEXT);

  expect(await screen.findByText("3 new")).toBeOnTheScreen();
  expect(screen.getByText("1 duplicate")).toBeOnTheScreen();
  expect(stores.rules.getState().rules).toEqual([]);
});

it("merges the file and reports what it added", async () => {
  const { stores } = await pickFile(EXPORT_TEXT);

  fireEvent.press(
    await screen.findByRole("button", { name: "Import 3 rules and 1 number", busy: false }),
  );

  expect(await screen.findByText("3 added")).toBeOnTheScreen();
  expect(stores.spam.getState().entries).toMatchObject([{ note: "Solar panels" }, { note: null }]);
});

it("names the cause for a truncated file", async () => {
  await pickFile(EXPORT_TEXT.slice(0, 200));

  expect(await screen.findByText(/incomplete or damaged/)).toBeOnTheScreen();
});
