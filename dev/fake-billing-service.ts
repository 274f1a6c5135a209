import AsyncStorage from "@react-native-async-storage/async-storage";

import type { BillingService, PlanOffer } from "@/lib/premium/billing-service";
import { DAY_MS, type Entitlement, type Plan } from "@/lib/premium/entitlement";
import { openSubscriptionsPage } from "@/lib/premium/subscriptions-page";

import { FAKE_BILLING_KEYS } from "./fake-billing-keys";

const PLAN_DAYS = { weekly: 7, yearly: 365 };
const OFFERS: PlanOffer[] = [
  { plan: "weekly", price: "$2.99" },
  { plan: "yearly", price: "$19.99" },
];

interface Purchase {
  plan: Plan;
  expiresAt: string;
}

/** Simulates the request to the store, and resolves to the configured behaviour. */
async function simulateRequest(): Promise<string | null> {
  const behavior = await AsyncStorage.getItem(FAKE_BILLING_KEYS.behavior);
  if (behavior === "fail") {
    throw new Error(`${FAKE_BILLING_KEYS.behavior} is "fail".`);
  }
  return behavior === "hang" ? new Promise(() => {}) : behavior;
}

async function readEntitlement(): Promise<Entitlement> {
  const receipt = await AsyncStorage.getItem(FAKE_BILLING_KEYS.receipt);
  const purchase = receipt === null ? null : (JSON.parse(receipt) as Purchase);
  const checkedAt = new Date().toISOString();
  return purchase && Date.parse(purchase.expiresAt) > Date.now()
    ? { premium: true, ...purchase, checkedAt }
    : { premium: false, plan: null, checkedAt };
}

async function copyAccountToReceipt(): Promise<Entitlement | null> {
  const purchase = await AsyncStorage.getItem(FAKE_BILLING_KEYS.account);
  if (purchase === null) {
    return null;
  }
  await AsyncStorage.setItem(FAKE_BILLING_KEYS.receipt, purchase);
  return readEntitlement();
}

export const fakeBillingService: BillingService = {
  getPlans: async () => ((await simulateRequest()) === "empty" ? [] : OFFERS),

  async purchase(plan) {
    if ((await simulateRequest()) === "cancel") {
      return null;
    }
    const purchase: Purchase = { plan, expiresAt: new Date(Date.now() + PLAN_DAYS[plan] * DAY_MS).toISOString() };
    await AsyncStorage.setItem(FAKE_BILLING_KEYS.account, JSON.stringify(purchase));
    return copyAccountToReceipt();
  },

  restore: async () => ((await simulateRequest()) === "empty" ? null : copyAccountToReceipt()),
  getEntitlement: () => simulateRequest().then(readEntitlement),
  openManage: openSubscriptionsPage,
};
