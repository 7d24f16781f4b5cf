import { useMemo } from 'react';

import { buildPeriodReport, getRepChange } from '../../domain/progress/periodReport';
import { useToday } from '../../hooks/app/useToday';
import { usePeriodSelection } from '../../hooks/progress/usePeriodSelection';
import { ActivityCalendar } from './ActivityCalendar';
import { MetricChart } from './MetricChart';
import { PeriodFigures } from './PeriodFigures';
import { PeriodPicker } from './PeriodPicker';
import { PeriodWorkouts } from './PeriodWorkouts';
import { RepChange } from './RepChange';

/** The period switch and everything that follows it. */
export function PeriodOverview({ summaries }) {
  const today = useToday();
  const selection = usePeriodSelection(summaries, today);
  const { period } = selection;

  const report = useMemo(() => buildPeriodReport(summaries, period), [summaries, period]);
  const change = useMemo(() => getRepChange(summaries, period, today), [summaries, period, today]);
  const chartProps = { period, buckets: report.buckets };

  return (
    <>
      <PeriodPicker selection={selection} />
      <MetricChart metric="totalReps" headlineValue={report.totalReps} {...chartProps}>
        {change && <RepChange change={change} unit={period.unit} />}
      </MetricChart>
      <PeriodFigures report={report} />
      <MetricChart metric="maxSetReps" {...chartProps} />
      <MetricChart metric="streakLength" {...chartProps} />
      <ActivityCalendar summaries={summaries} period={period} today={today} />
      <PeriodWorkouts sessions={report.sessions} period={period} />
    </>
  );
}
