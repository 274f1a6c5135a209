import "tsx/cjs";

import path from "node:path";

import type { ConfigContext, ExpoConfig } from "expo/config";

import { DARK_THEME, LIGHT_THEME } from "./lib/theme";
import { version } from "./package.json";
import { withBackupRules } from "./plugins/with-backup-rules";
import { withLeftToRightLayout } from "./plugins/with-left-to-right-layout";

export default function createAppConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const getAssetPath = (name: string): string => path.relative(projectRoot, path.join(__dirname, "assets/app", name));

  const config: ExpoConfig = {
    name: "Alaverdi",
    slug: "alaverdi",
    scheme: "alaverdi",
    version,
    platforms: ["ios", "android"],
    orientation: "default",
    userInterfaceStyle: "automatic",
    primaryColor: LIGHT_THEME.colors.accent,
    icon: getAssetPath("icon.png"),
    ios: {
      bundleIdentifier: "app.alaverdi.phrasebook",
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      // By default AsyncStorage opts out of the backup, and a restored phone would lose the saved items.
      infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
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
        // expo-network needs it only for `getIpAddressAsync`.
        "android.permission.ACCESS_WIFI_STATE",
      ],
    },
    plugins: [
      ["expo-router", { sitemap: false }],
      // Registers the icon font on iOS, which otherwise loads it after the first screen is drawn.
      "@react-native-vector-icons/material-design-icons",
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
  };
  return withLeftToRightLayout(withBackupRules(config));
}
