import { useNavigation } from '@react-navigation/native';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';

import { describeWorkout } from '../../domain/workouts/describeWorkout';
import { useCustomWorkouts } from '../../hooks/creator/useCustomWorkouts';
import { useOpenCreator } from '../../hooks/creator/useOpenCreator';
import { usePremium } from '../../hooks/premium/usePremium';
import { Badge, Card, ListRow, LoadingState, QueryBoundary, Section } from '../ui';

const LOADING_STATE = <LoadingState cardHeights={[66]} />;

export function CustomWorkoutsSection() {
  const navigation = useNavigation();
  const workoutsQuery = useCustomWorkouts();
  const { isLoading, canUse } = usePremium();
  const openCreator = useOpenCreator();

  const renderWorkouts = (workouts) => (
    <Card variant="list">
      <ListRow
        icon={Plus}
        title="Create workout"
        trailing={canUse('creator') ? undefined : <Badge label="Premium" icon={Lock} />}
        onPress={() => openCreator()}
      />
      {workouts.map((workout) => (
        <ListRow
          key={workout.id}
          icon={ListOrdered}
          title={workout.name}
          subtitle={describeWorkout(workout).text}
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
