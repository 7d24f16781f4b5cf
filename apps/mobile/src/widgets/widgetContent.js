import { formatCount, formatDay, formatNumber } from '../utils/format';

const TOTAL_LABELS = {
  today: 'Today',
  week: 'Week',
  month: 'Month',
  year: 'Year',
  all: 'All time',
};
// Five totals share one row, which has no room for six digits each.
const MIN_ABBREVIATED_TOTAL = 100_000;

const formatTotal = (total) =>
  total < MIN_ABBREVIATED_TOTAL
    ? formatNumber(total)
    : `${formatNumber(Math.floor(total / 1000))}k`;

function formatEmptyContent({ nextWorkout }) {
  const title = 'No workouts yet';
  const message = nextWorkout ? `Next: ${nextWorkout.name}` : 'Tap to start your first.';
  return { isEmpty: true, title, message, accessibilityLabel: `${title}. ${message}` };
}

function formatWorkouts({ day, lastWorkout, nextWorkout }) {
  const lastWorkoutRow = {
    label: `Last · ${formatDay(lastWorkout.day, day)}`,
    value: `${formatCount(lastWorkout.totalReps, 'rep')} · ${lastWorkout.name}`,
  };
  if (!nextWorkout) return [lastWorkoutRow];
  return [lastWorkoutRow, { label: `Next · ${nextWorkout.lengthText}`, value: nextWorkout.name }];
}

/** Returns the text of every widget. It holds no null, which iOS cannot store in UserDefaults. */
export function formatWidgetContent(snapshot) {
  if (!snapshot.lastWorkout) return formatEmptyContent(snapshot);

  const streak = { value: formatNumber(snapshot.streak), label: 'day streak' };
  const todayText = `${formatCount(snapshot.totals.today, 'rep')} today`;
  const workouts = formatWorkouts(snapshot);
  const totals = Object.entries(TOTAL_LABELS).map(([period, label]) => ({
    label,
    value: formatTotal(snapshot.totals[period]),
  }));
  const spokenLines = [
    `${streak.value} ${streak.label}`,
    ...totals.map(({ label, value }) => `${label}: ${value} reps`),
    ...workouts.map(({ label, value }) => `${label}: ${value}`),
  ];
  return {
    isEmpty: false,
    streak,
    hasStreak: snapshot.streak > 0,
    todayText,
    weekActivity: snapshot.weekActivity,
    workouts,
    totals,
    accessibilityLabel: spokenLines.join('. '),
  };
}
