// A day is a local calendar date as 'YYYY-MM-DD'. Days compare as strings, and a stored day does not
// change with the time zone.
import { DAY_MS } from '@upcurl/functions/shared/periods';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

export const DAYS_PER_WEEK = 7;

export const toDay = (time) => formatISO(time, { representation: 'date' });

/** Returns the Date at which `day` starts in the local time zone. */
export const parseDay = (day) => parseISO(day);

/** Formats `day` with a date-fns `pattern`. */
export const formatDayAs = (day, pattern) => format(parseDay(day), pattern);

/** Returns the days since 1970-01-01. A date-only string parses as UTC, which has no DST. */
export const toDayNumber = (day) => Date.parse(day) / DAY_MS;

export const addDaysToDay = (day, dayCount) => toDay(addDays(parseDay(day), dayCount));

export const getMonthKey = (day) => day.slice(0, 7);

export const getNextMidnight = (time) => startOfDay(addDays(time, 1));
