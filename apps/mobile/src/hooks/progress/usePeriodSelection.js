import { useMemo, useState } from 'react';

import { getAllTimePeriod, getFirstSessionDay } from '../../domain/progress/periodReport';
import { getNextPeriod, getPeriod, getPreviousPeriod } from '../../domain/progress/periods';

/** The period that Progress shows. A step function is null at the first or the current period. */
export function usePeriodSelection(summaries, today) {
  // A null `anchorDay` follows `today` across midnight.
  const [{ unit, anchorDay }, setSelection] = useState({ unit: 'week', anchorDay: null });

  const period = useMemo(
    () =>
      unit === 'all' ? getAllTimePeriod(summaries, today) : getPeriod(unit, anchorDay ?? today),
    [summaries, today, unit, anchorDay],
  );

  const selectPeriod = ({ lastDay }) =>
    setSelection({ unit, anchorDay: lastDay < today ? lastDay : null });

  const hasPrevious = period.firstDay > getFirstSessionDay(summaries);
  const hasNext = period.lastDay < today;
  return {
    period,
    selectUnit: (nextUnit) => setSelection({ unit: nextUnit, anchorDay: null }),
    selectPrevious: hasPrevious ? () => selectPeriod(getPreviousPeriod(period)) : null,
    selectNext: hasNext ? () => selectPeriod(getNextPeriod(period)) : null,
  };
}
