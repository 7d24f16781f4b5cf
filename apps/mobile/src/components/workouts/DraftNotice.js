import { useNavigation } from '@react-navigation/native';

import { createSession } from '../../domain/sessions/createSession';
import { getWorkoutName } from '../../domain/workouts/workout';
import { getTotalReps, hasResult } from '../../domain/workouts/workoutRun';
import { useToday } from '../../hooks/app/useToday';
import { useSession } from '../../hooks/sessions/useSessions';
import { useDiscardWorkout } from '../../hooks/workouts/useDiscardWorkout';
import { useDraft } from '../../hooks/workouts/useDraft';
import { useSaveWorkout } from '../../hooks/workouts/useSaveWorkout';
import { formatCount, formatDay } from '../../utils/format';
import { Button, Card, Column, ErrorText, Heading, QueryBoundary, Row, Text } from '../ui';

const ACTION_STYLE = { flexGrow: 1 };

function DraftCard({ draft, saveState }) {
  const navigation = useNavigation();
  const today = useToday();
  const { data: storedSession } = useSession(draft.id);
  const discardWorkout = useDiscardWorkout();

  // Once a save has stored the session, further reps could not be added to it.
  const canResume = draft.status !== 'finished' && !storedSession;
  const actionProps = { isCompact: true, style: ACTION_STYLE, disabled: saveState.isSaving };

  return (
    <Card role="group" aria-label="Unsaved workout" borderColor="$borderSelected">
      <Column gap="$xxs">
        <Heading variant="label" color="$warning">
          Unsaved workout
        </Heading>
        <Text variant="heading">{getWorkoutName(draft.workout)}</Text>
        <Text variant="caption">
          {formatCount(getTotalReps(draft), 'rep')} · {formatDay(draft.day, today)}
        </Text>
      </Column>
      {saveState.errorMessage && <ErrorText>{saveState.errorMessage}</ErrorText>}
      <Row flexWrap="wrap" gap="$sm">
        {canResume && (
          <Button label="Resume" onPress={() => navigation.navigate('Counter')} {...actionProps} />
        )}
        <Button
          label="Save"
          variant={canResume ? 'secondary' : 'primary'}
          isLoading={saveState.isSaving}
          onPress={() => saveState.saveWorkout(createSession(draft))}
          {...actionProps}
        />
        <Button
          label="Discard"
          variant="plain"
          onPress={() => discardWorkout(draft)}
          {...actionProps}
        />
      </Row>
    </Card>
  );
}

/** Offers to resume, save or discard an unsaved workout. Renders nothing without one. */
export function DraftNotice() {
  const draftQuery = useDraft();
  // The save outlives the card, which unmounts as soon as the draft is cleared.
  const saveState = useSaveWorkout();
  return (
    <QueryBoundary
      queries={[draftQuery]}
      errorMessage="Your unsaved workout couldn’t be read."
      loading={null}
    >
      {(draft) => hasResult(draft) && <DraftCard draft={draft} saveState={saveState} />}
    </QueryBoundary>
  );
}
