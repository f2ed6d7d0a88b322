import { screen, waitFor } from "expo-router/testing-library";
import { millisecondsInDay } from "date-fns/constants";

import { downloadResource, REQUEST_TIMEOUT_MS, UNREACHABLE_MESSAGE } from "@/lib/packs/client";
import { parsePackItems } from "@/lib/packs/pack-items";
import { CATALOGUE_RESOURCE } from "@/lib/packs/resources";
import quietNights from "@/server/packs/quiet-nights.json";
import telemarketingFrance from "@/server/packs/telemarketing-france.json";
import { advanceTime, listStoredRules, pressButton } from "@/tests/screens/support/app-commands";
import { renderApp, type TestPhone } from "@/tests/screens/support/render-app";

const packs = [quietNights, telemarketingFrance];
const NOON_MS = new Date(2027, 0, 11, 12).getTime();

const importFrancePack = ({ stores }: TestPhone) =>
  stores.imports.importBatch(
    parsePackItems(telemarketingFrance, "NL", new Date().toISOString()).batch,
  );

it("imports a pack's rule turned off", async () => {
  const phone = await renderApp({ route: "/packs", packs });

  await pressButton("Import Quiet nights");

  expect(await screen.findByText("1 added")).toBeOnTheScreen();
  expect(listStoredRules(phone)).toMatchObject([{ name: "Quiet nights", enabled: false }]);
});

it("turns the rule on from the result", async () => {
  const phone = await renderApp({ route: "/packs", packs });
  await pressButton("Import Quiet nights");

  await pressButton("Turn on 1 rule");

  expect(await screen.findByText("1 rule is on")).toBeOnTheScreen();
  expect(listStoredRules(phone)).toMatchObject([{ enabled: true }]);
});

it("warns before it imports numbers from the list", async () => {
  const contacts = [{ id: "dentist", name: "Dentist", numbers: ["+33162001234"], groupIds: [] }];
  const phone = await renderApp({ route: "/packs", packs, device: { contacts } });

  await pressButton("Import Telemarketing in France");

  expect(await screen.findByText(/Dentist/)).toBeOnTheScreen();
  expect(screen.getByText(/act as soon as a spam rule is on/)).toBeOnTheScreen();
  expect(listStoredRules(phone)).toEqual([]);
});

it("imports the rules and numbers of a preview", async () => {
  await renderApp({ route: "/packs", packs });
  await pressButton("Preview Telemarketing in France");
  await screen.findByText("+33 162*");

  await pressButton("Import 1 rule and 22 numbers");

  expect(await screen.findByText("22 added")).toBeOnTheScreen();
});

it("counts an invalid rule in the result", async () => {
  const pack = { ...quietNights, rules: [...quietNights.rules, { name: "Broken" }] };
  await renderApp({ route: "/packs", packs: [pack] });

  await pressButton("Import Quiet nights");

  expect(await screen.findByText("1 invalid item skipped: “Broken”")).toBeOnTheScreen();
});

it("imports nothing when a slow download is cancelled", async () => {
  let releaseResponse;
  const fetchPath = async (path) => {
    if (path === "/packs") return new Response(JSON.stringify([{ ...quietNights, ruleCount: 1 }]));
    await new Promise((resolve) => (releaseResponse = resolve));
    return new Response(JSON.stringify(quietNights));
  };
  const phone = await renderApp({ route: "/packs", services: { packServer: { fetchPath } } });
  await pressButton("Import Quiet nights");
  await waitFor(() => expect(releaseResponse).toBeDefined());

  await pressButton("Cancel");
  releaseResponse();
  await advanceTime(1_000);

  expect(listStoredRules(phone)).toEqual([]);
});

it("removes a pack offline, after a confirmation", async () => {
  const device = { packServerMode: "unreachable" };
  const phone = await renderApp({ route: "/packs", device, seed: importFrancePack });
  await pressButton("Preview Telemarketing france");

  await pressButton("Remove pack");
  await screen.findByText(/This deletes 1 rule and 22 numbers/);
  await pressButton("Remove");

  expect(await screen.findByText("Pack removed")).toBeOnTheScreen();
  expect(listStoredRules(phone)).toEqual([]);
});

it("shows the cached catalogue with its date once a slow server times out", async () => {
  async function seed({ services, device }: TestPhone) {
    const clock = { getEpochMs: () => NOON_MS - millisecondsInDay };
    await downloadResource({ ...services, clock }, CATALOGUE_RESOURCE);
    device.setState({ packServerMode: "slow" });
  }
  await renderApp({ route: "/packs", packs, seed, device: { fixedEpochMs: NOON_MS } });

  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(await screen.findByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText("Saved Yesterday")).toBeOnTheScreen();
  expect(screen.getByText("Quiet nights")).toBeOnTheScreen();
});

it("loads the catalogue on Retry", async () => {
  const phone = await renderApp({ route: "/packs", packs, device: { packServerMode: "error" } });
  await screen.findByText(UNREACHABLE_MESSAGE);
  phone.device.setState({ packServerMode: "ok" });

  await pressButton("Retry");

  expect(await screen.findByText("Quiet nights")).toBeOnTheScreen();
});
