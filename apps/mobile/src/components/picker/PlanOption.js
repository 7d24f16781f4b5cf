import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';

import { colors } from '../../config/theme';
import { getNextWorkout } from '../../domain/plan/plan';
import { describeWorkout } from '../../domain/workouts/describeWorkout';
import { getWorkoutName } from '../../domain/workouts/workout';
import { useOpenAssessment } from '../../hooks/plan/useOpenAssessment';
import { usePlanAccess } from '../../hooks/plan/usePlanAccess';
import { describeMissingPlan } from '../plan/describeMissingPlan';
import { Column, HeroCard, Text, Touchable } from '../ui';

function FeaturedOption({ overline, title, subtitle, icon: Icon, ...touchableProps }) {
  return (
    <Touchable {...touchableProps}>
      <HeroCard flexDirection="row" alignItems="center">
        <Column flex={1} gap="$xs">
          <Text variant="label" color="$textSecondary">
            {overline}
          </Text>
          <Text variant="heading">{title}</Text>
          <Text variant="caption" color="$textSecondary">
            {subtitle}
          </Text>
        </Column>
        <Column padding="$md" borderRadius="$round" backgroundColor="$text">
          <Icon size={22} color={colors.textInverse} />
        </Column>
      </HeroCard>
    </Touchable>
  );
}

export function PlannedWorkoutOption({ plan, onStart }) {
  const { canStart, isLocked, openPaywall } = usePlanAccess(plan);
  const workout = getNextWorkout(plan);
  return (
    <FeaturedOption
      overline={`Week ${plan.week} · ${isLocked ? 'Premium' : `Day ${plan.day}`}`}
      title={getWorkoutName(workout)}
      subtitle={describeWorkout(workout).text}
      icon={isLocked ? Lock : Play}
      disabled={!canStart && !isLocked}
      onPress={isLocked ? openPaywall : () => onStart(workout)}
    />
  );
}

export function AssessmentOption({ pendingTest }) {
  const openAssessment = useOpenAssessment(pendingTest);
  const { title, message } = describeMissingPlan(pendingTest);
  return (
    <FeaturedOption
      overline="Assessment"
      title={title}
      subtitle={message}
      icon={ArrowRight}
      onPress={openAssessment}
    />
  );
}
