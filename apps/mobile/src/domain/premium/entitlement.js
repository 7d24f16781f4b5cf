import { z } from 'zod';

const REFRESH_INTERVAL_MS = 60_000;
const PENDING_REFRESH_INTERVAL_MS = 3_000;

/** `expiresAt` is in epoch milliseconds, or null when the store reports no end. */
export const entitlementSchema = z.object({
  active: z.boolean(),
  productId: z.string().min(1),
  expiresAt: z.number().nullable().default(null),
});

/** `entitlement` is null when nothing was bought, and undefined until a read succeeds. */
export function getPremiumStatus(entitlement, now) {
  if (entitlement === undefined) return 'unknown';
  if (entitlement === null) return 'none';
  return entitlement.active && now < (entitlement.expiresAt ?? Infinity) ? 'active' : 'expired';
}

/** The delay until the entitlement is read again, which never runs past its expiry. */
export function getRefreshDelayMs({ entitlement, isPurchasePending, now }) {
  if (getPremiumStatus(entitlement, now) === 'active') {
    return Math.min(REFRESH_INTERVAL_MS, (entitlement.expiresAt ?? Infinity) - now);
  }
  return isPurchasePending ? PENDING_REFRESH_INTERVAL_MS : REFRESH_INTERVAL_MS;
}
