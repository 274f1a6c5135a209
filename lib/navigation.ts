import { router } from "expo-router";

/** Returns to the previous screen, or to Topics when the app was opened by a link. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}
