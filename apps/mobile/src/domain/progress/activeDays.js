import groupBy from 'lodash/groupBy';
import sortedIndexBy from 'lodash/sortedIndexBy';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';
import sumBy from 'lodash/sumBy';

import { selectTrainingSessions } from '../sessions/session';
import { toDayNumber } from './calendarDay';
import { memoizeByReference } from './memoizeByReference';

const getTotalReps = ({ totalReps }) => totalReps;

/** Accepts sessions or active days. */
export const sumReps = (entries) => sumBy(entries, getTotalReps);

/**
 * Returns each day that has a training session as `{ day, sessions, totalReps, streakLength }`, oldest
 * first. `streakLength` counts the consecutive active days up to and including `day`.
 */
export const listActiveDays = memoizeByReference((summaries) => {
  const sessionsByDay = groupBy(selectTrainingSessions(summaries), ({ day }) => day);
  let previousDayNumber = -Infinity;
  let streakLength = 0;
  return Object.keys(sessionsByDay)
    .sort()
    .map((day) => {
      const dayNumber = toDayNumber(day);
      streakLength = dayNumber === previousDayNumber + 1 ? streakLength + 1 : 1;
      previousDayNumber = dayNumber;
      const sessions = sessionsByDay[day];
      return { day, sessions, totalReps: sumReps(sessions), streakLength };
    });
});

/** Returns the active days from `firstDay` to `lastDay` inclusive. */
export function selectActiveDays(summaries, { firstDay, lastDay }) {
  const activeDays = listActiveDays(summaries);
  return activeDays.slice(
    sortedIndexBy(activeDays, { day: firstDay }, 'day'),
    sortedLastIndexBy(activeDays, { day: lastDay }, 'day'),
  );
}

/** Returns the sessions from `firstDay` to `lastDay` inclusive. */
export const selectDayRange = (summaries, { firstDay, lastDay }) =>
  summaries.filter(({ day }) => day >= firstDay && day <= lastDay);
