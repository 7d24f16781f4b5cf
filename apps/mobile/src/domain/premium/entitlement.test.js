import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { getPremiumStatus, getRefreshDelayMs } from './entitlement';

const NOW = Date.UTC(2027, 0, 8);
const TWO_YEARS_MS = 2 * 365 * 86_400_000;

const buildEntitlement = (changes) => ({
  active: true,
  productId: 'yearly',
  expiresAt: null,
  ...changes,
});

describe('getPremiumStatus', () => {
  test.each([
    ['an unread entitlement', 'unknown', undefined],
    ['no entitlement', 'none', null],
    ['no expiry', 'active', buildEntitlement()],
    ['a future expiry', 'active', buildEntitlement({ expiresAt: NOW + 1 })],
    ['an expiry at this instant', 'expired', buildEntitlement({ expiresAt: NOW })],
    [
      'a refund before the expiry',
      'expired',
      buildEntitlement({ active: false, expiresAt: NOW + 1 }),
    ],
  ])('with %s is %s', (_description, expected, entitlement) => {
    expect(getPremiumStatus(entitlement, NOW)).toBe(expected);
  });
});

describe('getRefreshDelayMs', () => {
  test('is positive, at most a minute, and ends no later than the expiry', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: TWO_YEARS_MS }), (remainingMs) => {
        const entitlement = buildEntitlement({ expiresAt: NOW + remainingMs });
        const delayMs = getRefreshDelayMs({ entitlement, isPurchasePending: false, now: NOW });
        expect(delayMs).toBeGreaterThan(0);
        expect(delayMs).toBeLessThanOrEqual(Math.min(remainingMs, 60_000));
      }),
    );
  });

  test('is three seconds while a purchase is pending', () => {
    expect(getRefreshDelayMs({ entitlement: null, isPurchasePending: true, now: NOW })).toBe(3000);
  });
});
