import times from 'lodash/times';
import { z } from 'zod';

import { selectActiveDays } from '../progress/activeDays';
import { addDaysToDay, DAYS_PER_WEEK } from '../progress/calendarDay';
import { getPeriod } from '../progress/periods';
import { getCurrentStreak } from '../progress/streak';
import { getRepTotals } from '../progress/totals';
import { countSchema } from '../sessions/session';
import { describeWorkout } from '../workouts/describeWorkout';
import { getWorkoutName } from '../workouts/workout';

export const widgetSnapshotSchema = z.object({
  day: z.iso.date(),
  streak: countSchema,
  totals: z.record(z.enum(['today', 'week', 'month', 'year', 'all']), countSchema),
  // Whether each day of the week has a workout, from Monday.
  weekActivity: z.array(z.boolean()).length(DAYS_PER_WEEK),
  lastWorkout: z.object({ name: z.string(), day: z.iso.date(), totalReps: countSchema }).nullable(),
  nextWorkout: z.object({ name: z.string(), lengthText: z.string() }).nullable(),
});

function getWeekActivity(summaries, day) {
  const week = getPeriod('week', day);
  const activeDays = selectActiveDays(summaries, week).map((entry) => entry.day);
  return times(DAYS_PER_WEEK, (index) => activeDays.includes(addDaysToDay(week.firstDay, index)));
}

const toLastWorkout = (summary) => ({
  name: getWorkoutName(summary),
  day: summary.day,
  totalReps: summary.totalReps,
});

const toNextWorkout = (workout) => ({
  name: getWorkoutName(workout),
  lengthText: describeWorkout(workout).lengthText,
});

/** Returns what every widget shows on `day`. `summaries` is newest first; `nextWorkout` may be null. */
export function createWidgetSnapshot({ summaries, nextWorkout }, day) {
  return {
    day,
    streak: getCurrentStreak(summaries, day),
    totals: getRepTotals(summaries, day),
    weekActivity: getWeekActivity(summaries, day),
    lastWorkout: summaries.length > 0 ? toLastWorkout(summaries[0]) : null,
    nextWorkout: nextWorkout && toNextWorkout(nextWorkout),
  };
}
