import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { AppRoot } from "@/lib/components/app-shell/app-root";
import { phoneFileStore } from "@/lib/files/phone-file-store";
import type { AppServices } from "@/lib/runtime/app-services";

const services: AppServices = {
  // A store build refuses to start without this setting.
  serverUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? "",
  fileStore: phoneFileStore,
  billing: null,
};

registerRootComponent(() => <AppRoot services={services} />);
