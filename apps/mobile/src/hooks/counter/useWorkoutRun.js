import isEqual from 'lodash/isEqual';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState, Vibration } from 'react-native';

import { hasRestEnded, listCues } from '../../domain/workouts/cues';
import { getRunView } from '../../domain/workouts/runView';
import { applyEvent } from '../../domain/workouts/workoutEngine';
import { useDraftWriter } from '../workouts/useDraft';

const TICK_INTERVAL_MS = 100;
const TICKING_PHASES = ['countdown', 'work', 'rest'];

const hasOnlyTimeChanged = (previousRun, run) =>
  run.status === previousRun.status &&
  run.interval === previousRun.interval &&
  run.reps === previousRun.reps;

/**
 * Runs the engine on the monotonic clock, speaks its cues and writes its draft. `dispatchEvent(event)`
 * does all of that synchronously and returns the new run. The caller renders only when `view` changes.
 */
export function useWorkoutRun(initialRun, speakCue) {
  const runRef = useRef(initialRun);
  const [view, setView] = useState(() => getRunView(initialRun));
  const { writeDraft, hasWriteFailed } = useDraftWriter();
  const isTicking = TICKING_PHASES.includes(view.phase);

  const dispatchEvent = useCallback(
    (event) => {
      const previousRun = runRef.current;
      const run = applyEvent(previousRun, event, performance.now());
      runRef.current = run;

      listCues(previousRun, run).forEach((cue) => speakCue(cue));
      // Not expo-haptics: iOS turns haptic feedback off while the camera runs.
      if (hasRestEnded(previousRun, run)) Vibration.vibrate();
      if (!hasOnlyTimeChanged(previousRun, run)) writeDraft(run);
      const nextView = getRunView(run);
      if (!isEqual(nextView, getRunView(previousRun))) setView(nextView);
      return run;
    },
    [speakCue, writeDraft],
  );

  useEffect(() => {
    if (!isTicking) return undefined;
    const intervalId = setInterval(() => dispatchEvent({ type: 'tick' }), TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isTicking, dispatchEvent]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') dispatchEvent({ type: 'interrupt' });
    });
    return () => subscription.remove();
  }, [dispatchEvent]);

  return { view, dispatchEvent, hasDraftFailed: hasWriteFailed };
}
