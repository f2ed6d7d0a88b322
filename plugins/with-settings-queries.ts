import { type AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

import { SETTINGS_ACTIONS } from "../lib/platform/settings-actions";

type ManifestQuery = AndroidConfig.Manifest.ManifestQuery;

export function addSettingsQueries(queries: ManifestQuery[]): ManifestQuery[] {
  const declaredActions = queries
    .flatMap((query) => query.intent ?? [])
    .flatMap((intent) => intent.action ?? [])
    .map((action) => action.$["android:name"]);
  const intents = Object.values(SETTINGS_ACTIONS)
    .filter((action) => !declaredActions.includes(action))
    .map((action) => ({ action: [{ $: { "android:name": action } }] }));
  return intents.length > 0 ? [...queries, { intent: intents }] : queries;
}

/** `Linking.sendIntent` resolves its intent first, which Android 11 allows only for visible apps. */
export const withSettingsQueries: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    manifest.queries = addSettingsQueries(manifest.queries);
    return modConfig;
  });
