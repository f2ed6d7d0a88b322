import { once } from "node:events";
import { afterAll, beforeAll, expect, it } from "vitest";

import { createFakePhone } from "@/dev/fakes/phone";
import { downloadResource, UNREACHABLE_MESSAGE } from "@/lib/packs/client";
import { parsePackItems } from "@/lib/packs/pack-items";
import { CATALOGUE_RESOURCE, definePackResource } from "@/lib/packs/resources";
import { createPackServer } from "@/lib/platform/pack-server";
import { createApp } from "@/server/app";
import { PACK_FILES } from "@/server/packs";
import { validatePacks } from "@/server/validate-packs";

let server;
let baseUrl: string;

beforeAll(async () => {
  server = createApp(validatePacks(PACK_FILES)).listen(0, "127.0.0.1");
  await once(server, "listening");
  baseUrl = `http://127.0.0.1:${server.address().port}`;
});
afterAll(() => server.close());

const createClientServices = () =>
  createFakePhone({ services: { packServer: createPackServer(baseUrl) } }).services;

it("lists exactly the summary fields of each pack", async () => {
  const catalogue = await (await fetch(`${baseUrl}/packs`)).json();

  expect(catalogue).toEqual(
    PACK_FILES.map(({ rules, spam, ...fields }) => ({ ...fields, ruleCount: rules.length })),
  );
});

it("gives the app's client the catalogue that the fake server gives", async () => {
  const real = await downloadResource(createClientServices(), CATALOGUE_RESOURCE);
  const fake = await downloadResource(createFakePhone().services, CATALOGUE_RESOURCE);

  expect(real.value).toEqual({ packs: fake.value.packs, invalidPackCount: 0 });
});

it.each(PACK_FILES)("gives the app's client all of $id", async (file) => {
  const { value: pack } = await downloadResource(
    createClientServices(),
    definePackResource(file.id),
  );

  const { batch } = parsePackItems(pack, "US", new Date().toISOString());

  expect(batch.rules.map(({ definition }) => definition)).toEqual(file.rules);
  expect(batch.spamEntries.map(({ normalized }) => normalized)).toEqual(file.spam);
});

it("makes the app's client report a pack that does not exist", async () => {
  const download = downloadResource(createClientServices(), definePackResource("missing"));

  await expect(download).rejects.toThrow(UNREACHABLE_MESSAGE);
});

it.each([
  ["GET", "/packs/missing", 404, "Pack not found"],
  ["GET", "/packs/constructor", 404, "Pack not found"],
  ["GET", "/other", 404, "Route not found"],
  ["GET", "/packs/%E0%A4%A", 400, "Malformed URL encoding"],
  ["POST", "/packs", 405, "Method not allowed"],
  ["DELETE", "/packs/quiet-nights", 405, "Method not allowed"],
])("answers %s %s with a JSON error %i", async (method, path, status, error) => {
  const response = await fetch(`${baseUrl}${path}`, { method });

  expect([response.status, await response.json()]).toEqual([status, { error }]);
});

it.each([
  ["/packs", "public, max-age=300"],
  ["/packs/quiet-nights", "public, max-age=300"],
  ["/packs/missing", "no-store"],
  ["/health", "no-store"],
])("sends %s with Cache-Control: %s", async (path, expectedHeader) => {
  const response = await fetch(`${baseUrl}${path}`);

  expect(response.headers.get("Cache-Control")).toBe(expectedHeader);
});

it("answers 304 while a cached copy is current", async () => {
  const entityTag = (await fetch(`${baseUrl}/packs`)).headers.get("ETag");
  const headers = { "If-None-Match": entityTag, "Cache-Control": "max-age=0" };

  const response = await fetch(`${baseUrl}/packs`, { headers });

  expect(response.status).toBe(304);
});
