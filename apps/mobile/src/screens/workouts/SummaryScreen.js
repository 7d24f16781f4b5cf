import { useDeferredValue, useMemo } from 'react';

import { SessionMedia } from '../../components/journal/SessionMedia';
import { PlanChangeCard } from '../../components/plan/PlanChangeCard';
import { ShareSessionButton } from '../../components/share/ShareSessionButton';
import { CompletionHeader } from '../../components/summary/CompletionHeader';
import { NewBestList } from '../../components/summary/NewBestList';
import { SessionReport } from '../../components/summary/SessionReport';
import { Button, Entrance, Notice, Screen } from '../../components/ui';
import { NoActiveWorkoutState } from '../../components/workouts/NoActiveWorkoutState';
import { listNewBests } from '../../domain/progress/personalBests';
import { createSession } from '../../domain/sessions/createSession';
import { hasResult } from '../../domain/workouts/workoutRun';
import { useSessionSummaries } from '../../hooks/sessions/useSessions';
import { useDiscardWorkout } from '../../hooks/workouts/useDiscardWorkout';
import { useInitialDraft } from '../../hooks/workouts/useDraft';
import { useLeaveConfirmation } from '../../hooks/workouts/useLeaveConfirmation';
import { useSaveWorkout } from '../../hooks/workouts/useSaveWorkout';

function DraftSummary({ draft, navigation }) {
  // Deferred, so that a save opens Home without first searching the history for bests again.
  const summaries = useDeferredValue(useSessionSummaries().data);
  const { saveWorkout, isSaving, errorMessage } = useSaveWorkout();
  const discardWorkout = useDiscardWorkout();

  const session = useMemo(() => createSession(draft), [draft]);
  const newBests = useMemo(() => listNewBests(summaries ?? [], session), [summaries, session]);

  async function handleDiscard() {
    if (await discardWorkout(draft)) navigation.popTo('Tabs', { screen: 'Home' });
  }

  useLeaveConfirmation();

  const footer = (
    <>
      {errorMessage && <Notice isError message={errorMessage} />}
      <Button
        label={errorMessage ? 'Try saving again' : 'Save workout'}
        isLoading={isSaving}
        onPress={() => saveWorkout(session)}
      />
    </>
  );
  return (
    <Screen title="Summary" footer={footer}>
      <CompletionHeader session={session} newBests={newBests} />
      {newBests.length > 0 && (
        <Entrance index={1}>
          <NewBestList newBests={newBests} />
        </Entrance>
      )}
      <Entrance index={2}>
        <SessionReport session={session} countsUp />
      </Entrance>
      <PlanChangeCard session={session} />
      <SessionMedia sessionId={session.id} />
      <ShareSessionButton session={session} />
      <Button label="Discard workout" variant="plain" disabled={isSaving} onPress={handleDiscard} />
    </Screen>
  );
}

export function SummaryScreen({ navigation }) {
  const draft = useInitialDraft();
  if (!hasResult(draft)) return <NoActiveWorkoutState />;
  return <DraftSummary draft={draft} navigation={navigation} />;
}
