import { useCallback, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { createRepCounter } from '../../domain/counting/repCounter';
import { HINT_TEXTS } from '../../domain/workouts/coachingText';
import { createHintSchedule } from '../../domain/workouts/hintSchedule';
import { COUNTDOWN_SEC } from '../../domain/workouts/workoutEngine';
import { getPhase } from '../../domain/workouts/workoutRun';

function selectHint(phase, framingIssue) {
  if (phase === 'setup') return framingIssue ?? 'notLying';
  return phase === 'countdown' || phase === 'work' ? framingIssue : null;
}

const createTracking = () => ({
  repCounter: createRepCounter(),
  hintSchedule: createHintSchedule(),
  phase: null,
  hint: null,
});

/**
 * Turns poses into engine events and hints. `depth` is a shared value, so a pose renders nothing unless
 * it changes the count or the hint. Call `resetTracking` when the camera restarts.
 */
export function usePoseCounting({ dispatchEvent, speakCue }) {
  const trackingRef = useRef(null);
  const [hint, setHint] = useState(null);
  const depth = useSharedValue(0);

  const handlePose = useCallback(
    (pose) => {
      trackingRef.current ??= createTracking();
      const tracking = trackingRef.current;
      const { repCounter, hintSchedule } = tracking;

      const phase = getPhase(dispatchEvent({ type: 'tick' }));
      // A rep that began before the set did is not part of it.
      if (phase === 'work' && tracking.phase !== 'work') repCounter.cancelAttempt();
      const { attempt, isLyingReady, framingIssue, ...reading } = repCounter.update(pose);
      depth.set(reading.depth);
      if (attempt) dispatchEvent({ type: 'attempt', attempt });
      if (attempt || phase !== tracking.phase) hintSchedule.clearHistory();
      tracking.phase = phase;

      const isStarting = phase === 'setup' && isLyingReady;
      if (isStarting) dispatchEvent({ type: 'start', countdownSec: COUNTDOWN_SEC.lyingReady });

      const nextHint = isStarting ? null : selectHint(phase, framingIssue);
      if (nextHint !== tracking.hint) setHint(nextHint);
      tracking.hint = nextHint;
      if (nextHint && hintSchedule.isHintDue(nextHint, pose.timestampMs)) {
        const isSpoken = speakCue({ kind: 'hint', text: HINT_TEXTS[nextHint] });
        if (isSpoken) hintSchedule.recordHint(nextHint, pose.timestampMs);
      }
    },
    [depth, dispatchEvent, speakCue],
  );

  const resetTracking = useCallback(() => {
    trackingRef.current = null;
    depth.set(0);
    setHint(null);
  }, [depth]);

  return { handlePose, resetTracking, depth, hint };
}
