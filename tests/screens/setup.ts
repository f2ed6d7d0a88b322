import "react-native-gesture-handler/jestSetup";

// These libraries need native code, so each is replaced by the mock that it publishes.
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

/** From react-native-modal and react-native-draggable-flatlist. Every other warning is printed. */
const LIBRARY_WARNINGS =
  /^InteractionManager has been deprecated|is using an outdated JSX transform/;

const printWarning = console.warn;
console.warn = (message, ...values) => {
  if (!LIBRARY_WARNINGS.test(String(message))) printWarning(message, ...values);
};
