const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

const SHIPPED_CODE = [
  "app",
  "components",
  "hooks",
  "constants",
  "lib",
  "modules",
  "plugins",
  "server",
];

const DEVICE_APIS = {
  regex:
    "^(expo-(?!(router|font|splash-screen|status-bar)(/|$))|@react-native-async-storage/|@/modules/)",
  message: "Only lib/platform imports device APIs. Use a service from lib/services.",
};

const REACT_NATIVE = {
  regex: "^(react-native|nativewind|expo$|expo-router|@expo/|@react-navigation/)",
  message: "Domain code in lib/ imports no React Native.",
};

function restrictImports(files, patterns, ignores = []) {
  return { files, ignores, rules: { "no-restricted-imports": ["error", { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores([
    "android",
    "**/dist",
    "**/.expo",
    "coverage",
    "playwright-report",
    "test-results",
    ".ci/tools",
  ]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/no-explicit-any": "error" },
  },
  {
    rules: {
      // It flags documented usage such as fc.assert and Papa.parse.
      "import/no-named-as-default-member": "off",
      "import/no-restricted-paths": [
        "error",
        {
          basePath: __dirname,
          zones: [
            { target: [...SHIPPED_CODE, "index.ts"], from: ["dev", "tests", "benchmarks"] },
            { target: "components", from: "app" },
            { target: "hooks", from: ["app", "components"] },
            { target: ["lib", "constants"], from: ["app", "components", "hooks"] },
          ],
        },
      ],
    },
  },
  restrictImports(["{app,components,hooks}/**"], [DEVICE_APIS]),
  restrictImports(["lib/**"], [DEVICE_APIS, REACT_NATIVE], ["lib/platform/**"]),
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  // Jest hoists mock factories above imports, so they load modules with require().
  {
    files: ["tests/{screens,platform}/**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
]);
