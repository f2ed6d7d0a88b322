import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { describe, expect, it, onTestFinished } from "vitest";

import { runScenario } from "@/dev/scenarios/run-scenario";
import { parseScenarios } from "@/dev/scenarios/schema";
import { buildAction, buildCondition, buildRuleDefinition } from "@/tests/support/builders";

const NUMBER = "+31612345678";
const INCOMING_CALL = { direction: "incoming", number: NUMBER };
const OUTGOING_CALL = { direction: "outgoing", number: "0612345678" };
const COMMAND_TIMEOUT_MS = 60_000;

function buildSimpleRule(direction, conditionType, actionType) {
  return buildRuleDefinition({
    name: actionType,
    direction,
    conditions: [buildCondition(conditionType)],
    actions: [buildAction(actionType)],
  });
}

function simulateScenario(fields) {
  const [scenario] = parseScenarios([{ homeRegion: "NL", ...fields }]);
  return runScenario(scenario);
}

function runCommand(fileText) {
  const directory = mkdtempSync(path.join(tmpdir(), "ringrule-"));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const filePath = path.join(directory, "scenarios.json");
  writeFileSync(filePath, fileText);
  return spawnSync("npm", ["run", "--silent", "simulate", "--", filePath], { encoding: "utf8" });
}

describe("a scenario", () => {
  it("keeps its rules in the order given", async () => {
    const rules = ["block", "allow"].map((type) => buildSimpleRule("incoming", "anyCall", type));
    const { calls } = await simulateScenario({ rules, calls: [INCOMING_CALL] });
    expect(calls[0].outcome).toBe("blocked");
  });

  it("reports its spam entries in the order given, with their hits", async () => {
    const { spamEntries } = await simulateScenario({
      spamPatterns: ["0900*", "06123*"],
      rules: [buildRuleDefinition()],
      calls: [INCOMING_CALL, INCOMING_CALL],
    });
    expect(spamEntries).toEqual([
      { normalized: "+31900*", hits: 0 },
      { normalized: "+316123*", hits: 2 },
    ]);
  });

  it.each([
    [[], `#31#${NUMBER}`],
    [[false], NUMBER],
  ])("with the answers %j dials %s", async (answers, dialedNumber) => {
    const rules = [buildSimpleRule("outgoing", "question", "addHidePrefix")];
    const { calls } = await simulateScenario({ rules, calls: [{ ...OUTGOING_CALL, answers }] });
    expect(calls[0].dialedNumber).toBe(dialedNumber);
  });

  it("applies the default answer to an incoming call", async () => {
    const rules = [buildSimpleRule("incoming", "question", "reject")];
    const { calls } = await simulateScenario({ rules, calls: [INCOMING_CALL] });
    expect(calls[0].outcome).toBe("rejected");
  });

  it("lets a call override the scenario's Wi-Fi network", async () => {
    const { calls } = await simulateScenario({
      wifiSsid: "Office",
      rules: [buildSimpleRule("incoming", "wifiConnected", "silence")],
      calls: [{ ...INCOMING_CALL, wifiSsid: null }, INCOMING_CALL],
    });
    expect(calls.map(({ outcome }) => outcome)).toEqual(["allowed", "silenced"]);
  });

  it("still applies its rules after the trial would have ended", async () => {
    const { calls } = await simulateScenario({
      rules: [buildSimpleRule("incoming", "anyCall", "block")],
      calls: ["2027-01-11T10:00:00", "2027-06-11T10:00:00"].map((startedAt) => ({
        ...INCOMING_CALL,
        startedAt,
      })),
    });
    expect(calls[1].outcome).toBe("blocked");
  });

  it("reports a call that the app never saw as allowed", async () => {
    const { calls } = await simulateScenario({
      deniedPermissions: ["callRedirection"],
      rules: [buildSimpleRule("outgoing", "anyCall", "addHidePrefix")],
      calls: [OUTGOING_CALL],
    });
    expect(calls).toEqual([
      { outcome: "allowed", ruleName: "", dialedNumber: "0612345678", simSubscriptionId: 1 },
    ]);
  });

  it("is refused with the path of an invalid pattern", () => {
    expect(() => parseScenarios([{ homeRegion: "NL", spamPatterns: ["+1*"], calls: [] }])).toThrow(
      /Scenario \[0\].*At least 3 digits.*spamPatterns\[0\]/s,
    );
  });
});

describe("the simulate command", { timeout: COMMAND_TIMEOUT_MS }, () => {
  it("prints only the results, also for a file with a byte order mark", () => {
    const rules = [buildSimpleRule("outgoing", "anyCall", "chooseSim")];
    const scenarios = [{ homeRegion: "NL", rules, calls: [OUTGOING_CALL] }];

    const { stdout } = runCommand(`\uFEFF${JSON.stringify(scenarios)}`);

    const call = { outcome: "modified", ruleName: "chooseSim", dialedNumber: NUMBER };
    expect(JSON.parse(stdout)).toEqual([
      { calls: [{ ...call, simSubscriptionId: 2 }], spamEntries: [] },
    ]);
  });

  it("fails on a file that is not JSON", () => {
    expect(runCommand("[{")).toMatchObject({
      status: 1,
      stdout: "",
      stderr: expect.stringContaining("Invalid JSON"),
    });
  });
});
