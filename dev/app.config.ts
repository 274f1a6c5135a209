import "tsx/cjs";

import type { ConfigContext, ExpoConfig } from "expo/config";

import createAppConfig from "../app.config";

/** A development build has its own identifiers, so it installs beside the release. */
export default function createDevelopmentConfig(context: ConfigContext): ExpoConfig {
  const config = createAppConfig(context);
  return {
    ...config,
    name: `${config.name} Dev`,
    scheme: "alaverdi-dev",
    platforms: ["ios", "android", "web"],
    ios: { ...config.ios, bundleIdentifier: `${config.ios?.bundleIdentifier}.dev` },
    android: { ...config.android, package: `${config.android?.package}.dev` },
    web: { name: config.name, favicon: require.resolve("../assets/app/favicon.png"), output: "single" },
  };
}
