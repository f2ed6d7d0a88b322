const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "nativewind",
  "standard-navigation",
  "nanoid",
  "@noble",
  "@scure",
];

/** @type {import("jest").Config} */
module.exports = {
  preset: "jest-expo/android",
  testMatch: ["<rootDir>/tests/{screens,platform}/**/*.test.{ts,tsx}"],
  setupFilesAfterEnv: ["<rootDir>/tests/screens/setup.ts"],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
  moduleNameMapper: {
    "\\.css$": "<rootDir>/tests/screens/empty-stylesheet.js",
    "^@/(.*)$": "<rootDir>/$1",
    // The prebuilt module has no worklet transform, which Reanimated's hooks need.
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable",
  },
  // A suite's first render includes transforming the modules that it loads.
  testTimeout: 120_000,
  maxWorkers: 2,
};
