import { useState } from "react";

import { useRuntime } from "../contexts/runtime-context";
import { showToast } from "../toasts";

export function useRestorePurchases(onRestored?: () => void): { isRestoring: boolean; restorePurchases: () => void } {
  const { billing, premium } = useRuntime();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restorePurchases(): Promise<void> {
    if (!billing) {
      showToast("Purchases are unavailable");
      return;
    }
    setIsRestoring(true);
    try {
      const isRestored = await premium.restorePurchases();
      showToast(isRestored ? "Premium restored" : "No purchases found");
      if (isRestored) {
        onRestored?.();
      }
    } catch {
      showToast("The store couldn’t be reached. Check your connection and try again.");
    }
    setIsRestoring(false);
  }

  return { isRestoring, restorePurchases: () => void restorePurchases() };
}
