import { colors } from '../../config/theme';
import { getWorkoutName } from '../../domain/workouts/workout';
import { Column, CompletionMark, Heading, Text } from '../ui';

function getPraise({ totalReps, completed, sets }, hasNewBest) {
  if (hasNewBest) return 'New personal best!';
  if (totalReps === 0) return 'No reps this time';
  if (!completed) return 'Every rep counts';
  const hasHitTargets = sets.every(({ reps, targetReps }) => targetReps && reps >= targetReps);
  return hasHitTargets ? 'Every target hit' : 'Nice work';
}

export function CompletionHeader({ session, hasNewBest }) {
  return (
    <Column gap="$xs" paddingVertical="$lg">
      <CompletionMark color={hasNewBest ? colors.warning : colors.text} />
      <Heading variant="title" textAlign="center" marginTop="$lg">
        {getPraise(session, hasNewBest)}
      </Heading>
      <Text color="$textSecondary" textAlign="center">
        {getWorkoutName(session)} · {session.completed ? 'Completed' : 'Ended early'}
      </Text>
    </Column>
  );
}
