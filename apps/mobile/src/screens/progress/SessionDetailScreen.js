import { useState } from 'react';

import { DeleteSessionButton } from '../../components/history/DeleteSessionButton';
import { SessionBadges } from '../../components/history/SessionBadges';
import { SessionMedia } from '../../components/journal/SessionMedia';
import { ShareSessionButton } from '../../components/share/ShareSessionButton';
import { SessionReport } from '../../components/summary/SessionReport';
import { Column, Heading, QueryBoundary, Screen, Text } from '../../components/ui';
import { WorkoutNotFoundState } from '../../components/workouts/WorkoutNotFoundState';
import { formatDayAs } from '../../domain/progress/calendarDay';
import { getWorkoutName } from '../../domain/workouts/workout';
import { useSession } from '../../hooks/sessions/useSessions';
import { formatTime } from '../../utils/formatTimestamp';

function SessionDetail({ session }) {
  return (
    <>
      <Column gap="$xs">
        <Heading variant="title">{getWorkoutName(session)}</Heading>
        <Text color="$textSecondary">
          {formatDayAs(session.day, 'EEE d MMM yyyy')} · {formatTime(session.startedAt)}
        </Text>
      </Column>
      <SessionBadges session={session} />
      <SessionReport session={session} />
      <SessionMedia sessionId={session.id} />
      <ShareSessionButton session={session} />
    </>
  );
}

export function SessionDetailScreen({ navigation, route }) {
  const sessionQuery = useSession(route.params.sessionId);
  const [isDeleted, setIsDeleted] = useState(false);

  function handleDeleted() {
    // Hides "Workout not found" while the screen slides away.
    setIsDeleted(true);
    navigation.goBack();
  }

  const deleteButton = sessionQuery.data && (
    <DeleteSessionButton session={sessionQuery.data} onDeleted={handleDeleted} />
  );
  const notFoundState = !isDeleted && <WorkoutNotFoundState />;
  return (
    <Screen title="Workout" headerRight={deleteButton}>
      <QueryBoundary queries={[sessionQuery]} errorMessage="This workout couldn’t be read.">
        {(session) =>
          session ? <SessionDetail key={session.id} session={session} /> : notFoundState
        }
      </QueryBoundary>
    </Screen>
  );
}
