import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withGradleProperties,
  withPlugins,
} from "expo/config-plugins";

import { withAccentColor } from "./with-accent-color";
import { withoutBackup } from "./without-backup";
import { withReleaseSigning } from "./with-release-signing";
import { withSettingsQueries } from "./with-settings-queries";

/** AsyncStorage's default of 6 MB holds less than a year of history. */
const STORAGE_CAP_MB = 100;

const FIREBASE_SWITCHES = [
  "firebase_messaging_auto_init_enabled",
  "firebase_analytics_collection_enabled",
  "firebase_data_collection_default_enabled",
];

const withStorageCap: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(STORAGE_CAP_MB),
    );
    return modConfig;
  });

/** expo-notifications bundles Firebase Messaging, which must never register this phone. */
const withoutFirebaseAutoInit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const name of FIREBASE_SWITCHES) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, "false");
    }
    return modConfig;
  });

/** The changes to the Android project that app.config.ts has no field for. */
const withRingrule: ConfigPlugin = (config) =>
  withPlugins(config, [
    withAccentColor,
    withoutBackup,
    withoutFirebaseAutoInit,
    withReleaseSigning,
    withSettingsQueries,
    withStorageCap,
  ]);

export default withRingrule;
