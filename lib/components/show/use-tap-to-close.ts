import { useRef } from "react";
import type { PressableProps } from "react-native";

import { useDoubleTapFilter } from "@/lib/hooks/use-double-tap-filter";

/** Returns the props of a pressable that calls `onClose`, but not for the long press that opened its screen. */
export function useTapToClose(onClose: (() => void) | undefined): PressableProps {
  const hasNewInputRef = useRef(false);
  const handlePress = useDoubleTapFilter(onClose);

  function recordInput(): void {
    hasNewInputRef.current = true;
  }

  const inputHandlers = { onTouchStart: recordInput, onPointerDown: recordInput, onKeyDown: recordInput };
  return {
    ...inputHandlers,
    onPress: (event) => (hasNewInputRef.current ? handlePress(event) : undefined),
    accessibilityActions: [{ name: "activate" }],
    onAccessibilityAction: onClose,
  };
}
