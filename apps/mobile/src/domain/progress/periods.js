// A period is `{ unit, firstDay, lastDay }`. Its unit is 'day', 'week', 'month', 'year' or 'all'.
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subMonths } from 'date-fns/subMonths';

import { addDaysToDay, parseDay, toDay } from './calendarDay';

const BOUNDARY_FUNCTIONS = {
  week: [startOfISOWeek, endOfISOWeek],
  month: [startOfMonth, endOfMonth],
  year: [startOfYear, endOfYear],
};

/** Returns the calendar day, week (from Monday), month or year that contains `day`. */
export function getPeriod(unit, day) {
  if (unit === 'day') return { unit, firstDay: day, lastDay: day };
  const date = parseDay(day);
  const [getStart, getEnd] = BOUNDARY_FUNCTIONS[unit];
  return { unit, firstDay: toDay(getStart(date)), lastDay: toDay(getEnd(date)) };
}

export const getPreviousPeriod = ({ unit, firstDay }) =>
  getPeriod(unit, addDaysToDay(firstDay, -1));

export const getNextPeriod = ({ unit, lastDay }) => getPeriod(unit, addDaysToDay(lastDay, 1));

export const getEarlierMonth = (day, monthCount) =>
  getPeriod('month', toDay(subMonths(parseDay(day), monthCount)));

/** Returns the periods of `unit` that overlap the range from `firstDay` to `lastDay`. */
export function listPeriods(unit, { firstDay, lastDay }) {
  const periods = [getPeriod(unit, firstDay)];
  while (periods.at(-1).lastDay < lastDay) periods.push(getNextPeriod(periods.at(-1)));
  return periods;
}
