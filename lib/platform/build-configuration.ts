import Constants from "expo-constants";

/** The `extra` section of app.config.ts. A value that the build does not configure is absent. */
export interface BuildSettings {
  packServerUrl?: string;
  unlockUrl?: string;
  unlockPublicKey?: string;
}

export function readBuildConfiguration(): BuildSettings & { version: string } {
  const settings: BuildSettings | undefined = Constants.expoConfig?.extra;
  return { ...settings, version: Constants.expoConfig?.version ?? "" };
}
