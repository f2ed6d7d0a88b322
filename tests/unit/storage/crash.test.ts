import { describe, expect, it } from "vitest";
import { millisecondsInDay } from "date-fns/constants";

import type { ActivePeriod } from "@/lib/services/call-control";
import { buildRuleMirror } from "@/lib/storage/rule-mirror";
import {
  buildBatch,
  buildDistinctRule,
  buildEventAt,
  buildPatterns,
  readAllEvents,
  readSpamEntries,
  START_MS,
  startTestApp,
  type TestApp,
} from "@/tests/support/storage-device";

const CALLER = "+31900123456";
const OLD_CALLER = "+31612345678";
const PAUSE = {
  from: new Date(START_MS).toISOString(),
  until: new Date(START_MS + millisecondsInDay).toISOString(),
};

const getRuleIds = ({ stores }: TestApp) => stores.rules.getState().rules.map(({ id }) => id);

const OPERATIONS: Record<string, (app: TestApp) => Promise<unknown>> = {
  "saving a rule": ({ stores }) =>
    stores.rules.getState().addRule(buildDistinctRule(9, { direction: "outgoing" })),
  "moving a rule to the other direction": (app) =>
    app.stores.rules
      .getState()
      .updateRule(getRuleIds(app)[0], buildDistinctRule(1, { direction: "outgoing" })),
  "disabling the rules": (app) =>
    app.stores.rules.getState().setRulesEnabled(getRuleIds(app), false),
  reordering: (app) =>
    app.stores.rules.getState().reorderRules("incoming", getRuleIds(app).reverse()),
  "importing a list that spans several rows": ({ stores }) =>
    stores.imports.importBatch(
      buildBatch({ definitions: [buildDistinctRule(9)], patterns: buildPatterns(2_000) }),
    ),
  "removing a pack": ({ stores }) => stores.imports.removePack("pack"),
  "logging a call": ({ database }) =>
    database.recordCall(buildEventAt(START_MS + 1, { id: "new", number: CALLER }), "+31900*"),
  purging: ({ device, database }) => {
    device.epochMs += 20 * millisecondsInDay;
    return database.runMaintenance();
  },
  "clearing the history": ({ stores }) => stores.history.getState().clearHistory(),
  "resuming paused rules": ({ database }) => database.updateSettings({ pause: null }),
  unlocking: ({ stores }) => stores.license.getState().unlockLicense("token"),
};

async function startPopulatedApp() {
  const app = await startTestApp();
  const definitions = [buildDistinctRule(1), buildDistinctRule(2)];
  await app.stores.imports.importBatch(
    buildBatch({ definitions, patterns: ["+31900*"], sourcePackId: "pack" }),
  );
  await app.database.updateSettings({ pause: PAUSE });
  await app.database.recordCall(
    buildEventAt(START_MS - 80 * millisecondsInDay, { id: "old", number: OLD_CALLER }),
    null,
  );
  await app.database.recordCall(
    buildEventAt(START_MS, { id: "recent", number: CALLER }),
    "+31900*",
  );
  return app;
}

async function readState({ device }: TestApp) {
  const database = device.startDatabase();
  return {
    configuration: await database.loadConfiguration(),
    matches: [
      await database.findSpamPattern(CALLER),
      await database.findSpamPattern("+31201000000"),
    ],
    spamEntries: await readSpamEntries(database),
    events: await readAllEvents(database),
    activities: [
      await database.getNumberActivity(CALLER),
      await database.getNumberActivity(OLD_CALLER),
    ],
  };
}

/** One app per write of the operation, in which that write and all later ones never happened. */
async function crashAtEveryWrite(runOperation: (app: TestApp) => Promise<unknown>) {
  const crashedApps: TestApp[] = [];
  for (let crashIndex = 0; ; crashIndex += 1) {
    const app = await startPopulatedApp();
    let writeCount = 0;
    app.device.beforeWrite = () => {
      if (writeCount++ >= crashIndex) throw new Error("process killed");
    };
    await Promise.allSettled([runOperation(app)]);
    app.device.allowWrites();
    if (writeCount <= crashIndex) return { crashedApps, completedApp: app };
    crashedApps.push(app);
  }
}

function isActiveAt(periods: ActivePeriod[], epochMs: number) {
  return periods.some(({ from, until }) => epochMs >= (from ?? 0) && epochMs < (until ?? Infinity));
}

describe.each(Object.entries(OPERATIONS))("a crash while %s", (_, runOperation) => {
  it("leaves the old or the new state", async () => {
    const oldState = await readState(await startPopulatedApp());
    const { crashedApps, completedApp } = await crashAtEveryWrite(runOperation);
    const newState = await readState(completedApp);

    expect(newState).not.toEqual(oldState);
    expect(crashedApps).not.toHaveLength(0);
    for (const app of crashedApps) {
      expect([oldState, newState]).toContainEqual(await readState(app));
    }
  });

  it("leaves no mirror that skips an active rule", async () => {
    const sampleTimes = [-1, 0.5, 2, 40].map((dayCount) => START_MS + dayCount * millisecondsInDay);

    for (const app of (await crashAtEveryWrite(runOperation)).crashedApps) {
      const required = buildRuleMirror((await readState(app)).configuration);
      for (const direction of ["incoming", "outgoing"] as const) {
        const actual = app.device.mirror![direction];
        const skippedTimes = sampleTimes.filter(
          (time) =>
            isActiveAt(required[direction].activePeriods, time) &&
            !isActiveAt(actual.activePeriods, time),
        );
        expect(actual.ruleIds).toEqual(expect.arrayContaining(required[direction].ruleIds));
        expect(skippedTimes).toEqual([]);
      }
    }
  });

  it("leaves nothing stale after maintenance", async () => {
    for (const app of (await crashAtEveryWrite(runOperation)).crashedApps) {
      await app.device.startDatabase().runMaintenance();
      const { configuration, matches } = await readState(app);

      expect(app.device.mirror).toEqual(buildRuleMirror(configuration));
      expect(Object.values(await app.device.readRows())).not.toContain("null");
      app.device.deleteStorage();
      expect(await readState(app)).toMatchObject({ configuration, matches });
    }
  });
});
