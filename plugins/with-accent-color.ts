import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColorsNight,
  withAndroidStyles,
} from "expo/config-plugins";

import { palettes } from "../theme.config";

/** The time picker and text selection handles use the theme's accent, which defaults to teal. */
export const withAccentColor: ConfigPlugin = (config) => {
  const configWithAccent = withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: "colorAccent",
      value: "@color/colorPrimary",
    });
    return modConfig;
  });

  return withAndroidColorsNight(configWithAccent, (modConfig) => {
    modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
      name: "colorPrimary",
      value: palettes.dark.primary,
    });
    return modConfig;
  });
};
