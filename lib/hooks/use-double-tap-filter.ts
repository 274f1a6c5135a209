import { useId } from "react";

const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_DISTANCE = 24;

interface Tap {
  controlId: string;
  timeMs: number;
  x: number;
  y: number;
}

let lastTap: Tap | undefined;

function acceptTap(tap: Tap): boolean {
  const isStrayTap =
    lastTap !== undefined &&
    lastTap.controlId !== tap.controlId &&
    tap.timeMs - lastTap.timeMs < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < DOUBLE_TAP_DISTANCE;
  if (!isStrayTap) {
    lastTap = tap;
  }
  return !isStrayTap;
}

/** A press by keyboard or screen reader has no position, and only a browser reports a `pointerType`. */
interface PressEvent {
  timeStamp?: number;
  nativeEvent?: { pageX?: number; pageY?: number; pointerType?: string };
}

/** Wraps `onPress` to ignore the second tap of a finger's double tap when the first put this control under it. */
export function useDoubleTapFilter(onPress: (() => void) | undefined): (event?: PressEvent) => void {
  const controlId = useId();
  return ({ timeStamp = 0, nativeEvent = {} } = {}) => {
    const { pageX, pageY, pointerType = "touch" } = nativeEvent;
    const isTouch = pageX !== undefined && pageY !== undefined && pointerType === "touch";
    if (!isTouch || acceptTap({ controlId, timeMs: timeStamp, x: pageX, y: pageY })) {
      onPress?.();
    }
  };
}
