import { router } from "expo-router";
import { useStore } from "zustand";

import { useRuntime } from "../contexts/runtime-context";
import { canAccess, type Resource } from "../premium/access";

interface Access {
  isLocked: boolean;
  /** Returns `action`, or a function that opens the Paywall while the resource is locked. */
  guardAction: (action: () => void) => () => void;
}

export function openPaywall(): void {
  router.navigate("/paywall");
}

export function useAccess(resource: Resource): Access {
  const isLocked = useStore(useRuntime().premium, ({ status }) => !canAccess(resource, status));
  return { isLocked, guardAction: (action) => (isLocked ? openPaywall : action) };
}
