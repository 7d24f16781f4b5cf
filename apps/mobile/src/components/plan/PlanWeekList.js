import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { colors } from '../../config/theme';
import { describeWorkout } from '../../domain/workouts/describeWorkout';
import { getWorkoutName } from '../../domain/workouts/workout';
import { formatCount } from '../../utils/format';
import { Badge, Card, ListRow } from '../ui';
import { DayMarker } from './DayMarker';

function formatStatus(session) {
  if (session.status === 'skipped') return 'Skipped';
  if (!session.result) return describeWorkout(session).text;
  const { totalReps, isHit } = session.result;
  return `${formatCount(totalReps, 'rep')} · ${isHit ? 'Targets hit' : 'Targets missed'}`;
}

export function PlanWeekList({ plan, isLocked }) {
  const nextBadge = isLocked ? (
    <Badge label="Locked" icon={Lock} />
  ) : (
    <Badge label="Next" color={colors.text} />
  );
  return (
    <Card variant="list" role="list" aria-label={`Week ${plan.week}`}>
      {plan.sessions.map((session) => {
        const isNext = session.id === plan.nextSessionId;
        return (
          <View key={session.id} accessible role="listitem">
            <ListRow
              leading={<DayMarker session={session} isNext={isNext} />}
              title={getWorkoutName(session)}
              subtitle={formatStatus(session)}
              color={session.status === 'pending' ? colors.text : colors.textSecondary}
              trailing={isNext && nextBadge}
            />
          </View>
        );
      })}
    </Card>
  );
}
