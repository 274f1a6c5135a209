import type { Entitlement, Plan } from "./entitlement";

export interface PlanOffer {
  plan: Plan;
  /** The store's localised price for one period, such as "$2.99". */
  price: string;
}

/** An app store's subscriptions. Every method rejects when the store cannot answer. */
export interface BillingService {
  getPlans(): Promise<PlanOffer[]>;
  /** Resolves to `null` when the user cancels. */
  purchase(plan: Plan): Promise<Entitlement | null>;
  /** Resolves to `null` when the store account has no purchase. */
  restore(): Promise<Entitlement | null>;
  /** Resolves with `premium: false` only when the store is certain, because that answer locks the app at once. */
  getEntitlement(): Promise<Entitlement>;
  openManage(): Promise<void>;
}
