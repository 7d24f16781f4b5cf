import { MONTHS_PER_PERIOD } from '@upcurl/mobile/src/domain/premium/products';
import { recordStore } from '@upcurl/mobile/src/services/storage/recordStore';
import { addMonths } from 'date-fns/addMonths';

import { BILLING_STATE_KEY, billingStateSchema, INITIAL_BILLING_STATE } from './billingState';

const PRODUCTS = [
  { id: 'premium.monthly', period: 'month', price: 4.99, displayPrice: '$4.99' },
  { id: 'premium.yearly', period: 'year', price: 29.99, displayPrice: '$29.99' },
];

/** A Billing with fixed products and a stored entitlement. It charges nothing. */
class LocalBilling {
  async getProducts() {
    await this.#assertStoreReachable();
    return PRODUCTS;
  }

  async buy(productId) {
    await this.#assertStoreReachable();
    const { nextOutcome } = await this.readState();
    if (nextOutcome === 'failed') throw new Error(`Simulated purchase failure for ${productId}`);
    if (nextOutcome === 'pending') await this.updateState({ pendingProductId: productId });
    if (nextOutcome === 'purchased') await this.completePurchase(productId);
    return nextOutcome;
  }

  async restore() {
    await this.#assertStoreReachable();
    await this.updateState({ isOnDevice: true });
  }

  async getEntitlement() {
    const { entitlement, isOnDevice } = await this.readState();
    return isOnDevice ? entitlement : null;
  }

  // The methods below are not part of the Billing interface.

  async readState() {
    return (await recordStore.read(BILLING_STATE_KEY, billingStateSchema)) ?? INITIAL_BILLING_STATE;
  }

  updateState(changes) {
    return recordStore.update(BILLING_STATE_KEY, billingStateSchema, (state) => ({
      ...(state ?? INITIAL_BILLING_STATE),
      ...changes,
    }));
  }

  completePurchase(productId) {
    const { period } = PRODUCTS.find(({ id }) => id === productId);
    const expiresAt = addMonths(Date.now(), MONTHS_PER_PERIOD[period]).getTime();
    return this.updateState({
      entitlement: { active: true, productId, expiresAt },
      isOnDevice: true,
      pendingProductId: null,
    });
  }

  async #assertStoreReachable() {
    const { isStoreReachable } = await this.readState();
    if (!isStoreReachable) throw new Error('Simulated store outage: isStoreReachable is false');
  }
}

export const localBilling = new LocalBilling();
