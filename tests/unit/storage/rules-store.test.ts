import { expect, it } from "vitest";

import { buildAction, buildCondition, buildRuleDefinition } from "@/tests/support/builders";
import { buildBatch, buildDistinctRule, startTestApp } from "@/tests/support/storage-device";

async function startWithRules(ruleCount: number) {
  const app = await startTestApp();
  const definitions = Array.from({ length: ruleCount }, (_, index) => buildDistinctRule(index));
  const { addedRuleIds } = await app.stores.imports.importBatch(buildBatch({ definitions }));
  const listRules = () =>
    app.stores.rules.getState().rules.map(({ priority, name }) => `${priority}: ${name}`);
  return { ...app, ...app.stores.rules.getState(), ids: addedRuleIds, listRules };
}

it("adds a rule last", async () => {
  const { addRule, listRules } = await startWithRules(1);

  await addRule(buildDistinctRule(7));

  expect(listRules()).toEqual(["0: Rule 0", "1: Rule 7"]);
});

it("adds an incoming allow rule first", async () => {
  const { addRule, listRules } = await startWithRules(1);

  await addRule(buildDistinctRule(7, { actions: [buildAction("allow")] }));

  expect(listRules()).toEqual(["0: Rule 7", "1: Rule 0"]);
});

it("normalizes a rule's pattern for the home region", async () => {
  const { addRule } = await startWithRules(0);
  const conditions = [buildCondition("numberMatches", { params: { pattern: "0900*" } })];

  const rule = await addRule(buildRuleDefinition({ conditions }));

  expect(rule.conditions[0].params).toEqual({ pattern: "+31900*" });
});

it("refuses an invalid rule with the schema's message", async () => {
  const { addRule } = await startWithRules(0);

  await expect(addRule(buildRuleDefinition({ name: " " }))).rejects.toThrow("Enter a name");
});

it("refuses rule 501", async () => {
  const { addRule } = await startWithRules(500);

  await expect(addRule(buildDistinctRule(500))).rejects.toThrow("up to 500 rules");
});

it("keeps an edited rule's position and switch", async () => {
  const { ids, setRulesEnabled, updateRule } = await startWithRules(3);
  await setRulesEnabled([ids[1]], false);

  const rule = await updateRule(ids[1], buildDistinctRule(7));

  expect(rule).toMatchObject({ id: ids[1], name: "Rule 7", priority: 1, enabled: false });
});

it("clears the review mark of an edited rule", async () => {
  const { stores, updateRule } = await startWithRules(0);
  const batch = buildBatch({ definitions: [buildDistinctRule(1)] });
  batch.rules[0].needsReview = true;
  const { addedRuleIds } = await stores.imports.importBatch(batch);

  expect((await updateRule(addedRuleIds[0], buildDistinctRule(1))).needsReview).toBe(false);
});

it("renumbers both directions when a rule changes direction", async () => {
  const { ids, updateRule, listRules } = await startWithRules(2);

  await updateRule(ids[0], buildDistinctRule(0, { direction: "outgoing" }));

  expect(listRules()).toEqual(["0: Rule 1", "0: Rule 0"]);
});

it("refuses to edit a deleted rule", async () => {
  const { ids, deleteRule, updateRule } = await startWithRules(1);
  await deleteRule(ids[0]);

  await expect(updateRule(ids[0], buildDistinctRule(0))).rejects.toThrow("has been deleted");
});

it("restores a deleted rule once, at its old position", async () => {
  const { ids, deleteRule, restoreRule, listRules } = await startWithRules(3);
  const rule = await deleteRule(ids[1]);

  await Promise.all([restoreRule(rule), restoreRule(rule)]);

  expect(listRules()).toEqual(["0: Rule 0", "1: Rule 1", "2: Rule 2"]);
});

it("shows a new order before it is stored", async () => {
  const { device, ids, reorderRules, listRules } = await startWithRules(2);
  device.blockWrites();

  void reorderRules("incoming", [ids[1], ids[0]]);

  expect(listRules()).toEqual(["0: Rule 1", "1: Rule 0"]);
});

it("reverts a new order that cannot be stored", async () => {
  const { device, ids, reorderRules, listRules } = await startWithRules(2);
  device.failWrites("multiSet");

  await expect(reorderRules("incoming", [ids[1], ids[0]])).rejects.toThrow("Couldn’t save");

  expect(listRules()).toEqual(["0: Rule 0", "1: Rule 1"]);
});

it("keeps a rule that a new order omits", async () => {
  const { ids, reorderRules, listRules } = await startWithRules(3);

  await reorderRules("incoming", [ids[2], "deleted", ids[0]]);

  expect(listRules()).toEqual(["0: Rule 2", "1: Rule 1", "2: Rule 0"]);
});
