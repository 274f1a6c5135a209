import "tsx/cjs";

import path from "node:path";

import type { ConfigContext, ExpoConfig } from "expo/config";

import { DARK_THEME, LIGHT_THEME } from "./lib/theme";
import { version } from "./package.json";
import { withBackupRules } from "./plugins/with-backup-rules";

export default function createAppConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const getAssetPath = (name: string): string => path.relative(projectRoot, path.join(__dirname, "assets/app", name));

  return withBackupRules({
    name: "Alaverdi",
    slug: "alaverdi",
    scheme: "alaverdi",
    version,
    platforms: ["ios", "android"],
    orientation: "default",
    userInterfaceStyle: "automatic",
    icon: getAssetPath("icon.png"),
    ios: {
      bundleIdentifier: "app.alaverdi.phrasebook",
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: "app.alaverdi.phrasebook",
      adaptiveIcon: {
        foregroundImage: getAssetPath("adaptive-icon.png"),
        monochromeImage: getAssetPath("monochrome-icon.png"),
        backgroundColor: LIGHT_THEME.colors.accent,
      },
      blockedPermissions: [
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.WRITE_EXTERNAL_STORAGE",
        "android.permission.SYSTEM_ALERT_WINDOW",
      ],
    },
    plugins: [
      ["expo-router", { sitemap: false }],
      ["expo-audio", { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
      [
        "expo-splash-screen",
        {
          image: getAssetPath("splash-icon.png"),
          imageWidth: 180,
          backgroundColor: LIGHT_THEME.colors.background,
          dark: { backgroundColor: DARK_THEME.colors.background },
        },
      ],
    ],
  });
}
