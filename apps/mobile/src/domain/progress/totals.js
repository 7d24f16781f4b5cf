import { listActiveDays, selectActiveDays, sumReps } from './activeDays';
import { getPeriod } from './periods';

/** Returns the reps of the calendar periods that contain `today`. Assessments do not count. */
export function getRepTotals(summaries, today) {
  const sumPeriodReps = (unit) => sumReps(selectActiveDays(summaries, getPeriod(unit, today)));
  return {
    today: sumPeriodReps('day'),
    week: sumPeriodReps('week'),
    month: sumPeriodReps('month'),
    year: sumPeriodReps('year'),
    all: sumReps(listActiveDays(summaries)),
  };
}
