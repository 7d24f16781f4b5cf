import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { colors } from '../../config/theme';
import { describeWorkout } from '../../domain/workouts/describeWorkout';
import { getWorkoutName } from '../../domain/workouts/workout';
import { WORKOUT_TYPE_DETAILS } from '../plan/workoutTypeDetails';
import { Card, Column, IconTile, Text, Touchable } from '../ui';

export function WorkoutOption({ workout, onStart }) {
  const { icon, hint } = WORKOUT_TYPE_DETAILS[workout.type];
  return (
    <Touchable onPress={() => onStart(workout)}>
      <Card flexDirection="row" alignItems="center" paddingVertical="$md">
        <IconTile icon={icon} />
        <Column flex={1}>
          <Text variant="strong">{getWorkoutName(workout)}</Text>
          <Text variant="caption" color="$text">
            {describeWorkout(workout).text}
          </Text>
          <Text variant="caption">{hint}</Text>
        </Column>
        <ChevronRight size={18} color={colors.textMuted} />
      </Card>
    </Touchable>
  );
}
