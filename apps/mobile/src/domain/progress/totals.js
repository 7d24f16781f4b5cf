import { listActiveDays, selectDayRange, sumReps } from './activeDays';
import { getPeriod } from './periods';

/** Returns the reps of the calendar periods that contain `today`. Assessments do not count. */
export function getRepTotals(summaries, today) {
  const activeDays = listActiveDays(summaries);
  const sumPeriodReps = (unit) => sumReps(selectDayRange(activeDays, getPeriod(unit, today)));
  return {
    today: sumPeriodReps('day'),
    week: sumPeriodReps('week'),
    month: sumPeriodReps('month'),
    year: sumPeriodReps('year'),
    all: sumReps(activeDays),
  };
}
