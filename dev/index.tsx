import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import { AppRoot } from "@/lib/components/app-shell/app-root";
import { phoneFileStore } from "@/lib/files/phone-file-store";
import type { AppServices } from "@/lib/runtime/app-services";

import { browserFileStore } from "./browser-file-store";
import { fakeBillingService } from "./fake-billing-service";
import { getDevelopmentServerUrl } from "./server-url";

const services: AppServices = {
  serverUrl: getDevelopmentServerUrl(),
  fileStore: Platform.OS === "web" ? browserFileStore : phoneFileStore,
  billing: fakeBillingService,
};

registerRootComponent(() => <AppRoot services={services} />);
