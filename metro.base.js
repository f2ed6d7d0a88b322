const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** Builds the Metro configuration that the app and the dev project share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);

  // Without inlineRequires, the headless call task evaluates NativeWind and other UI modules.
  // experimentalImportSupport, Expo's default, emits a getter for each exported variable, which
  // adds 0.2 MB of bytecode. Without it Babel transforms the imports, as in plain React Native.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: true },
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
