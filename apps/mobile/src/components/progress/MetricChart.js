import maxBy from 'lodash/maxBy';
import { useMemo } from 'react';

import { colors } from '../../config/theme';
import { formatAxisLabel, formatBucket } from '../../domain/progress/periodLabels';
import { formatCount, formatNumber } from '../../utils/format';
import { ChartCard } from '../charts/ChartCard';

const METRICS = {
  totalReps: {
    title: 'Total reps',
    unitName: 'rep',
    describePeak: (peak, bucketUnit) =>
      `Best ${bucketUnit}: ${peak.label} (${formatNumber(peak.value)})`,
  },
  maxSetReps: {
    title: 'Max reps',
    unitName: 'rep',
    type: 'line',
    describePeak: (peak) => `Most in one set: ${peak.label}`,
  },
  streakLength: {
    title: 'Streak',
    unitName: 'day',
    color: colors.flame,
    describePeak: (peak) => `At its longest: ${peak.label}`,
  },
};

function describeEmptyReport({ sessions, workoutCount }) {
  if (workoutCount > 0) return 'No reps in this period';
  return sessions.length > 0
    ? 'Assessments don’t count towards totals'
    : 'No workouts in this period';
}

/** Charts one `metric` of a period report's buckets. The headline defaults to the highest bucket. */
export function MetricChart({ metric, report, headlineValue, children }) {
  const { period, buckets } = report;
  const { unitName, describePeak, ...cardProps } = METRICS[metric];
  const points = useMemo(
    () =>
      buckets.map((bucket) => ({
        // A line passes over a rest day instead of dropping to 0.
        value: bucket[metric] || null,
        valueText: formatCount(bucket[metric], unitName),
        label: formatBucket(bucket),
        axisLabel: formatAxisLabel(bucket, period),
      })),
    [buckets, metric, period, unitName],
  );
  const peak = maxBy(points, 'value');
  return (
    <ChartCard
      {...cardProps}
      points={points}
      headline={formatCount(headlineValue ?? peak?.value ?? 0, unitName)}
      summary={peak ? describePeak(peak, buckets[0].unit) : describeEmptyReport(report)}
    >
      {children}
    </ChartCard>
  );
}
