import { expect, test } from 'vitest';
import { ZodError } from 'zod';

import { buyProduct, listProducts, readEntitlement } from './billing';

test('an empty product list is an error', async () => {
  await expect(listProducts({ getProducts: async () => [] })).rejects.toThrow(ZodError);
});

test('an undocumented purchase outcome is an error', async () => {
  await expect(buyProduct({ buy: async () => true }, 'yearly')).rejects.toThrow(ZodError);
});

test('an entitlement may omit expiresAt', async () => {
  const billing = { getEntitlement: async () => ({ active: true, productId: 'yearly' }) };
  expect(await readEntitlement(billing)).toEqual({
    active: true,
    productId: 'yearly',
    expiresAt: null,
  });
});
