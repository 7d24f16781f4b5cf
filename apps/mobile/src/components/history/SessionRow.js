import { useNavigation } from '@react-navigation/native';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { memo } from 'react';

import { getWorkoutName, isMaxTest } from '../../domain/workouts/workout';
import { useToday } from '../../hooks/app/useToday';
import { formatCount, formatDay, formatRoundedDuration } from '../../utils/format';
import { WORKOUT_TYPE_DETAILS } from '../plan/workoutTypeDetails';
import { ListRow, Text } from '../ui';

function getSessionIcon(session) {
  if (session.type === 'custom') return ListOrdered;
  return WORKOUT_TYPE_DETAILS[isMaxTest(session) ? 'maxtest' : session.type].icon;
}

/** A saved workout, from its summary. A press opens its detail. */
export const SessionRow = memo(function SessionRow({ session }) {
  const navigation = useNavigation();
  const today = useToday();
  const details = [formatDay(session.day, today), formatRoundedDuration(session.durationSec)];
  if (!session.verified) details.push('Unverified');
  return (
    <ListRow
      icon={getSessionIcon(session)}
      title={getWorkoutName(session)}
      subtitle={details.join(' · ')}
      trailing={<Text variant="strong">{formatCount(session.totalReps, 'rep')}</Text>}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
    />
  );
});
