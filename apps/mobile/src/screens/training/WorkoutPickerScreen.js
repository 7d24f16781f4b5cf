import { CustomWorkoutsSection } from '../../components/creator/CustomWorkoutsSection';
import { AssessmentOption, PlannedWorkoutOption } from '../../components/picker/PlanOption';
import { WorkoutOption } from '../../components/picker/WorkoutOption';
import { QueryBoundary, Screen, Section, Text } from '../../components/ui';
import { findPendingAssessment } from '../../domain/plan/assessment';
import { getCurrentMaxReps, listStandardWorkouts } from '../../domain/plan/standardWorkouts';
import { FREE_COUNT_WORKOUT } from '../../domain/workouts/workout';
import { usePlan } from '../../hooks/plan/usePlan';
import { useProfile } from '../../hooks/profile/useProfile';
import { useSessionSummaries } from '../../hooks/sessions/useSessions';
import { useStartWorkout } from '../../hooks/workouts/useStartWorkout';

export function WorkoutPickerScreen() {
  const planQuery = usePlan();
  const summariesQuery = useSessionSummaries();
  const profileQuery = useProfile();
  const startWorkout = useStartWorkout();

  function renderOptions(plan, summaries, { level }) {
    const maxReps = getCurrentMaxReps(plan, summaries);
    const workouts = [...listStandardWorkouts({ maxReps, level }), FREE_COUNT_WORKOUT];
    return (
      <>
        <Section title="Your plan">
          {plan ? (
            <PlannedWorkoutOption plan={plan} onStart={startWorkout} />
          ) : (
            <AssessmentOption pendingTest={findPendingAssessment({ summaries, plan })} />
          )}
        </Section>
        <Section
          title="Workouts"
          action={maxReps !== null && <Text variant="caption">Sized to your max of {maxReps}</Text>}
        >
          {workouts.map((workout) => (
            <WorkoutOption key={workout.type} workout={workout} onStart={startWorkout} />
          ))}
        </Section>
        <CustomWorkoutsSection />
      </>
    );
  }

  return (
    <Screen title="Choose a workout">
      <QueryBoundary
        queries={[planQuery, summariesQuery, profileQuery]}
        errorMessage="Your workouts couldn’t be read."
      >
        {renderOptions}
      </QueryBoundary>
    </Screen>
  );
}
