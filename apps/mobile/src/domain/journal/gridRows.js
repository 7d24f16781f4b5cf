import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';

import { getMonthKey } from '../progress/calendarDay';

/** Flattens `items` for a virtualised list: each month's heading, then its rows of tiles. */
export function listGridRows(items, columnCount) {
  const itemsByMonth = groupBy(items, ({ day }) => getMonthKey(day));
  return Object.entries(itemsByMonth).flatMap(([monthKey, monthItems]) => [
    { type: 'heading', key: monthKey, items: monthItems },
    ...chunk(monthItems, columnCount).map((rowItems, rowIndex) => ({
      type: 'tiles',
      key: `${monthKey}:${rowIndex}`,
      items: rowItems,
    })),
  ]);
}
