import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Calls `onDismiss` for Android's Back and for a browser's Escape. */
export function useDismissKey(onDismiss: () => void, isEnabled = true): void {
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    if (Platform.OS === "web") {
      const handleKeyDown = ({ key }: KeyboardEvent): void => (key === "Escape" ? handleDismiss() : undefined);
      // A text input stops key events from bubbling, so the listener captures.
      addEventListener("keydown", handleKeyDown, true);
      return () => removeEventListener("keydown", handleKeyDown, true);
    }
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
