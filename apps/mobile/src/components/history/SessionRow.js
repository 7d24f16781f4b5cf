import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { getWorkoutName } from '../../domain/workouts/workout';
import { useToday } from '../../hooks/app/useToday';
import { formatCount, formatDay, formatRoundedDuration } from '../../utils/format';
import { ListRow, Text } from '../ui';

/** A saved workout, from its summary. A press opens its detail. */
export const SessionRow = memo(function SessionRow({ session }) {
  const navigation = useNavigation();
  const today = useToday();
  const details = [formatDay(session.day, today), formatRoundedDuration(session.durationSec)];
  if (!session.verified) details.push('Unverified');
  return (
    <ListRow
      title={getWorkoutName(session)}
      subtitle={details.join(' · ')}
      trailing={<Text variant="strong">{formatCount(session.totalReps, 'rep')}</Text>}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
    />
  );
});
