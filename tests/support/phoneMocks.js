import { jest } from "@jest/globals";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("./memoryStorage").createMemoryStorage(),
);
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () => ({}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () => ({}));
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker",
  () => ({}),
);
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker",
  () => ({}),
);

// The preset's ScrollView has nothing behind these methods.
for (const method of ["getNativeScrollRef", "getScrollResponder"]) {
  require("react-native").ScrollView.prototype[method] = function () {
    return this;
  };
}
