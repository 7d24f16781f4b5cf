import { format } from 'date-fns/format';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import { DeleteSessionButton } from '../../components/history/DeleteSessionButton';
import { SessionBadges } from '../../components/history/SessionBadges';
import { SessionMedia } from '../../components/journal/SessionMedia';
import { ShareSessionButton } from '../../components/share/ShareSessionButton';
import { SessionReport } from '../../components/summary/SessionReport';
import {
  Button,
  Column,
  EmptyState,
  Heading,
  QueryBoundary,
  Screen,
  Text,
} from '../../components/ui';
import { formatDayAs } from '../../domain/progress/calendarDay';
import { getWorkoutName } from '../../domain/workouts/workout';
import { useSession } from '../../hooks/sessions/useSessions';

function SessionDetail({ session }) {
  return (
    <>
      <Column gap="$xs">
        <Heading variant="title">{getWorkoutName(session)}</Heading>
        <Text color="$textSecondary">
          {formatDayAs(session.day, 'EEE d MMM yyyy')} · {format(session.startedAt, 'p')}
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
  const notFoundState = !isDeleted && (
    <EmptyState icon={SearchX} title="Workout not found" message="It may have been deleted.">
      <Button label="Go back" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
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
