// Mocks the native code that jest-expo does not, and Metro's `require.context`.

import "react-native-gesture-handler/jestSetup";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { NativeModules } from "react-native";

import { FAKE_NATIVE_MODULES, resetDevice } from "./fake-device";

const expoModulesCore = jest.requireMock("expo-modules-core");
for (const functionName of ["requireNativeModule", "requireOptionalNativeModule"]) {
  const requirePresetMock = expoModulesCore[functionName];
  expoModulesCore[functionName] = (name: string) => FAKE_NATIVE_MODULES[name] ?? requirePresetMock(name);
}

NativeModules.SourceCode.getConstants = () => ({ scriptURL: "file:///main.jsbundle" });
// The test renderer assigns no view tags, and the bottom sheet needs one for its scroll view.
jest.spyOn(jest.requireActual("react-native"), "findNodeHandle", "get").mockReturnValue(() => 1);

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));

jest.mock("expo-audio", () => {
  const { device } = jest.requireActual("./fake-device");
  return { createAudioPlayer: () => device.audio.createPlayer(), setAudioModeAsync: async () => {} };
});

jest.mock("expo-file-system/legacy", () => ({ getFreeDiskStorageAsync: async () => 10 ** 9 }));
// No request leaves the process, and none gets a response.
jest.mock("expo/fetch", () => ({ fetch: jest.fn(() => new Promise(() => {})) }));

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));

jest.mock("@/lib/components/app-shell/route-context", () => {
  const { requireContext } = jest.requireActual("expo-router/internal/testing");
  return { routeContext: requireContext(`${__dirname}/../../app`, true, /\.tsx$/) };
});

process.env.EXPO_PUBLIC_SERVER_URL = "https://server.invalid";
globalThis.fetch = jest.requireMock("expo/fetch").fetch;

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(console, "error");
  jest.spyOn(console, "warn");
  resetDevice();
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.clearAllTimers();
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});
