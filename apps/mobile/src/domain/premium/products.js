import round from 'lodash/round';
import sortBy from 'lodash/sortBy';
import { z } from 'zod';

export const MONTHS_PER_PERIOD = { month: 1, year: 12 };

/** An auto-renewing subscription. `displayPrice` is the store's localised text for `price`. */
export const productSchema = z.object({
  id: z.string().min(1),
  period: z.enum(Object.keys(MONTHS_PER_PERIOD)),
  price: z.number().positive(),
  displayPrice: z.string().min(1),
});

const getMonthlyPrice = ({ price, period }) => price / MONTHS_PER_PERIOD[period];

export const sortByMonthlyPrice = (products) => sortBy(products, getMonthlyPrice);

/** The saving against the highest monthly price in `products`, rounded down so as not to overstate it. */
export function getSavingPercent(product, products) {
  const highestMonthlyPrice = Math.max(...products.map(getMonthlyPrice));
  // The inner rounding removes floating-point error, which would turn 20 into 19.
  return Math.floor(round(100 * (1 - getMonthlyPrice(product) / highestMonthlyPrice), 6));
}
