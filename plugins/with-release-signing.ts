import { type ConfigPlugin, withAppBuildGradle } from "expo/config-plugins";

const RELEASE_SIGNING_CONFIG = `
        release {
            // Without these Gradle properties, a release build fails. See docs/android-build.md.
            if (findProperty('RINGRULE_KEYSTORE_FILE')) {
                storeFile file(findProperty('RINGRULE_KEYSTORE_FILE'))
                storePassword findProperty('RINGRULE_KEYSTORE_PASSWORD')
                keyAlias findProperty('RINGRULE_KEY_ALIAS')
                keyPassword findProperty('RINGRULE_KEY_PASSWORD')
            }
        }`;

const SIGNING_CONFIGS_PATTERN = /signingConfigs \{/;
const RELEASE_DEBUG_KEY_PATTERN = /(release \{)[^{}]*?(\n *signingConfig signingConfigs\.)debug/;

/** Expo's template signs releases with its debug key, which is public. */
export function addReleaseSigning(buildGradle: string): string {
  if (buildGradle.includes(RELEASE_SIGNING_CONFIG)) return buildGradle;
  if (!SIGNING_CONFIGS_PATTERN.test(buildGradle) || !RELEASE_DEBUG_KEY_PATTERN.test(buildGradle)) {
    throw new Error("app/build.gradle has no release build type that uses signingConfigs.debug");
  }
  return buildGradle
    .replace(RELEASE_DEBUG_KEY_PATTERN, "$1$2release")
    .replace(SIGNING_CONFIGS_PATTERN, `$&${RELEASE_SIGNING_CONFIG}`);
}

export const withReleaseSigning: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (modConfig) => {
    modConfig.modResults.contents = addReleaseSigning(modConfig.modResults.contents);
    return modConfig;
  });
