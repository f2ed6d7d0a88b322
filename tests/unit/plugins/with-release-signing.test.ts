import { describe, expect, it } from "vitest";

import { addReleaseSigning } from "@/plugins/with-release-signing";

const buildGradle = `android {
    signingConfigs {
        debug {
            storeFile file('debug.keystore')
        }
    }
    buildTypes {
        debug {
            signingConfig signingConfigs.debug
        }
        release {
            // A comment
            signingConfig signingConfigs.debug
        }
    }
}`;

describe("addReleaseSigning", () => {
  it("leaves the debug key to the debug build type only", () => {
    expect(addReleaseSigning(buildGradle).match(/signingConfigs\.\w+/g)).toEqual([
      "signingConfigs.debug",
      "signingConfigs.release",
    ]);
  });

  it("changes nothing on a second prebuild", () => {
    const firstResult = addReleaseSigning(buildGradle);

    expect(addReleaseSigning(firstResult)).toBe(firstResult);
  });

  it("throws when the template has another shape", () => {
    const changedTemplate = buildGradle.replaceAll("signingConfig ", "signingConfig = ");

    expect(() => addReleaseSigning(changedTemplate)).toThrow("no release build type");
  });
});
