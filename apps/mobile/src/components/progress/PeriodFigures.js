import { formatNumber, formatRoundedDuration } from '../../utils/format';
import { Card, Column, Text } from '../ui';

export function PeriodFigures({ report }) {
  const figures = {
    Workouts: formatNumber(report.workoutCount),
    'Active days': formatNumber(report.activeDayCount),
    Time: formatRoundedDuration(report.durationSec),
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
