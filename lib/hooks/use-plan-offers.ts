import { useEffect, useState } from "react";

import type { BillingService, PlanOffer } from "../premium/billing-service";

const PLANS_TIMEOUT_MS = 8000;

type PlanOffers = PlanOffer[] | "loading" | "failed";

/** Loads the store's plans. An empty list counts as a failure, and so does a timeout until a late answer arrives. */
export function usePlanOffers(billing: BillingService): { offers: PlanOffers; reloadOffers: () => void } {
  const [offers, setOffers] = useState<PlanOffers>("loading");
  const isLoading = offers === "loading";

  useEffect(() => {
    if (!isLoading) {
      return;
    }
    const timer = setTimeout(() => setOffers("failed"), PLANS_TIMEOUT_MS);
    billing.getPlans().then(
      (plans) => setOffers(plans.length > 0 ? plans : "failed"),
      () => setOffers("failed"),
    );
    return () => clearTimeout(timer);
  }, [billing, isLoading]);

  return { offers, reloadOffers: () => setOffers("loading") };
}
