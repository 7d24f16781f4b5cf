import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';

import { CameraStage } from '../../components/counter/CameraStage';
import { CameraUnavailable } from '../../components/counter/CameraUnavailable';
import { CoachingBanner } from '../../components/counter/CoachingBanner';
import { CounterControls } from '../../components/counter/CounterControls';
import { CounterHeader } from '../../components/counter/CounterHeader';
import { CounterLayout } from '../../components/counter/CounterLayout';
import { LiveStats } from '../../components/counter/LiveStats';
import { PlacementGuide } from '../../components/counter/PlacementGuide';
import { Readout } from '../../components/counter/Readout';
import { SourceSheet } from '../../components/counter/SourceSheet';
import { TapPad } from '../../components/counter/TapPad';
import { Column, Notice, QueryBoundary } from '../../components/ui';
import { NoActiveWorkoutState } from '../../components/workouts/NoActiveWorkoutState';
import { useConfirm } from '../../contexts/ConfirmContext';
import { getWorkoutName } from '../../domain/workouts/workout';
import { endRun, resumeRun } from '../../domain/workouts/workoutEngine';
import { useCounter } from '../../hooks/counter/useCounter';
import { useCounterLayout } from '../../hooks/counter/useCounterLayout';
import { useSettings } from '../../hooks/profile/useSettings';
import { useInitialDraft } from '../../hooks/workouts/useDraft';
import { useLeaveConfirmation } from '../../hooks/workouts/useLeaveConfirmation';

const END_EARLY_PROMPT = {
  title: 'End this workout early?',
  message: 'You can save what you’ve done so far.',
  confirmLabel: 'End workout',
  cancelLabel: 'Keep going',
};

function Counter({ initialRun, settings, navigation }) {
  const counter = useCounter(initialRun, settings);
  const layout = useCounterLayout();
  const requestConfirmation = useConfirm();
  const [isSourceSheetVisible, setIsSourceSheetVisible] = useState(false);

  const { view, bestComparison, camera, source, isTapCounting, dispatchEvent } = counter;
  const isFinished = view.phase === 'finished';

  const pauseWorkout = () => dispatchEvent({ type: 'pause' });

  function handleSwitchCamera() {
    dispatchEvent({ type: 'interrupt' });
    setIsSourceSheetVisible(true);
  }

  async function handleEnd() {
    const run = dispatchEvent({ type: 'tick' });
    const isEndingEarly = !endRun(run).completed;
    if (isEndingEarly) pauseWorkout();
    if (!isEndingEarly || (await requestConfirmation(END_EARLY_PROMPT))) {
      dispatchEvent({ type: 'end' });
    } else if (run.status !== 'paused') {
      dispatchEvent({ type: 'resume' });
    }
  }

  // A browser releases the wake lock of a hidden page. Each new tag requests it again.
  useKeepAwake(`counter-${view.phase}`, { suppressDeactivateWarnings: true });
  useLeaveConfirmation({ isEnabled: !isFinished, onLeaveAttempt: pauseWorkout });

  useEffect(() => {
    if (isFinished) navigation.replace('Summary');
  }, [isFinished, navigation]);

  const header = (
    <CounterHeader
      title={getWorkoutName(initialRun.workout)}
      progress={view.progress}
      onSwitchCamera={handleSwitchCamera}
    />
  );
  const panel =
    view.phase === 'setup' && !isTapCounting ? (
      <PlacementGuide view={view} layout={layout} />
    ) : (
      <>
        <Readout view={view} bestComparison={bestComparison} layout={layout} />
        <LiveStats view={view} bestComparison={bestComparison} layout={layout} />
      </>
    );
  const banner = <CoachingBanner view={view} hint={camera.hint} layout={layout} />;

  return (
    <>
      <CounterLayout layout={layout} header={header} panel={!camera.hasFailed && panel}>
        {counter.hasDraftFailed && (
          <Notice isError message="Storage is full. Keep Upcurl open until you’ve saved." />
        )}
        {isTapCounting ? (
          <Column flex={1}>
            <TapPad
              isEnabled={view.phase === 'work'}
              onTap={() => dispatchEvent({ type: 'tap' })}
            />
            {banner}
          </Column>
        ) : (
          <CameraStage
            camera={camera}
            videoSource={source.videoSource}
            sessionId={initialRun.id}
            onOpenPaywall={pauseWorkout}
          >
            {banner}
            {camera.hasFailed && (
              <CameraUnavailable
                counter={counter}
                isLandscape={layout.isLandscape}
                onEnd={handleEnd}
              />
            )}
          </CameraStage>
        )}
        {!camera.hasFailed && <CounterControls counter={counter} onEnd={handleEnd} />}
      </CounterLayout>
      <SourceSheet
        isVisible={isSourceSheetVisible}
        sources={counter.sources}
        sourceId={source.value}
        onSelect={counter.switchSource}
        onClose={() => setIsSourceSheetVisible(false)}
      />
    </>
  );
}

export function CounterScreen({ navigation }) {
  const draft = useInitialDraft();
  const settingsQuery = useSettings();
  if (!draft) return <NoActiveWorkoutState />;
  return (
    <QueryBoundary queries={[settingsQuery]} errorMessage="Your settings couldn’t be read.">
      {(settings) => (
        <Counter initialRun={resumeRun(draft)} settings={settings} navigation={navigation} />
      )}
    </QueryBoundary>
  );
}
