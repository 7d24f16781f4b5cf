import { getISODay } from 'date-fns/getISODay';
import range from 'lodash/range';

import { listActiveDays, selectDayRange } from './activeDays';
import { getMonthKey, parseDay } from './calendarDay';
import { listPeriods } from './periods';

export const DAYS_PER_WEEK = 7;

/**
 * Returns the months that overlap `dayRange`. Each is a period with `days`, which are
 * `{ day, dayOfMonth, row, column, isActive }` in a grid whose first column is Monday.
 */
export function buildCalendarMonths(summaries, dayRange) {
  const months = listPeriods('month', dayRange);
  const monthRange = { firstDay: months[0].firstDay, lastDay: months.at(-1).lastDay };
  const activeDays = new Set(
    selectDayRange(listActiveDays(summaries), monthRange).map(({ day }) => day),
  );
  return months.map((month) => {
    const firstColumn = getISODay(parseDay(month.firstDay)) - 1;
    const days = range(1, parseDay(month.lastDay).getDate() + 1).map((dayOfMonth) => {
      const day = `${getMonthKey(month.firstDay)}-${String(dayOfMonth).padStart(2, '0')}`;
      const cellIndex = firstColumn + dayOfMonth - 1;
      return {
        day,
        dayOfMonth,
        row: Math.floor(cellIndex / DAYS_PER_WEEK),
        column: cellIndex % DAYS_PER_WEEK,
        isActive: activeDays.has(day),
      };
    });
    return { ...month, days };
  });
}
