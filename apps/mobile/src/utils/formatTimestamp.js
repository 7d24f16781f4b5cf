import { format } from 'date-fns/format';
import { getCalendars } from 'expo-localization';

import { toDay } from '../domain/progress/calendarDay';
import { formatDay } from './format';

const TIME_PATTERN = getCalendars()[0].uses24hourClock === false ? 'h:mm a' : 'HH:mm';

/** "14:05" or "2:05 PM", following the phone's clock setting. */
export const formatTime = (timeMs) => format(timeMs, TIME_PATTERN);

/** "Today, 14:05" or "Mon 4 Jan, 2:05 PM". */
export const formatTimestamp = (timeMs, today) =>
  `${formatDay(toDay(timeMs), today)}, ${formatTime(timeMs)}`;

/** Omits the day when it is today. */
export const formatShortTimestamp = (timeMs, today) =>
  toDay(timeMs) === today ? formatTime(timeMs) : formatTimestamp(timeMs, today);
