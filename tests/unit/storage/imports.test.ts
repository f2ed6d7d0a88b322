import { describe, expect, it } from "vitest";

import { getRuleFingerprint } from "@/lib/rules/fingerprint";
import { buildAction, buildCondition, buildRuleDefinition } from "@/tests/support/builders";
import {
  buildBatch,
  buildDistinctRule,
  buildPatterns,
  startTestApp,
} from "@/tests/support/storage-device";

describe("getRuleFingerprint", () => {
  const buildContacts = (contactIds: string[], overrides = {}) =>
    buildCondition("contactIs", { params: { contactIds }, ...overrides });
  const rule = buildRuleDefinition({
    conditions: [buildContacts(["a", "b"]), buildCondition("inSpamList")],
  });

  it("ignores names, ids and order", () => {
    const contacts = buildContacts(["b", "a"], { displayNames: { a: "Mum" } });
    const other = buildRuleDefinition({
      name: "Other",
      conditions: [buildCondition("inSpamList"), contacts],
    });

    expect(getRuleFingerprint(other)).toBe(getRuleFingerprint(rule));
  });

  it.each([
    ["direction", { direction: "outgoing" }],
    ["match mode", { matchMode: "any" }],
    ["action", { actions: [buildAction("reject")] }],
    ["parameter", { conditions: [buildContacts(["a"]), rule.conditions[1]] }],
    ["negation", { conditions: [buildContacts(["a", "b"], { negate: true }), rule.conditions[1]] }],
  ])("differs for another %s", (_, overrides) => {
    expect(getRuleFingerprint({ ...rule, ...overrides })).not.toBe(getRuleFingerprint(rule));
  });
});

it("skips items that are stored already or repeat within the batch", async () => {
  const { stores } = await startTestApp();
  await stores.imports.importBatch(
    buildBatch({ definitions: [buildDistinctRule(1)], patterns: ["+31800*"] }),
  );
  const definitions = [1, 2, 2].map((index) => buildDistinctRule(index));

  const result = await stores.imports.importBatch(
    buildBatch({ definitions, patterns: ["+31800*", "+31900*", "+31900*"] }),
  );

  expect(result.duplicates).toMatchObject({ rules: { length: 2 }, spamEntries: { length: 2 } });
  expect(stores.rules.getState().rules).toMatchObject([{ name: "Rule 1" }, { name: "Rule 2" }]);
  expect(stores.spam.getState().entries).toHaveLength(2);
});

it("writes nothing for a preview", async () => {
  const { device, stores } = await startTestApp();
  device.writtenLength = 0;

  const plan = await stores.imports.previewImport(buildBatch({ patterns: ["+31900*"] }));

  expect(plan.additions.spamEntries).toHaveLength(1);
  expect(device.writtenLength).toBe(0);
});

it("adds no rule when the spam entries exceed the limit", async () => {
  const { stores } = await startTestApp();
  const batch = buildBatch({ definitions: [buildDistinctRule(1)], patterns: buildPatterns(5_001) });

  await expect(stores.imports.importBatch(batch)).rejects.toThrow("1 entry over the limit");
  expect(stores.rules.getState().rules).toEqual([]);
});

it("says by how many rules a batch exceeds the limit", async () => {
  const { stores } = await startTestApp();
  const definitions = Array.from({ length: 502 }, (_, index) => buildDistinctRule(index));

  const { limitMessage } = await stores.imports.previewImport(buildBatch({ definitions }));

  expect(limitMessage).toContain("2 rules over the limit");
});

it("removes only the items of the given pack", async () => {
  const { stores } = await startTestApp();
  await stores.imports.importBatch(
    buildBatch({
      definitions: [buildDistinctRule(1)],
      patterns: ["+31800*"],
      sourcePackId: "pack",
    }),
  );
  await stores.imports.importBatch(
    buildBatch({ definitions: [buildDistinctRule(2)], patterns: ["+31900*"] }),
  );

  await stores.imports.removePack("pack");

  expect(stores.rules.getState().rules).toMatchObject([{ name: "Rule 2", priority: 0 }]);
  expect(stores.spam.getState().entries).toMatchObject([{ normalized: "+31900*" }]);
});
