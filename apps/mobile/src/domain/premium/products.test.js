import { expect, test } from 'vitest';

import { getSavingPercent, sortByMonthlyPrice } from './products';

const buildProducts = (monthlyPrice, yearlyPrice) => [
  { period: 'month', price: monthlyPrice },
  { period: 'year', price: yearlyPrice },
];

test.each([
  [4.99, 29.99, 49],
  [5, 48, 20],
  [1000, 10_800, 10],
  [4.99, 59.88, 0],
  [5, 70, 0],
])('against %d a month, %d a year saves %d percent', (monthlyPrice, yearlyPrice, expected) => {
  const products = buildProducts(monthlyPrice, yearlyPrice);
  expect(getSavingPercent(products[1], products)).toBe(expected);
});

test('the lowest price per month comes first', () => {
  const periods = sortByMonthlyPrice(buildProducts(5, 30)).map(({ period }) => period);
  expect(periods).toEqual(['year', 'month']);
});
