import * as z from "zod/mini";

import type { StoredFormat } from "../storage/stored-format";

export const DAY_MS = 24 * 60 * 60 * 1000;
const CACHE_TRUST_MS = 7 * DAY_MS;

const entitlementSchema = z.object({
  premium: z.boolean(),
  plan: z.nullable(z.enum(["weekly", "yearly"])),
  expiresAt: z.optional(z.iso.datetime({ offset: true })),
  checkedAt: z.iso.datetime({ offset: true }),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
export type Plan = NonNullable<Entitlement["plan"]>;

/** `unverified` means that premium ended only because no check succeeded in time. */
export type PremiumStatus = "active" | "inactive" | "unverified";

export const ENTITLEMENT_FORMAT: StoredFormat<Entitlement | null> = {
  key: "alaverdi.entitlement",
  schema: z.nullable(entitlementSchema),
  migrations: [],
  defaultValue: null,
};

export function getPremiumStatus(entitlement: Entitlement | null, nowMs: number): PremiumStatus {
  if (!entitlement?.premium) {
    return "inactive";
  }
  const isCacheTrusted = nowMs <= Date.parse(entitlement.checkedAt) + CACHE_TRUST_MS;
  const isBeforeExpiry = entitlement.expiresAt !== undefined && nowMs < Date.parse(entitlement.expiresAt);
  return isCacheTrusted || isBeforeExpiry ? "active" : "unverified";
}
