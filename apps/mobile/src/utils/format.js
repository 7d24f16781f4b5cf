import round from 'lodash/round';

import { addDaysToDay, formatDayAs } from '../domain/progress/calendarDay';

const MAX_MINUTES_SHOWN = 120;

const numberFormat = new Intl.NumberFormat('en-US');

export const formatNumber = (value) => numberFormat.format(value);

export const pluralizeNoun = (count, singular, plural = `${singular}s`) =>
  count === 1 ? singular : plural;

/** `formatCount(1, 'rep')` is "1 rep"; `formatCount(1200, 'rep')` is "1,200 reps". */
export function formatCount(count, singular, plural) {
  return `${formatNumber(count)} ${pluralizeNoun(count, singular, plural)}`;
}

/** Formats whole seconds as m:ss, or as h:mm:ss from one hour. */
export function formatDuration(totalSeconds) {
  const padDigits = (value) => String(value).padStart(2, '0');
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats whole seconds in one rounded unit, which cannot be mistaken for a time of day. */
export function formatRoundedDuration(totalSeconds) {
  if (totalSeconds < 60) return `${totalSeconds} s`;
  const minutes = Math.round(totalSeconds / 60);
  return minutes <= MAX_MINUTES_SHOWN
    ? `${minutes} min`
    : `${formatNumber(round(minutes / 60, 1))} h`;
}

export function formatDay(day, today) {
  if (day === today) return 'Today';
  if (day === addDaysToDay(today, -1)) return 'Yesterday';
  const isCurrentYear = day.slice(0, 4) === today.slice(0, 4);
  return formatDayAs(day, isCurrentYear ? 'EEE d MMM' : 'd MMM yyyy');
}
