import { useCustomWorkout } from '../../hooks/creator/useCustomWorkouts';
import { QueryBoundary, Screen } from '../ui';
import { WorkoutNotFoundState } from '../workouts/WorkoutNotFoundState';

/** Calls `children` with the saved workout, or shows a screen for its loading, error or missing state. */
export function CustomWorkoutBoundary({ title, workoutId, children }) {
  const workoutQuery = useCustomWorkout(workoutId);
  if (workoutQuery.data) return children(workoutQuery.data);
  return (
    <Screen title={title}>
      <QueryBoundary queries={[workoutQuery]} errorMessage="This workout couldn’t be read.">
        {() => <WorkoutNotFoundState />}
      </QueryBoundary>
    </Screen>
  );
}
