const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** Builds the Metro configuration that the app and the dev project share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);

  // Without inlineRequires, the headless call task evaluates NativeWind and other UI modules.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });

  return withNativeWind(config, {
    input: path.join(__dirname, "global.css"),
    configPath: path.join(projectRoot, "tailwind.config.js"),
    // The native default is 14, which would make the phone differ from the browser preview.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
