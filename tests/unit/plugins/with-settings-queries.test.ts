import { describe, expect, it } from "vitest";

import { addSettingsQueries } from "@/plugins/with-settings-queries";

const browserQuery = {
  intent: [{ action: [{ $: { "android:name": "android.intent.action.VIEW" } }] }],
};

describe("addSettingsQueries", () => {
  it("keeps the template's queries", () => {
    expect(addSettingsQueries([browserQuery])[0]).toEqual(browserQuery);
  });

  it("changes nothing on a second prebuild", () => {
    const firstResult = addSettingsQueries([browserQuery]);

    expect(addSettingsQueries(firstResult)).toEqual(firstResult);
  });
});
