import { useNavigation } from '@react-navigation/native';

import { WORKOUTS_PER_WEEK } from '../../domain/plan/planSchema';
import { describeWorkout } from '../../domain/workouts/describeWorkout';
import { isMaxTest } from '../../domain/workouts/workout';
import { formatCount } from '../../utils/format';
import { CardLink } from './CardLink';
import { HomeCard } from './HomeCard';
import { MiniBars } from './MiniBars';

const STATUS_COLORS = { done: '$fillStrong', skipped: '$fillSubtle', pending: '$fillSelected' };

function toBar(session, plan) {
  const isCurrent = session.id === plan.nextSessionId;
  return {
    value: isMaxTest(session) ? plan.baselineMaxReps : describeWorkout(session).totalTargetReps,
    label: session.dayIndex + 1,
    color: isCurrent ? '$flame' : STATUS_COLORS[session.status],
    isCurrent,
  };
}

export function PlanCard({ plan }) {
  const navigation = useNavigation();
  const workoutsBeforeTest = WORKOUTS_PER_WEEK - plan.day;
  return (
    <HomeCard
      overline="Your plan"
      title={`Week ${plan.week}`}
      message={
        workoutsBeforeTest > 0
          ? `${formatCount(workoutsBeforeTest, 'workout')}, then a test`
          : 'Your test is next'
      }
      glowColor={null}
      renderArt={(height) => (
        <MiniBars
          height={height}
          summary={`Day ${plan.day} of ${WORKOUTS_PER_WEEK} is next`}
          bars={plan.sessions.map((session) => toBar(session, plan))}
        />
      )}
      action={<CardLink label="View plan" onPress={() => navigation.navigate('Plan')} />}
    />
  );
}
