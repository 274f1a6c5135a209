import type { PremiumStatus } from "./entitlement";

/** A topic, a situation, a phrase or `PREMIUM_FEATURE`. */
export interface Resource {
  isFree: boolean;
}

/** Saving, full screen, word cards with their audio, and the offline download. */
export const PREMIUM_FEATURE: Resource = { isFree: false };

export function canAccess(resource: Resource, premiumStatus: PremiumStatus): boolean {
  return resource.isFree || premiumStatus === "active";
}
