/**
 * The server runs on the machine that served the bundle: on its own port in development, on the page's in a preview.
 * On a phone, @expo/metro-runtime sets `location` to the bundler's address.
 */
export function getDevelopmentServerUrl(): string {
  const url = new URL(location.origin);
  url.port = process.env.EXPO_PUBLIC_SERVER_PORT ?? url.port;
  return url.origin;
}
