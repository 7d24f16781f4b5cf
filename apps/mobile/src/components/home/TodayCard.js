import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';

import { colors } from '../../config/theme';
import { getNextWorkout } from '../../domain/plan/plan';
import { describeWorkout } from '../../domain/workouts/describeWorkout';
import { getWorkoutName } from '../../domain/workouts/workout';
import { usePlanAccess } from '../../hooks/plan/usePlanAccess';
import { formatCount } from '../../utils/format';
import { Button, Column } from '../ui';
import { CardLink } from './CardLink';
import { HomeCard } from './HomeCard';
import { WorkoutArt } from './WorkoutArt';

const OVERLINE = 'Today’s workout';

const renderDoneArt = (height) => (
  <Column alignItems="center">
    <CircleCheck size={height * 0.8} strokeWidth={1.2} color={colors.success} />
  </Column>
);

/** `completedSession` is today's saved session of the plan, if there is one. */
export function TodayCard({ plan, completedSession }) {
  const navigation = useNavigation();
  const { isLocked, openPaywall } = usePlanAccess(plan);

  const workout = getNextWorkout(plan);
  const workoutName = getWorkoutName(workout);
  const unlockButton = (
    <Button
      label={`Unlock week ${plan.week}`}
      icon={Lock}
      variant="secondary"
      isCompact
      onPress={openPaywall}
    />
  );
  const renderPlanLink = (label) => (
    <CardLink label={label} onPress={() => navigation.navigate('Plan')} />
  );

  if (completedSession) {
    return (
      <HomeCard
        overline={OVERLINE}
        title="Done for today"
        message={`${getWorkoutName(completedSession)} · ${formatCount(completedSession.totalReps, 'rep')}`}
        glowColor={colors.success}
        renderArt={renderDoneArt}
        action={isLocked ? unlockButton : renderPlanLink(`Up next: ${workoutName}`)}
      />
    );
  }
  if (isLocked) {
    return (
      <HomeCard
        overline={OVERLINE}
        title={`Week ${plan.week} is locked`}
        message="Continue with Premium. Basic workouts stay free."
        renderArt={(height) => (
          <WorkoutArt workout={workout} height={height} color="$fillSelected" />
        )}
        isArtOptional
        action={unlockButton}
      />
    );
  }
  return (
    <HomeCard
      overline={OVERLINE}
      title={workoutName}
      message={describeWorkout(workout).text}
      renderArt={(height) => <WorkoutArt workout={workout} height={height} />}
      action={renderPlanLink(`Week ${plan.week} · Day ${plan.day}`)}
    />
  );
}
