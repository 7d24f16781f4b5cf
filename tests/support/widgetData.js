import { MAX_TEST_WORKOUT } from '../../apps/mobile/src/domain/workouts/workout';
import { buildSession } from './buildSession';

// A Wednesday, chosen so that the five totals differ.
export const WIDGET_DAY = '2027-03-10';

export const WIDGET_DATA = {
  summaries: [
    buildSession({ day: WIDGET_DAY, totalReps: 45, type: 'tabata' }),
    buildSession({ day: '2027-03-09', totalReps: 30 }),
    buildSession({ day: '2027-03-02', totalReps: 100 }),
    buildSession({ day: '2027-01-15', totalReps: 200 }),
    buildSession({ day: '2026-12-31', totalReps: 900 }),
  ],
  nextWorkout: MAX_TEST_WORKOUT,
};

export const EMPTY_WIDGET_DATA = { summaries: [], nextWorkout: null };

/** What each layout shows on both platforms, in reading order. */
export const EXPECTED_WIDGET_TEXTS = {
  small: ['2', 'day streak', '45 reps today'],
  medium: [
    ['2', 'day streak'],
    ['Last · Today', '45 reps · Tabata'],
    ['Next · 1 min', '60-second test'],
    ['45', 'Today', '75', 'Week', '175', 'Month', '375', 'Year', '1,275', 'All time'],
  ].flat(),
  empty: ['No workouts yet', 'Tap to start your first.'],
};

/** `[localTime, expectedTexts]` of the small layout, while the app stays closed after WIDGET_DAY. */
export const WIDGET_TURNOVER_CASES = [
  ['2027-03-10T23:59:59', EXPECTED_WIDGET_TEXTS.small],
  ['2027-03-11T00:00:00', ['2', 'day streak', '0 reps today']],
  ['2027-03-12T00:00:00', ['0', 'day streak', '0 reps today']],
];
