import { expect, test } from 'vitest';

import { canUseFeature, isPlanWeekFree, PREMIUM_FEATURES } from './features';

const STATUSES = ['unknown', 'none', 'pending', 'active', 'expired'];

test.each(PREMIUM_FEATURES)('only an active entitlement opens %s', (feature) => {
  expect(STATUSES.filter((status) => canUseFeature(feature, status))).toEqual(['active']);
});

test('an unknown feature throws', () => {
  expect(() => canUseFeature('photos', 'active')).toThrow(/got "photos"/);
});

test('only the first plan week is free', () => {
  expect([1, 2, 3].filter(isPlanWeekFree)).toEqual([1]);
});
