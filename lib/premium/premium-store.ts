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

  // Responses can arrive out of order. A refresh is numbered when it starts, and a purchase or restore when it ends.
  let lastSequenceNumber = 0;
  let cachedSequenceNumber = 0;

  function cacheEntitlement(entitlement: Entitlement | null | undefined, sequenceNumber: number): void {
    if (entitlement && sequenceNumber > cachedSequenceNumber) {
      cachedSequenceNumber = sequenceNumber;
      cache.updateValue(() => entitlement).catch(logFailure("Caching the entitlement"));
    }
  }

  async function refreshEntitlement(): Promise<void> {
    // The cached entitlement may have become too old since the status was computed.
    setState(computeState);
    const sequenceNumber = ++lastSequenceNumber;
    cacheEntitlement(await billing?.getEntitlement(), sequenceNumber);
  }

  async function purchasePlan(plan: Plan): Promise<boolean> {
    const entitlement = await billing?.purchase(plan);
    if (!entitlement) {
      return false;
    }
    cacheEntitlement(entitlement, ++lastSequenceNumber);
    refreshEntitlement().catch(logFailure("Refreshing the entitlement"));
    return entitlement.premium;
  }

  async function restorePurchases(): Promise<boolean> {
    const entitlement = await billing?.restore();
    cacheEntitlement(entitlement, ++lastSequenceNumber);
    return entitlement?.premium ?? false;
  }

  return { ...store, refreshEntitlement, purchasePlan, restorePurchases };
}
