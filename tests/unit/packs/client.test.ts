import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { createFakePhone } from "@/dev/fakes/phone";
import {
  downloadResource,
  loadResource,
  readCachedResource,
  REQUEST_TIMEOUT_MS,
  UNREACHABLE_MESSAGE,
} from "@/lib/packs/client";
import { CATALOGUE_RESOURCE, definePackResource } from "@/lib/packs/resources";
import { PACK_FILES } from "@/server/packs";
import { installFakeTimers, runUntilSettled } from "@/tests/support/call-phone";

const SUMMARY = { id: "example", title: "Example", description: "", version: 1, ruleCount: 0 };

const createResponder =
  (body, init = {}) =>
  async () =>
    new Response(body, init);

function downloadCatalogue(fetchPath, services = createFakePhone().services) {
  return downloadResource({ ...services, packServer: { fetchPath } }, CATALOGUE_RESOURCE);
}

it.each([
  ["a network failure", () => Promise.reject(new TypeError("Network request failed"))],
  ["status 500", createResponder("[]", { status: 500 })],
  ["a captive portal's page", createResponder("<html>Sign in</html>")],
  ["truncated JSON", createResponder('[{"id":')],
  ["an object", createResponder("{}")],
  ["only invalid items", createResponder("[1, 2]")],
  ["an oversized body", createResponder(`[]${" ".repeat(1_000_000)}`)],
  [
    "an oversized Content-Length",
    createResponder("[]", { headers: { "Content-Length": "1000001" } }),
  ],
])("keeps the cached catalogue after %s", async (_, fetchPath) => {
  const { services } = createFakePhone();
  const download = await downloadResource(services, CATALOGUE_RESOURCE);

  await expect(downloadCatalogue(fetchPath, services)).rejects.toThrow(UNREACHABLE_MESSAGE);

  expect(await readCachedResource(services, CATALOGUE_RESOURCE)).toEqual(download);
});

it("skips and counts an invalid or repeated catalogue item", async () => {
  const body = JSON.stringify([SUMMARY, { ...SUMMARY, id: "../health" }, SUMMARY]);

  const { value } = await downloadCatalogue(createResponder(body));

  expect(value).toEqual({ packs: [SUMMARY], invalidPackCount: 2 });
});

it("rejects a pack other than the requested one", () => {
  expect(definePackResource("other").parseBody(PACK_FILES[0])).toBeNull();
});

it("loads a previewed pack offline, after a restart", async () => {
  const phone = createFakePhone();
  const resource = definePackResource(PACK_FILES[0].id);
  await downloadResource(phone.services, resource);
  phone.device.setState({ packServerMode: "unreachable" });

  expect(await loadResource(phone.restart(), resource)).toEqual(PACK_FILES[0]);
});

it("rejects an arbitrary reply for a pack with the offline message", async () => {
  const { services } = createFakePhone();
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string({ unit: "binary" }), fc.json()), async (body) => {
      const packServer = { fetchPath: createResponder(body) };

      const download = downloadResource({ ...services, packServer }, definePackResource("example"));

      await expect(download).rejects.toThrow(UNREACHABLE_MESSAGE);
    }),
  );
});

describe("the timeout", () => {
  installFakeTimers();

  it.each([
    ["the headers", () => new Promise(() => {})],
    ["the body", createResponder(new ReadableStream())],
  ])("ends the wait for %s", async (_, fetchPath) => {
    const startedAt = Date.now();

    const error = await runUntilSettled(downloadCatalogue(fetchPath).catch((cause) => cause));

    expect(error.message).toBe(UNREACHABLE_MESSAGE);
    expect(Date.now() - startedAt).toBe(REQUEST_TIMEOUT_MS);
  });

  it("aborts the request", async () => {
    let requestSignal;
    const fetchPath = (_path, signal) => new Promise(() => (requestSignal = signal));

    await runUntilSettled(downloadCatalogue(fetchPath).catch((cause) => cause));

    expect(requestSignal.aborted).toBe(true);
  });
});
