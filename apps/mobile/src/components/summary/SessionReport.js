import Pointer from 'lucide-react-native/icons/pointer';
import { memo } from 'react';

import { isMaxTest } from '../../domain/workouts/workout';
import { useCountUp } from '../../hooks/workouts/useCountUp';
import { formatDuration, formatNumber } from '../../utils/format';
import { Column, Notice, StatGrid, StatTile } from '../ui';
import { RepChart } from './RepChart';
import { SetList } from './SetList';

const formatPercent = (value) => `${value}%`;

function Figure({ value, formatValue = formatNumber, countsUp, ...tileProps }) {
  const displayedValue = useCountUp(value ?? 0, countsUp);
  return <StatTile value={value === null ? '–' : formatValue(displayedValue)} {...tileProps} />;
}

const listFigures = ({ totalReps, sets, durationSec, bestPaceRpm, romScore }) => [
  { label: 'Reps', value: totalReps },
  { label: 'Sets', value: sets.length },
  { label: 'Duration', value: durationSec, formatValue: formatDuration },
  { label: 'Best pace', value: Math.round(bestPaceRpm), caption: 'reps/min' },
  {
    label: 'Range of motion',
    value: romScore,
    formatValue: formatPercent,
    caption: romScore === null ? 'The camera saw no attempts' : 'of your attempts were full reps',
  },
];

/** The figures, rep chart and sets of a whole session. With `countsUp` the figures rise from 0. */
export const SessionReport = memo(function SessionReport({ session, countsUp = false }) {
  const { sets, reps } = session;
  const hasSetDetails = sets.length > 1 || sets.some(({ targetReps }) => targetReps !== null);
  return (
    <Column gap="$md">
      {!session.verified && (
        <Notice
          icon={Pointer}
          message="Unverified: counted by tapping, so it stays off the leaderboards."
        />
      )}
      {isMaxTest(session) && session.wasPaused && (
        <Notice message="This test was paused, so it doesn’t rank as a 60-second result." />
      )}
      <StatGrid>
        {listFigures(session).map((figure) => (
          <Figure key={figure.label} countsUp={countsUp} {...figure} />
        ))}
      </StatGrid>
      {reps.length > 0 && <RepChart reps={reps} />}
      {hasSetDetails && <SetList sets={sets} />}
    </Column>
  );
});
