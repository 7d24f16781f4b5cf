import {
  FREE_COUNT_WORKOUT,
  getWorkoutName,
  MAX_TEST_WORKOUT,
} from '../../domain/workouts/workout';
import { useStartWorkout } from '../../hooks/workouts/useStartWorkout';
import { WORKOUT_TYPE_DETAILS } from '../plan/workoutTypeDetails';
import { Button, Row } from '../ui';

const WORKOUTS = [MAX_TEST_WORKOUT, FREE_COUNT_WORKOUT];
const BUTTON_STYLE = { flexGrow: 1 };

export function QuickStartRow() {
  const startWorkout = useStartWorkout();
  return (
    <Row flexWrap="wrap" gap="$sm">
      {WORKOUTS.map((workout) => (
        <Button
          key={workout.type}
          label={getWorkoutName(workout)}
          icon={WORKOUT_TYPE_DETAILS[workout.type].icon}
          variant="secondary"
          isCompact
          style={BUTTON_STYLE}
          onPress={() => startWorkout(workout)}
        />
      ))}
    </Row>
  );
}
