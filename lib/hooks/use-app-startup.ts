import { NotoSansGeorgian_400Regular } from "@expo-google-fonts/noto-sans-georgian/400Regular";
import { NotoSansGeorgian_600SemiBold } from "@expo-google-fonts/noto-sans-georgian/600SemiBold";
import { loadAsync } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";

import { logFailure } from "../log";
import type { AppServices } from "../runtime/app-services";
import { type Runtime, startRuntime } from "../runtime/start-runtime";
import { FONT_FAMILIES } from "../theme";

const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: NotoSansGeorgian_400Regular,
  [FONT_FAMILIES.semibold]: NotoSansGeorgian_600SemiBold,
};

/** Android remounts the root when it recreates the activity, and a second runtime would run a second download. */
const startups = new WeakMap<AppServices, Promise<Runtime>>();

async function startApp(services: AppServices): Promise<Runtime> {
  const [, , runtime] = await Promise.all([
    SplashScreen.preventAutoHideAsync(),
    loadAsync(FONT_SOURCES).catch(logFailure("Loading the fonts")),
    startRuntime(services),
  ]);
  return runtime;
}

function startAppOnce(services: AppServices): Promise<Runtime> {
  const startup = startups.get(services) ?? startApp(services);
  startups.set(services, startup);
  return startup;
}

/**
 * Holds the splash screen until the fonts and the stored state are in, so that no lock flashes for a subscriber.
 * Returns `null` until then.
 */
export function useAppStartup(services: AppServices): Runtime | null {
  const [startup] = useState(() => startAppOnce(services));
  const [runtime, setRuntime] = useState<Runtime | null>(null);

  useEffect(() => {
    void startup.then(setRuntime);
  }, [startup]);

  return runtime;
}
