import failOnConsole from "jest-fail-on-console";
import "react-native-gesture-handler/jestSetup";

failOnConsole();

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

jest.mock("react-native-worklets", () => ({
  ...require("react-native-worklets/lib/module/mock"),
  // The library's mock defers the callback, which would update state outside act().
  scheduleOnRN: (callback, ...parameters) => callback(...parameters),
}));
// expo-router's testing library installs the library's mock itself, so that module is extended.
jest.mock("react-native-reanimated/mock", () => require("./mocks/reanimated").reanimatedMock);
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));

jest.mock("react-native/Libraries/Modal/Modal", () => require("./mocks/modal"));
jest.mock("expo-video", () => require("./mocks/expo-video"));
jest.mock("expo-crypto", () => require("./mocks/expo-crypto").expoCryptoMock);
jest.mock("expo-notifications", () => require("./mocks/expo-notifications"));
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));

// FlashList's own setup file is broken in 2.0.2. This viewport fits about 20 rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 1600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 1600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 80 }),
}));
