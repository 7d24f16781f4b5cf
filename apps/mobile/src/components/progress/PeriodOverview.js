import { memo, useDeferredValue, useMemo } from 'react';

import { buildPeriodReport, getRepChange } from '../../domain/progress/periodReport';
import { useToday } from '../../hooks/app/useToday';
import { usePeriodSelection } from '../../hooks/progress/usePeriodSelection';
import { LoadingState } from '../ui';
import { ActivityCalendar } from './ActivityCalendar';
import { MetricChart } from './MetricChart';
import { PeriodFigures } from './PeriodFigures';
import { PeriodPicker } from './PeriodPicker';
import { PeriodWorkouts } from './PeriodWorkouts';
import { RepChange } from './RepChange';

const LOADING_CARD_HEIGHTS = [284, 284];

const PeriodDetails = memo(function PeriodDetails({ report, summaries, today }) {
  const { period, sessions, workoutCount } = report;
  return (
    <>
      {workoutCount > 0 && <MetricChart metric="streakLength" report={report} />}
      <ActivityCalendar summaries={summaries} period={period} today={today} />
      <PeriodWorkouts sessions={sessions} period={period} />
    </>
  );
});

/** The period switch and everything that follows it. */
export const PeriodOverview = memo(function PeriodOverview({ summaries }) {
  const today = useToday();
  const selection = usePeriodSelection(summaries, today);
  const { period } = selection;

  const report = useMemo(() => buildPeriodReport(summaries, period), [summaries, period]);
  const change = useMemo(() => getRepChange(summaries, period, today), [summaries, period, today]);
  // The details start off screen, so the charts above do not wait for them.
  const deferredReport = useDeferredValue(report, null);

  return (
    <>
      <PeriodPicker selection={selection} />
      <MetricChart metric="totalReps" report={report} headlineValue={report.totalReps}>
        {change && <RepChange change={change} unit={period.unit} />}
      </MetricChart>
      {report.workoutCount > 0 && <PeriodFigures report={report} />}
      {report.sessions.length > 0 && <MetricChart metric="maxSetReps" report={report} />}
      {deferredReport ? (
        <PeriodDetails report={deferredReport} summaries={summaries} today={today} />
      ) : (
        <LoadingState cardHeights={LOADING_CARD_HEIGHTS} />
      )}
    </>
  );
});
