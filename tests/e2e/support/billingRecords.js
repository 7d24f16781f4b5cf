import { BILLING_STATE_KEY, INITIAL_BILLING_STATE } from '../../../dev/billing/billingState';

// Without an expiry, it stays active under any fake clock.
export const ACTIVE_ENTITLEMENT = { active: true, productId: 'premium.yearly', expiresAt: null };

/** The `records` that give the dev entry's Billing the fields of `state`. */
export function buildBillingRecords(state) {
  return { [BILLING_STATE_KEY]: { ...INITIAL_BILLING_STATE, ...state } };
}

export const PREMIUM_RECORDS = buildBillingRecords({ entitlement: ACTIVE_ENTITLEMENT });
