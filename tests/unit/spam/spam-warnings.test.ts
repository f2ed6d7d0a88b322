import { describe, expect, it } from "vitest";

import { buildPermissions } from "@/dev/fakes/device-state";
import { MAX_LIST_FILE_BYTES } from "@/constants/limits";
import type { Rule } from "@/lib/rules/types";
import {
  describeCoveredContacts,
  listCoveredContactNames,
  normalizeContacts,
} from "@/lib/spam/covered-contacts";
import { readListText } from "@/lib/spam/import-preview";
import { buildSpamRule, isWorkingSpamRule } from "@/lib/spam/spam-rule";
import { buildAction, buildCondition, buildRule } from "@/tests/support/builders";

describe("covered contacts", () => {
  it("names a contact once, in whatever form its numbers are saved", async () => {
    const contacts = await normalizeContacts(
      [
        { id: "1", name: "Mum", numbers: ["06 23456789", "0031 6 23400000"] },
        { id: "2", name: "Dentist", numbers: ["020 555 0188"] },
      ],
      "NL",
    );

    expect(listCoveredContactNames(contacts, ["+316234*", "+3120555018"])).toEqual(["Mum"]);
  });

  it("names three contacts and counts the rest", () => {
    expect(describeCoveredContacts(["Mum", "Dad", "Dentist", "Garage", "School"])).toBe(
      "Covers 5 saved contacts: Mum, Dad, Dentist and 2 others.",
    );
  });
});

describe("spam rules", () => {
  const withoutContacts = buildPermissions(["contacts"]);
  const conditions = [buildCondition("inSpamList"), buildCondition("notInContacts")];

  it.each<[string, Partial<Rule>]>([
    ["is off", { enabled: false }],
    ["is for outgoing calls", { direction: "outgoing" }],
    ["only logs", { actions: [buildAction("logOnly")] }],
    ["negates the list", { conditions: [buildCondition("inSpamList", { negate: true })] }],
    ["lacks a permission", { conditions }],
  ])("does not count a rule that %s as working", (_name, overrides) => {
    expect(isWorkingSpamRule(buildRule(overrides), withoutContacts)).toBe(false);
  });

  it("counts a rule as working when the list alone can match it", () => {
    const rule = buildRule({ conditions, matchMode: "any" });

    expect(isWorkingSpamRule(rule, withoutContacts)).toBe(true);
  });

  it("suggests no contacts condition without the contacts permission", () => {
    expect(buildSpamRule(withoutContacts).conditions).toMatchObject([{ type: "inSpamList" }]);
  });
});

it("refuses an oversized list file before reading it", async () => {
  const readText = () => Promise.reject(new Error("readText must not be called"));

  const reading = readListText({ name: "list.csv", sizeBytes: MAX_LIST_FILE_BYTES + 1, readText });

  await expect(reading).rejects.toThrow("larger than 5 MB");
});
