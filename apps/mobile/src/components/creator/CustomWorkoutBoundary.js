import SearchX from 'lucide-react-native/icons/search-x';

import { useCustomWorkout } from '../../hooks/creator/useCustomWorkouts';
import { EmptyState, QueryBoundary, Screen } from '../ui';

/** Calls `children` with the saved workout, or shows a screen for its loading, error or missing state. */
export function CustomWorkoutBoundary({ title, workoutId, children }) {
  const workoutQuery = useCustomWorkout(workoutId);
  if (workoutQuery.data) return children(workoutQuery.data);
  return (
    <Screen title={title}>
      <QueryBoundary queries={[workoutQuery]} errorMessage="This workout couldn’t be read.">
        {() => (
          <EmptyState
            icon={SearchX}
            title="This workout was deleted"
            message="Go back to choose another."
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
