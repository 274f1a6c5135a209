import { useRef } from "react";
import { Platform, type PressableProps } from "react-native";

import { useDoubleTapFilter } from "@/lib/hooks/use-double-tap-filter";

/** Returns the props of a pressable that calls `onClose`, but not for the long press that opened its screen. */
export function useTapToClose(onClose: (() => void) | undefined): PressableProps {
  // A phone keeps a touch with the view where it began. A browser clicks whatever is under the lifted finger.
  const canCloseRef = useRef(Platform.OS !== "web");
  const handlePress = useDoubleTapFilter(onClose);

  function recordInput(): void {
    canCloseRef.current = true;
  }

  const inputHandlers = { onTouchStart: recordInput, onPointerDown: recordInput, onKeyDown: recordInput };
  return {
    ...inputHandlers,
    onPress: (event) => (canCloseRef.current ? handlePress(event) : undefined),
  };
}
