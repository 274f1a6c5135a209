import { useWindowDimensions } from "react-native";

const MIN_TALL_HEIGHT = 500;

/** Whether few lines of text fit the window: on a phone on its side, or at a large text size. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_TALL_HEIGHT;
}
