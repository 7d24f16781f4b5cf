import { z } from 'zod';

import { entitlementSchema } from '../../domain/premium/entitlement';
import { productSchema, sortByMonthlyPrice } from '../../domain/premium/products';

/**
 * The app store's billing, which an entry file hands to `registerApp`. The functions below validate
 * what it returns. docs/premium.md has the full contract.
 *
 * @typedef {object} Billing
 * @property {() => Promise<Product[]>} getProducts
 * @property {(productId: string) => Promise<'purchased' | 'pending' | 'cancelled'>} buy
 *   Rejects when the purchase fails.
 * @property {() => Promise<void>} restore Fetches the store account's purchases to this device.
 * @property {() => Promise<Entitlement | null>} getEntitlement Is polled, and must work offline.
 */

export const PURCHASE_OUTCOMES = ['purchased', 'pending', 'cancelled'];

const productsSchema = z.array(productSchema).min(1);
const purchaseOutcomeSchema = z.enum(PURCHASE_OUTCOMES);
const optionalEntitlementSchema = entitlementSchema.nullable();

export async function listProducts(billing) {
  return sortByMonthlyPrice(productsSchema.parse(await billing.getProducts()));
}

export async function buyProduct(billing, productId) {
  return purchaseOutcomeSchema.parse(await billing.buy(productId));
}

export async function readEntitlement(billing) {
  return optionalEntitlementSchema.parse(await billing.getEntitlement());
}

export async function restoreEntitlement(billing) {
  await billing.restore();
  return readEntitlement(billing);
}
