import { createStore } from "zustand/vanilla";

import { logFailure } from "../log";
import type { PersistedStore, ReadonlyStore } from "../storage/persisted-store";
import type { BillingService } from "./billing-service";
import { type Entitlement, getPremiumStatus, type Plan, type PremiumStatus } from "./entitlement";

interface PremiumState {
  status: PremiumStatus;
  entitlement: Entitlement | null;
}

export interface PremiumStore extends ReadonlyStore<PremiumState> {
  /** Asks the billing service again. A failed or hung request changes nothing. */
  refreshEntitlement(): Promise<void>;
  /** Resolves to whether the purchase granted premium. */
  purchasePlan(plan: Plan): Promise<boolean>;
  /** Resolves to whether an active purchase was found. */
  restorePurchases(): Promise<boolean>;
}

export function createPremiumStore(
  cache: PersistedStore<Entitlement | null>,
  billing: BillingService | null,
): PremiumStore {
  const computeState = (): PremiumState => ({
    status: getPremiumStatus(cache.getState(), Date.now()),
    entitlement: cache.getState(),
  });
  const { setState, ...store } = createStore(computeState);
  cache.subscribe(() => setState(computeState));

  function cacheEntitlement(entitlement: Entitlement): void {
    cache.updateValue(() => entitlement).catch(logFailure("Caching the entitlement"));
  }

  function applyGrant(entitlement: Entitlement | null | undefined): boolean {
    if (!entitlement?.premium) {
      return false;
    }
    cacheEntitlement(entitlement);
    return true;
  }

  return {
    ...store,
    async refreshEntitlement() {
      setState(computeState);
      const entitlementAtRequest = cache.getState();
      const entitlement = await billing?.getEntitlement();
      // A purchase that completed during the request is newer than this response.
      if (entitlement && cache.getState() === entitlementAtRequest) {
        cacheEntitlement(entitlement);
      }
    },
    purchasePlan: async (plan) => applyGrant(await billing?.purchase(plan)),
    restorePurchases: async () => applyGrant(await billing?.restore()),
  };
}
