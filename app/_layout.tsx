import { DefaultTheme, Stack, ThemeProvider } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";

import { OverlayHost } from "@/lib/components/app-shell/overlay-host";
import { useTheme } from "@/lib/contexts/theme-context";

export { ErrorScreen as ErrorBoundary } from "@/lib/components/app-shell/error-screen";

export default function RootLayout(): ReactElement {
  const { background } = useTheme().colors;
  useEffect(() => SplashScreen.hide(), []);
  return (
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <OverlayHost>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="paywall" options={{ animation: "slide_from_bottom" }} />
          {/* "all" lets this screen turn even under Android's rotation lock. */}
          <Stack.Screen
            name="show/[id]"
            options={{ animation: "fade", orientation: "all", autoHideHomeIndicator: true }}
          />
        </Stack>
      </OverlayHost>
    </ThemeProvider>
  );
}
