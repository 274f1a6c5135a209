import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";

import type { AppServices } from "@/lib/runtime/app-services";

import { routeContext } from "./route-context";
import { RuntimeProvider } from "./runtime-provider";
import { SystemThemeProvider } from "./system-theme-provider";

/** The root component of both entry points. */
export function AppRoot({ services }: { services: AppServices }): ReactElement {
  return (
    <SystemThemeProvider>
      <RuntimeProvider services={services}>
        <ExpoRoot context={routeContext} />
      </RuntimeProvider>
    </SystemThemeProvider>
  );
}
