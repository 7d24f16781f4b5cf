import BedSingle from 'lucide-react-native/icons/bed-single';
import Timer from 'lucide-react-native/icons/timer';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import { isNormGroupComplete } from '../../domain/plan/norms';
import { WORKOUTS_PER_WEEK } from '../../domain/plan/planSchema';
import { LEVEL_NAMES } from '../../domain/profile/profile';
import { usePlanAccess } from '../../hooks/plan/usePlanAccess';
import { formatCount } from '../../utils/format';
import { NormRating } from '../assessment/NormRating';
import { Column, Heading, PointList, ProgressBar, Section, Text } from '../ui';
import { PlanWeekList } from './PlanWeekList';

const RULES = [
  { icon: TrendingUp, title: 'Hit every target', text: 'Your next targets rise by 10%.' },
  {
    icon: TrendingDown,
    title: 'Miss twice in a row',
    text: 'They ease by 10%. A skip isn’t a miss.',
  },
  { icon: Timer, title: 'Test on day 7', text: 'Your result is the next week’s baseline.' },
  { icon: BedSingle, title: 'Rest when you need to', text: 'The plan waits until you’re back.' },
];

export function PlanOverview({ plan, assessment }) {
  const { isLocked } = usePlanAccess(plan);
  return (
    <>
      <Column gap="$xs">
        <Heading variant="title">Week {plan.week}</Heading>
        <Text color="$textSecondary">
          {LEVEL_NAMES[plan.level]} · Baseline {formatCount(plan.baselineMaxReps, 'rep')}
        </Text>
      </Column>
      <ProgressBar label="Progress this week" progress={(plan.day - 1) / WORKOUTS_PER_WEEK} />
      <PlanWeekList plan={plan} isLocked={isLocked} />
      {assessment && isNormGroupComplete(assessment) && (
        <Section title="How your baseline compares">
          <NormRating maxReps={plan.baselineMaxReps} normGroup={assessment} />
        </Section>
      )}
      <Section title="How it adapts">
        <PointList points={RULES} />
      </Section>
    </>
  );
}
