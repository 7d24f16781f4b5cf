import { colors } from '../../config/theme';
import { getWorkoutName } from '../../domain/workouts/workout';
import { Column, CompletionMark, Heading, Text } from '../ui';
import { getSummaryHeadline } from './getSummaryHeadline';

export function CompletionHeader({ session, newBests }) {
  return (
    <Column gap="$xs" paddingVertical="$lg">
      <CompletionMark color={newBests.length > 0 ? colors.warning : colors.text} />
      <Heading variant="title" textAlign="center" marginTop="$lg">
        {getSummaryHeadline(session, newBests)}
      </Heading>
      <Text color="$textSecondary" textAlign="center">
        {getWorkoutName(session)} · {session.completed ? 'Completed' : 'Ended early'}
      </Text>
    </Column>
  );
}
