import { View } from 'react-native';

import { colors, spacing } from '../../config/theme';
import { formatDayAs } from '../../domain/progress/calendarDay';
import { getWorkoutName } from '../../domain/workouts/workout';
import { formatCount, formatDuration, formatNumber, pluralizeNoun } from '../../utils/format';
import { Column, Logo, Row, Text } from '../ui';
import { RepBurst } from './RepBurst';

const ASPECT_RATIO = 4 / 5;
const ART_WIDTH_RATIO = 0.6;
const CARD_STYLE = {
  justifyContent: 'space-between',
  gap: spacing.sm,
  padding: spacing.gutter,
  backgroundColor: colors.canvas,
};

/** The image that a user shares. `ref` is the view to capture. */
export function ShareCard({ ref, session, width }) {
  const details = [
    formatDuration(session.durationSec),
    session.verified ? 'Counted by camera' : 'Counted by tapping',
  ];
  return (
    <View
      ref={ref}
      accessible
      role="img"
      aria-label={`Share card: ${formatCount(session.totalReps, 'sit-up')}, ${getWorkoutName(session)}`}
      // Android cannot capture a view that it has flattened.
      collapsable={false}
      style={[CARD_STYLE, { width, minHeight: Math.round(width / ASPECT_RATIO) }]}
    >
      <Row justifyContent="space-between" flexWrap="wrap">
        <Logo />
        <Text variant="caption">{formatDayAs(session.day, 'd MMM yyyy')}</Text>
      </Row>
      <RepBurst reps={session.reps} size={width * ART_WIDTH_RATIO} />
      <Column>
        <Row alignItems="baseline" flexWrap="wrap" columnGap="$sm">
          <Text variant="display">{formatNumber(session.totalReps)}</Text>
          <Text variant="heading">{pluralizeNoun(session.totalReps, 'sit-up')}</Text>
        </Row>
        <Text variant="strong">{getWorkoutName(session)}</Text>
        <Text variant="caption">{details.join(' · ')}</Text>
      </Column>
    </View>
  );
}
