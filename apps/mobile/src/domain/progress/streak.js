import { selectTrainingSessions } from '../sessions/session';
import { toDayNumber } from './calendarDay';

/** Returns every run of consecutive active days as `{ firstDay, lastDay, dayCount }`, oldest first. */
export function listStreaks(sessions) {
  const activeDays = [...new Set(selectTrainingSessions(sessions).map(({ day }) => day))].sort();
  const streaks = [];
  let previousDayNumber = -Infinity;
  for (const day of activeDays) {
    const dayNumber = toDayNumber(day);
    if (dayNumber > previousDayNumber + 1)
      streaks.push({ firstDay: day, lastDay: day, dayCount: 0 });
    const streak = streaks[streaks.length - 1];
    streak.lastDay = day;
    streak.dayCount += 1;
    previousDayNumber = dayNumber;
  }
  return streaks;
}

/**
 * Returns the length of the streak that is alive on `today`. Yesterday's streak lasts until midnight.
 * A streak may start or end tomorrow, because travelling west can set the local date back.
 */
export function getCurrentStreak(sessions, today) {
  const todayNumber = toDayNumber(today);
  const currentStreak = listStreaks(sessions).find(
    ({ firstDay, lastDay }) =>
      toDayNumber(lastDay) >= todayNumber - 1 && toDayNumber(firstDay) <= todayNumber + 1,
  );
  return currentStreak?.dayCount ?? 0;
}
