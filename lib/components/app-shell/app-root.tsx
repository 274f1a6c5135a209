import { ExpoRoot } from "expo-router";
import { type ReactNode, useEffect } from "react";

import { RuntimeContext } from "@/lib/contexts/runtime-context";
import { useAppStartup } from "@/lib/hooks/use-app-startup";
import { logFailure } from "@/lib/log";
import type { AppServices } from "@/lib/runtime/app-services";

import { loadDeferredComponents } from "./deferred-components";
import { routeContext } from "./route-context";
import { SystemThemeProvider } from "./system-theme-provider";

/** The root component of both entry points. */
export function AppRoot({ services }: { services: AppServices }): ReactNode {
  const runtime = useAppStartup(services);
  // Creating the element evaluates expo-router while the fonts and the stored state are being read.
  const routes = <ExpoRoot context={routeContext} />;

  useEffect(() => {
    // What the first screen does not need is loaded once that screen is drawn.
    const timer = setTimeout(() => {
      runtime?.packs.loadActivePack().then(loadDeferredComponents).catch(logFailure("Loading the other screens"));
    });
    return () => clearTimeout(timer);
  }, [runtime]);

  return (
    <SystemThemeProvider>{runtime && <RuntimeContext value={runtime}>{routes}</RuntimeContext>}</SystemThemeProvider>
  );
}
