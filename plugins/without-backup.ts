import path from "node:path";

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from "expo/config-plugins";

const RULES_RESOURCE_NAME = "data_extraction_rules";

/** Excluding "root" does not exclude the domains below it. */
const STORAGE_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

const exclusions = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: "." } })) };

/** From Android 12, `allowBackup: false` no longer stops a device-to-device transfer of the history. */
export const withoutBackup: ConfigPlugin = (config) => {
  const configWithManifest = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:fullBackupContent"] = "false";
    application.$["android:dataExtractionRules"] = `@xml/${RULES_RESOURCE_NAME}`;
    return modConfig;
  });

  return withDangerousMod(configWithManifest, [
    "android",
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      await XML.writeXMLAsync({
        path: path.join(resourceDirectory, "xml", `${RULES_RESOURCE_NAME}.xml`),
        xml: {
          "data-extraction-rules": { "cloud-backup": exclusions, "device-transfer": exclusions },
        },
      });
      return modConfig;
    },
  ]);
};
