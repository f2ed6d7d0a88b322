import { readFileSync, rmSync } from "node:fs";
import { afterAll, beforeAll, describe, expect, it, vi } from "vitest";

import { createFakePhone } from "@/dev/fakes/phone";
import { createMemoryStorage } from "@/dev/fakes/storage";
import { DEV_UNLOCK_PUBLIC_KEY } from "@/dev/keys/unlock";
import { CALL_TASK_NAME } from "@/modules/call-control/src/call-task-name";
import { buildAction, buildCondition, buildRule } from "@/tests/support/builders";

import { createNativeGlobals } from "./fake-native-modules";
import { buildReleaseBundle, getBundleSizes } from "./release-bundle";
import { listModulePaths, runBundle } from "./run-bundle";

const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;

const UI_MODULE_PATTERN =
  /^\/(app|components|hooks)\/|\/node_modules\/(expo-router|nativewind|zustand|react-native-[\w-]+|@react-navigation|@tanstack|@expo\/vector-icons)\/|\/react-native\/Libraries\/(Renderer\/implementations|Components)\//;

const spamCall = {
  requestId: "request-1",
  direction: "incoming",
  number: "+19005550100",
  subscriptionId: null,
  startedAt: Date.now(),
  verificationStatus: "notVerified",
  bypassReason: null,
};

const spamEntry = {
  id: "entry-1",
  pattern: "+1900*",
  normalized: "+1900*",
  isRange: true,
  note: null,
  hits: 0,
  lastHitAt: null,
  createdAt: "2027-01-01T00:00:00.000Z",
  sourcePackId: null,
};

let bundle;

beforeAll(async () => {
  bundle = await buildReleaseBundle();
  const { bytecodeBytes, assetBytes } = getBundleSizes(bundle);
  console.log(`Bytecode: ${bytecodeBytes} bytes. Assets: ${assetBytes} bytes.`);
});

afterAll(() => bundle && rmSync(bundle.outputDirectory, { recursive: true }));

const openDatabase = (storage) => createFakePhone({ storage }).services.database;

async function runSpamCall({
  failingModulePath = "",
  condition = buildCondition("inSpamList"),
} = {}) {
  const storage = createMemoryStorage();
  const rule = buildRule({
    conditions: [condition],
    actions: [buildAction("block")],
  });
  await openDatabase(storage).updateLists(() => ({ rules: [rule], spamEntries: [spamEntry] }));

  const { globals, callControl, reportException, pressButtonWhenPosted } =
    createNativeGlobals(storage);
  pressButtonWhenPosted("yes");
  const evaluatedPaths = [];
  const pathsBeforeResponse = [];
  const appRegistry = runBundle(bundle, globals, (modulePath) => {
    if (modulePath === failingModulePath) throw new Error(`Cannot load ${modulePath}`);
    evaluatedPaths.push(modulePath);
    if (callControl.respondToCall.mock.calls.length === 0) pathsBeforeResponse.push(modulePath);
  });

  appRegistry.startHeadlessTask(1, CALL_TASK_NAME, spamCall);
  await vi.waitFor(() => expect(callControl.finishCall).toHaveBeenCalled(), 30_000);
  return { storage, callControl, reportException, evaluatedPaths, pathsBeforeResponse };
}

describe("the release bundle", () => {
  it("compiles to Hermes bytecode", () => {
    expect(readFileSync(bundle.bytecodePath).readBigUInt64LE()).toBe(HERMES_MAGIC_NUMBER);
  });

  it("holds the screens and the call handler", () => {
    expect(listModulePaths(bundle)).toEqual(
      expect.arrayContaining(["/app/_layout.tsx", "/lib/calls/handle-call.ts"]),
    );
  });

  it("holds nothing from dev/ or tests/", () => {
    expect(listModulePaths(bundle).filter((path) => /^\/(dev|tests)\//.test(path))).toEqual([]);
  });

  it("does not hold the dev unlock key", () => {
    expect(readFileSync(bundle.scriptPath).includes(DEV_UNLOCK_PUBLIC_KEY)).toBe(false);
  });
});

describe("the headless task in a cold process", () => {
  let result;

  beforeAll(async () => {
    result = await runSpamCall();
  });

  it("blocks a spam call", () => {
    expect(result.callControl.respondToCall.mock.calls).toEqual([
      ["request-1", { action: "block" }],
    ]);
  });

  it("stores the spam entry's hit", async () => {
    expect(await openDatabase(result.storage).loadSpamEntries(() => true)).toMatchObject([
      { hits: 1 },
    ]);
  });

  it("reports no exception", () => {
    expect(result.reportException.mock.calls).toEqual([]);
  });

  it("evaluates no UI module", () => {
    expect(result.evaluatedPaths).toContain("/lib/calls/handle-call.ts");
    expect(result.evaluatedPaths.filter((path) => UI_MODULE_PATTERN.test(path))).toEqual([]);
  });

  it("does not evaluate zod or the date-fns index", () => {
    expect(
      result.evaluatedPaths.filter((path) => /\/zod\/|\/date-fns\/index\./.test(path)),
    ).toEqual([]);
  });

  it("responds before it loads a device library that the rules do not need", () => {
    const libraryPattern = /\/expo-(notifications|contacts|calendar|localization)\//;

    expect(result.pathsBeforeResponse.filter((path) => libraryPattern.test(path))).toEqual([]);
  });
});

describe("the headless task with a question", () => {
  it("applies the answer that the notification's button gives", async () => {
    const condition = buildCondition("question", {
      params: { text: "Block it?", defaultAnswer: false },
    });

    const { callControl } = await runSpamCall({ condition });

    expect(callControl.respondToCall.mock.calls).toEqual([["request-1", { action: "block" }]]);
  });
});

describe("the headless task with a module that throws while loading", () => {
  it.each([
    "/lib/calls/handle-call.ts",
    "/lib/storage/database.ts",
    "/lib/phone/libphonenumber.ts",
  ])("finishes the call before the failure of %s ends the process", async (failingModulePath) => {
    const { callControl, reportException } = await runSpamCall({ failingModulePath });

    expect(callControl.finishCall).toHaveBeenCalledWith("request-1");
    expect(callControl.finishCall).toHaveBeenCalledBefore(reportException);
  });
});
