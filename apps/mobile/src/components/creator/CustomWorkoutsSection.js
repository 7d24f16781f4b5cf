import { useNavigation } from '@react-navigation/native';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';

import { describeWorkout } from '../../domain/workouts/describeWorkout';
import { useCustomWorkouts } from '../../hooks/creator/useCustomWorkouts';
import { useOpenCreator } from '../../hooks/creator/useOpenCreator';
import { usePremium } from '../../hooks/premium/usePremium';
import { formatCount } from '../../utils/format';
import { Badge, Card, IconTile, ListRow, LoadingState, QueryBoundary, Section } from '../ui';
import { formatBlock } from './blockKinds';

const PREVIEW_BLOCK_COUNT = 3;
const LOADING_STATE = <LoadingState cardHeights={[70]} />;

function formatSubtitle({ blocks }) {
  const { setCount, lengthText } = describeWorkout({ blocks });
  const preview = blocks.slice(0, PREVIEW_BLOCK_COUNT).map(formatBlock).join(', ');
  const ellipsis = blocks.length > PREVIEW_BLOCK_COUNT ? '…' : '';
  return `${formatCount(setCount, 'set')} · ${lengthText}\n${preview}${ellipsis}`;
}

export function CustomWorkoutsSection() {
  const navigation = useNavigation();
  const workoutsQuery = useCustomWorkouts();
  const { isLoading, canUse } = usePremium();
  const openCreator = useOpenCreator();

  const renderWorkouts = (workouts) => (
    <Card variant="list">
      <ListRow
        leading={<IconTile icon={Plus} />}
        title="Create workout"
        trailing={canUse('creator') ? undefined : <Badge label="Premium" icon={Lock} />}
        onPress={() => openCreator()}
      />
      {workouts.map((workout) => (
        <ListRow
          key={workout.id}
          leading={<IconTile icon={ListOrdered} />}
          title={workout.name}
          subtitle={formatSubtitle(workout)}
          onPress={() => navigation.navigate('CustomWorkout', { workoutId: workout.id })}
        />
      ))}
    </Card>
  );

  return (
    <Section title="Your workouts">
      <QueryBoundary
        queries={[workoutsQuery]}
        errorMessage="Your workouts couldn’t be read."
        loading={LOADING_STATE}
      >
        {(workouts) => (isLoading ? LOADING_STATE : renderWorkouts(workouts))}
      </QueryBoundary>
    </Section>
  );
}
