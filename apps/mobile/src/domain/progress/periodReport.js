import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import min from 'lodash/min';
import sumBy from 'lodash/sumBy';

import { selectTrainingSessions } from '../sessions/session';
import { selectActiveDays, selectDayRange, sumReps } from './activeDays';
import { addDaysToDay, toDayNumber } from './calendarDay';
import { memoizeByReference } from './memoizeByReference';
import { getEarlierMonth, getPeriod, getPreviousPeriod, listPeriods } from './periods';
import { getLongestStreak } from './streak';

const BUCKET_UNITS = { week: 'day', month: 'day', year: 'month' };
// The leading characters of a day that identify its bucket, so that grouping parses no date.
const BUCKET_KEY_LENGTHS = { day: 10, month: 7, year: 4 };
const MIN_ALL_TIME_MONTHS = 6;
const MAX_MONTH_BUCKETS = 36;

export const getFirstSessionDay = memoizeByReference((summaries) =>
  min(summaries.map(({ day }) => day)),
);

/** Returns the whole months from the first session to `today`, and at least MIN_ALL_TIME_MONTHS. */
export function getAllTimePeriod(summaries, today) {
  const firstDay = min([
    getPeriod('month', getFirstSessionDay(summaries) ?? today).firstDay,
    getEarlierMonth(today, MIN_ALL_TIME_MONTHS - 1).firstDay,
  ]);
  return { unit: 'all', firstDay, lastDay: getPeriod('month', today).lastDay };
}

function getBucketUnit({ unit, firstDay, lastDay }) {
  if (unit !== 'all') return BUCKET_UNITS[unit];
  return firstDay > getEarlierMonth(lastDay, MAX_MONTH_BUCKETS).lastDay ? 'month' : 'year';
}

/**
 * Returns the `sessions` and figures of `period`, and its `buckets`: the days, months or years that a chart draws, each
 * a period with `totalReps`, `maxSetReps` and `streakLength`. Assessments count only towards
 * `maxSetReps`. A streak keeps the days that it had before the period began.
 */
export function buildPeriodReport(summaries, period) {
  const sessions = selectDayRange(summaries, period);
  const trainingSessions = selectTrainingSessions(sessions);
  const activeDays = selectActiveDays(summaries, period);

  const bucketUnit = getBucketUnit(period);
  const getBucketKey = (day) => day.slice(0, BUCKET_KEY_LENGTHS[bucketUnit]);
  const sessionsByBucket = groupBy(sessions, ({ day }) => getBucketKey(day));
  const activeDaysByBucket = groupBy(activeDays, ({ day }) => getBucketKey(day));
  const buckets = listPeriods(bucketUnit, period).map((bucket) => {
    const key = getBucketKey(bucket.firstDay);
    const bucketDays = activeDaysByBucket[key] ?? [];
    return {
      ...bucket,
      totalReps: sumReps(bucketDays),
      maxSetReps: max(sessionsByBucket[key]?.map(({ maxSetReps }) => maxSetReps)) ?? 0,
      streakLength: getLongestStreak(bucketDays),
    };
  });

  return {
    period,
    sessions,
    totalReps: sumReps(buckets),
    workoutCount: trainingSessions.length,
    activeDayCount: activeDays.length,
    durationSec: sumBy(trainingSessions, ({ durationSec }) => durationSec),
    buckets,
  };
}

/**
 * Returns `{ percent, isPartial }`, the change in reps from the previous period, or null if either
 * has none. A period in progress is compared with as many days of the previous one.
 */
export function getRepChange(summaries, period, today) {
  if (period.unit === 'all') return null;
  const isPartial = today < period.lastDay;
  const { firstDay, lastDay } = getPreviousPeriod(period);
  const matchingDay = addDaysToDay(firstDay, toDayNumber(today) - toDayNumber(period.firstDay));
  const previousRange = { firstDay, lastDay: isPartial ? min([lastDay, matchingDay]) : lastDay };

  const totalReps = sumReps(selectActiveDays(summaries, period));
  const previousReps = sumReps(selectActiveDays(summaries, previousRange));
  if (totalReps === 0 || previousReps === 0) return null;
  return { percent: Math.round((totalReps / previousReps - 1) * 100), isPartial };
}
