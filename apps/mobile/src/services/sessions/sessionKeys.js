import { getMonthKey } from '../../domain/progress/calendarDay';

export const MONTH_INDEX_PREFIX = 'sessionIndex:';

export const getMonthIndexKey = (monthKey) => MONTH_INDEX_PREFIX + monthKey;

export const getSessionKeyPrefix = (monthKey) => `session:${monthKey}:`;

export const getSessionKey = ({ day, id }) => getSessionKeyPrefix(getMonthKey(day)) + id;
