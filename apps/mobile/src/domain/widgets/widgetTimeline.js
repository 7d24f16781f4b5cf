import uniq from 'lodash/uniq';

import { addDaysToDay } from '../progress/calendarDay';
import { getNextPeriod, getPeriod } from '../progress/periods';
import { createWidgetSnapshot } from './widgetSnapshot';

const PERIOD_UNITS = ['day', 'week', 'month', 'year'];
const DAYS_UNTIL_STREAK_ENDS = 2;

/** Returns the days on which a workout of `day` leaves a total or the streak. */
function listExpiryDays(day) {
  const periodStartDays = PERIOD_UNITS.map((unit) => getNextPeriod(getPeriod(unit, day)).firstDay);
  return [...periodStartDays, addDaysToDay(day, DAYS_UNTIL_STREAK_ENDS)];
}

/**
 * Returns the snapshot of `today`, then that of each later day on which a figure changes while the app
 * stays closed. The last snapshot holds indefinitely.
 */
export function createWidgetTimeline(widgetData, today) {
  // After travelling west, the newest workout can be dated tomorrow.
  const expiryDays = [today, addDaysToDay(today, 1)].flatMap(listExpiryDays);
  return uniq([today, ...expiryDays])
    .sort()
    .map((day) => createWidgetSnapshot(widgetData, day));
}

/** Returns the snapshot that holds on `day`, or the first one if the clock was set back before it. */
export const selectSnapshot = (timeline, day) =>
  timeline.findLast((snapshot) => snapshot.day <= day) ?? timeline[0];
