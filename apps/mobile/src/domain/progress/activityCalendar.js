import { getISODay } from 'date-fns/getISODay';
import min from 'lodash/min';
import range from 'lodash/range';

import { selectActiveDays } from './activeDays';
import { DAYS_PER_WEEK, getMonthKey, parseDay } from './calendarDay';
import { getEarlierMonth, listPeriods } from './periods';

/** A year shows its own months, all time the latest 12, and a week or a month its latest one. */
function listCalendarMonths(period, today) {
  if (period.unit === 'year') return listPeriods('month', period);
  const lastDay = min([period.lastDay, today]);
  const { firstDay } = getEarlierMonth(lastDay, period.unit === 'all' ? 11 : 0);
  return listPeriods('month', { firstDay, lastDay });
}

/**
 * Returns the calendar's months for `period`. Each is a period with `days`, which are
 * `{ day, dayOfMonth, row, column, isActive }` in a grid whose first column is Monday.
 */
export function buildCalendarMonths(summaries, period, today) {
  const months = listCalendarMonths(period, today);
  const monthRange = { firstDay: months[0].firstDay, lastDay: months.at(-1).lastDay };
  const activeDays = new Set(selectActiveDays(summaries, monthRange).map(({ day }) => day));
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
