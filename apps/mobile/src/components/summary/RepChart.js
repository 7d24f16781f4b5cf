import countBy from 'lodash/countBy';
import { useMemo, useState } from 'react';

import { colors } from '../../config/theme';
import { groupReps, summarizeReps } from '../../domain/sessions/repGroups';
import { formatCount } from '../../utils/format';
import { ChartCard } from '../charts/ChartCard';
import { Badge, PillGroup, Row } from '../ui';

const MAX_BAR_COUNT = 60;

const METRICS = {
  depthDeg: {
    label: 'Depth',
    summary: 'Average bend at the hip. Taller is deeper.',
    formatValue: (degrees) => (degrees === null ? 'Tapped' : `${Math.round(degrees)}°`),
  },
  durationSec: {
    label: 'Time',
    summary: 'Average time for a rep.',
    formatValue: (seconds) => `${seconds.toFixed(1)} s`,
  },
};
const METRIC_OPTIONS = Object.entries(METRICS).map(([value, { label }]) => ({ value, label }));
const REFUSAL_LABELS = { shallow: 'not high enough', tooFast: 'too fast', tooSlow: 'too slow' };

function describeGroup({ firstNumber, attemptCount, countedCount }) {
  if (attemptCount === 1)
    return `Attempt ${firstNumber}, ${countedCount ? 'counted' : 'not counted'}`;
  return `Attempts ${firstNumber}–${firstNumber + attemptCount - 1}, ${countedCount} counted`;
}

function listPoints(reps, metricKey) {
  return groupReps(reps, MAX_BAR_COUNT).map((group) => ({
    value: group[metricKey],
    valueText: METRICS[metricKey].formatValue(group[metricKey]),
    label: describeGroup(group),
    axisLabel: String(group.firstNumber),
    color: group.countedCount < group.attemptCount ? colors.warning : undefined,
  }));
}

function RefusalLegend({ reps }) {
  const countsByReason = countBy(reps, 'refusalReason');
  const reasons = Object.keys(REFUSAL_LABELS).filter((reason) => countsByReason[reason]);
  if (reasons.length === 0) return null;
  return (
    <Row flexWrap="wrap" gap="$sm">
      {reasons.map((reason) => (
        <Badge
          key={reason}
          label={`${formatCount(countsByReason[reason], 'attempt')} ${REFUSAL_LABELS[reason]}`}
          color={colors.warning}
        />
      ))}
    </Row>
  );
}

/** The depth or the time of each attempt in `reps`, which must not be empty. */
export function RepChart({ reps }) {
  const averages = useMemo(() => summarizeReps(reps), [reps]);
  const hasDepth = averages.depthDeg !== null;
  const [metricKey, setMetricKey] = useState(hasDepth ? 'depthDeg' : 'durationSec');
  const points = useMemo(() => listPoints(reps, metricKey), [reps, metricKey]);
  const { summary, formatValue } = METRICS[metricKey];

  return (
    <ChartCard
      title="Rep by rep"
      headline={formatValue(averages[metricKey])}
      summary={summary}
      points={points}
    >
      <RefusalLegend reps={reps} />
      {hasDepth && (
        <PillGroup
          label="Measure"
          options={METRIC_OPTIONS}
          value={metricKey}
          onChange={setMetricKey}
        />
      )}
    </ChartCard>
  );
}
