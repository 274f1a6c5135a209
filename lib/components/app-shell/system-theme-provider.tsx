import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { useColorScheme } from "react-native";

import { ThemeContext } from "@/lib/contexts/theme-context";
import { logFailure } from "@/lib/log";
import { DARK_THEME, LIGHT_THEME } from "@/lib/theme";

export function SystemThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
  const { background } = theme.colors;

  useEffect(() => {
    // The window shows behind the screens during a rotation.
    setBackgroundColorAsync(background).catch(logFailure("Setting the window background"));
  }, [background]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style="auto" />
      {/* Without this entry, expo-navigation-bar has no state to restore after full screen. */}
      <NavigationBar style="auto" hidden={false} />
      {children}
    </ThemeContext>
  );
}
