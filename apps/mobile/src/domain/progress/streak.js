import { selectActiveDays } from './activeDays';
import { addDaysToDay } from './calendarDay';

export const getLongestStreak = (activeDays) =>
  activeDays.reduce((longest, { streakLength }) => Math.max(longest, streakLength), 0);

/**
 * Returns the length of the streak that is current on `today`. Yesterday's streak lasts until midnight.
 * A streak may start or end tomorrow, because travelling west can set the local date back.
 */
export function getCurrentStreak(summaries, today) {
  const range = { firstDay: addDaysToDay(today, -1), lastDay: addDaysToDay(today, 1) };
  return getLongestStreak(selectActiveDays(summaries, range));
}
