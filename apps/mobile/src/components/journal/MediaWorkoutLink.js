import { useNavigation } from '@react-navigation/native';

import { getWorkoutName } from '../../domain/workouts/workout';
import { useSessionSummaries } from '../../hooks/sessions/useSessions';
import { formatCount, formatDuration } from '../../utils/format';
import { Column, ListRow } from '../ui';

/** Opens an item's workout. For an unsaved workout it keeps its height, so that pages do not jump. */
export function MediaWorkoutLink({ sessionId }) {
  const navigation = useNavigation();
  const { data: summaries } = useSessionSummaries();
  const summary = summaries?.find(({ id }) => id === sessionId);

  if (!summary) return <Column height="$control" />;
  return (
    <ListRow
      title={getWorkoutName(summary)}
      subtitle={`${formatCount(summary.totalReps, 'rep')} · ${formatDuration(summary.durationSec)}`}
      onPress={() => navigation.navigate('SessionDetail', { sessionId })}
    />
  );
}
