import { Platform } from "react-native";

import { type AudioPlatform, FakeAudioModule } from "../fake-audio-module";

type NetworkListener = (state: object) => void;

function createDeviceState() {
  return {
    audio: new FakeAudioModule(Platform.OS as AudioPlatform),
    networkListeners: new Set<NetworkListener>(),
    wakeLockTags: new Set<string>(),
    isSplashScreenVisible: true,
  };
}

/** The state behind the mocked native modules. */
export const device = {
  ...createDeviceState(),
  /** Never reset, because expo-navigation-bar caches what it last sent. */
  navigationBar: { isHidden: false, buttonStyle: "dark" },
};

export function resetDevice(): void {
  Object.assign(device, createDeviceState());
}

/** Native modules by name. The JavaScript of their packages runs unmocked. */
export const FAKE_NATIVE_MODULES: Record<string, object> = {
  ExpoKeepAwake: {
    activate: async (tag: string) => device.wakeLockTags.add(tag),
    deactivate: async (tag: string) => device.wakeLockTags.delete(tag),
  },
  ExpoNavigationBar: {
    setHidden: async (isHidden: boolean) => Object.assign(device.navigationBar, { isHidden }),
    setStyle: async (buttonStyle: string) => Object.assign(device.navigationBar, { buttonStyle }),
  },
  ExponentConstants: { executionEnvironment: "bare", manifest: { scheme: "alaverdi", version: "1.0.0" } },
  ExpoNetwork: {
    getNetworkStateAsync: async () => ({ type: "WIFI", isConnected: true, isInternetReachable: true }),
    addListener: (_eventName: string, listener: NetworkListener) => device.networkListeners.add(listener),
  },
  ExpoSplashScreen: {
    preventAutoHideAsync: async () => true,
    hide: () => (device.isSplashScreenVisible = false),
  },
};
