import { formatNumber } from '../../utils/format';
import { Card, Column, Text } from '../ui';

const MAX_MINUTES_SHOWN = 600;

function formatTrainingTime(durationSec) {
  const minutes = Math.ceil(durationSec / 60);
  return minutes <= MAX_MINUTES_SHOWN
    ? `${minutes} min`
    : `${formatNumber(Math.round(minutes / 60))} h`;
}

export function PeriodFigures({ report }) {
  const figures = {
    Workouts: formatNumber(report.workoutCount),
    'Active days': formatNumber(report.activeDayCount),
    Time: formatTrainingTime(report.durationSec),
  };
  return (
    <Card flexDirection="row" flexWrap="wrap">
      {Object.entries(figures).map(([label, value]) => (
        <Column key={label} role="group" aria-label={label} flexGrow={1} alignItems="center">
          <Text variant="heading">{value}</Text>
          <Text variant="caption">{label}</Text>
        </Column>
      ))}
    </Card>
  );
}
