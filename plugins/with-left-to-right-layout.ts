import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest } from "expo/config-plugins";

/** Opts out of Android's right-to-left layout. A phrase is a row of words, and a mirrored row reverses their order. */
export function withLeftToRightLayout(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$["android:supportsRtl"] = "false";
    return modConfig;
  });
}
