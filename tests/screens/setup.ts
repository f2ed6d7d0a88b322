import "react-native-gesture-handler/jestSetup";

// These libraries need native code, so each is replaced by the mock that it publishes.
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
