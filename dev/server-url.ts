import Constants from "expo-constants";
import { Platform } from "react-native";

/** The server runs on the machine that served the bundle: on its own port in development, on the page's in a preview. */
export function getDevelopmentServerUrl(): string {
  const url = new URL(
    Platform.OS === "web" ? location.origin : `http://${Constants.expoConfig?.hostUri ?? "localhost"}`,
  );
  url.port = process.env.EXPO_PUBLIC_SERVER_PORT ?? url.port;
  return url.origin;
}
