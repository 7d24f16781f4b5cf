import { entitlementSchema } from '@upcurl/mobile/src/domain/premium/entitlement';
import { PURCHASE_OUTCOMES } from '@upcurl/mobile/src/services/billing/billing';
import { z } from 'zod';

export const BILLING_STATE_KEY = 'dev:billing';

export const billingStateSchema = z.object({
  // What the store account owns. The device sees it only while `isOnDevice` is true.
  entitlement: entitlementSchema.nullable(),
  isOnDevice: z.boolean(),
  pendingProductId: z.string().nullable(),
  nextOutcome: z.enum([...PURCHASE_OUTCOMES, 'failed']),
  isStoreReachable: z.boolean(),
});

export const INITIAL_BILLING_STATE = {
  entitlement: null,
  isOnDevice: true,
  pendingProductId: null,
  nextOutcome: 'purchased',
  isStoreReachable: true,
};
