import { spawn } from "node:child_process";
import { once } from "node:events";
import { expect, it, onTestFinished } from "vitest";

import { readListenAddress } from "@/server/address";
import quietNights from "@/server/packs/quiet-nights.json";
import { validatePacks } from "@/server/validate-packs";

function spawnServer(port: string) {
  const env = { ...process.env, PORT: port, HOST: "127.0.0.1" };
  const child = spawn(process.execPath, ["--import", "tsx", "server/index.ts"], { env });
  onTestFinished(() => void child.kill());
  const output: string[] = [];
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding("utf8").on("data", (text) => output.push(text));
  }
  return { child, output };
}

async function startServer() {
  const { child, output } = spawnServer("0");
  const [line] = await once(child.stdout, "data");
  return { child, output, url: /http:\S+/.exec(line)[0] };
}

it("listens on loopback by default", () => {
  expect(readListenAddress({})).toEqual({ port: 3000, host: "127.0.0.1" });
});

it.each([
  [
    "an unknown condition",
    { rules: [{ ...quietNights.rules[0], conditions: [{ type: "moon" }] }] },
    "rules[0].conditions[0]",
  ],
  ["a national range", { spam: ["+1900*", "0900*"] }, "spam[1]"],
  ["a misspelled field", { titel: "Quiet" }, "titel"],
  ["no content", { rules: [] }, "Expected a rule or a number"],
])("refuses to publish a pack with %s", (_, overrides, expectedMessage) => {
  expect(() => validatePacks([{ ...quietNights, ...overrides }])).toThrow(expectedMessage);
});

it("refuses to publish two packs with one id", () => {
  expect(() => validatePacks([quietNights, quietNights])).toThrow('"quiet-nights" is used twice');
});

it("exits with an error that names an invalid PORT", async () => {
  const { child, output } = spawnServer("http");

  const [exitCode] = await once(child, "close");

  expect([exitCode, output.join("")]).toEqual([1, expect.stringContaining('received "http"')]);
});

it("exits cleanly on SIGTERM while a client keeps its connection open", async () => {
  const { child, url } = await startServer();
  await (await fetch(url)).json();

  child.kill("SIGTERM");

  expect(await once(child, "close")).toEqual([0, null]);
});

it("logs nothing about requests", async () => {
  const { child, output, url } = await startServer();

  for (const path of ["", "/missing", "/%"]) await (await fetch(`${url}${path}`)).json();
  child.kill("SIGTERM");
  await once(child, "close");

  expect(output).toEqual([expect.stringMatching(/^Serving \d+ rule packs at \S+\n$/)]);
});
