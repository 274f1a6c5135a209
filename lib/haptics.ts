import { selectionAsync } from "expo-haptics";

import { logFailure } from "./log";

export function playHapticTick(): void {
  selectionAsync().catch(logFailure("Haptic feedback"));
}
