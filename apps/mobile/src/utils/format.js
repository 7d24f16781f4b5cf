import { format } from 'date-fns/format';

import { addDaysToDay, parseDay } from '../domain/progress/calendarDay';

const numberFormat = new Intl.NumberFormat('en-US');

export const formatNumber = (value) => numberFormat.format(value);

/** `formatCount(1, 'rep')` is "1 rep"; `formatCount(1200, 'rep')` is "1,200 reps". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Formats whole seconds as m:ss, or as h:mm:ss from one hour. */
export function formatDuration(totalSeconds) {
  const padDigits = (value) => String(value).padStart(2, '0');
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

export function formatDay(day, today) {
  if (day === today) return 'Today';
  if (day === addDaysToDay(today, -1)) return 'Yesterday';
  const isCurrentYear = day.slice(0, 4) === today.slice(0, 4);
  return format(parseDay(day), isCurrentYear ? 'EEE d MMM' : 'd MMM yyyy');
}
