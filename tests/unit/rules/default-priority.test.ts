import { describe, expect, it } from "vitest";

import { shouldInsertFirst } from "@/lib/rules/default-priority";
import { buildAction, buildCondition, buildRuleDefinition } from "@/tests/support/builders";

function buildOutgoingDefinition(condition, actionType) {
  return buildRuleDefinition({
    direction: "outgoing",
    conditions: [condition],
    actions: [buildAction(actionType)],
  });
}

describe("a new outgoing rule", () => {
  it.each(["contactIs", "inGroup"])("goes first when it chooses a SIM by %s", (type) => {
    expect(shouldInsertFirst(buildOutgoingDefinition(buildCondition(type), "chooseSim"))).toBe(
      true,
    );
  });

  it("goes last when it chooses a SIM by Wi-Fi network", () => {
    const condition = buildCondition("wifiConnected");

    expect(shouldInsertFirst(buildOutgoingDefinition(condition, "chooseSim"))).toBe(false);
  });

  it("goes last when it chooses a SIM for everyone outside a group", () => {
    const condition = buildCondition("inGroup", { negate: true });

    expect(shouldInsertFirst(buildOutgoingDefinition(condition, "chooseSim"))).toBe(false);
  });

  it.each(["addHidePrefix", "allow"])("goes last with the action %s for a contact", (type) => {
    expect(shouldInsertFirst(buildOutgoingDefinition(buildCondition("contactIs"), type))).toBe(
      false,
    );
  });
});
