import { useRef } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { createPoseRateMonitor } from '../../domain/counting/poseRate';
import { createRepCounter } from '../../domain/counting/repCounter';
import { COUNTDOWN_SEC } from '../../domain/workouts/workoutEngine';
import { getPhase } from '../../domain/workouts/workoutRun';
import { useHints } from './useHints';
import { usePoseWatchdog } from './usePoseWatchdog';

function selectHint(phase, { framingIssue, isLyingReady }) {
  if (phase === 'setup') return isLyingReady ? null : (framingIssue ?? 'notLying');
  return phase === 'countdown' || phase === 'work' ? framingIssue : null;
}

/**
 * Turns poses into engine events and hints. `depth` is a shared value, so a pose renders nothing unless
 * it changes the count or the hint. Call `resetTracking` when the camera stops or restarts.
 */
export function usePoseCounting({ expectsPoses, dispatchEvent, speakCue }) {
  const repCounterRef = useRef(null);
  const rateMonitorRef = useRef(null);
  const previousPhaseRef = useRef(null);
  const depth = useSharedValue(0);
  const { hint, reportHint, clearHintHistory } = useHints(speakCue);
  const resetWatchdog = usePoseWatchdog({
    isEnabled: expectsPoses,
    onStall: () => reportHint('noPicture'),
  });

  function handlePose(pose) {
    resetWatchdog();
    repCounterRef.current ??= createRepCounter();
    const phase = getPhase(dispatchEvent({ type: 'tick' }));
    if (phase !== previousPhaseRef.current) {
      previousPhaseRef.current = phase;
      rateMonitorRef.current = createPoseRateMonitor();
      clearHintHistory();
      // A rep that began before the set did is not part of it.
      if (phase === 'work') repCounterRef.current.cancelAttempt();
    }

    const reading = repCounterRef.current.update(pose);
    if (reading.attempt) {
      dispatchEvent({ type: 'attempt', attempt: reading.attempt });
      if (reading.framingIssue === null) clearHintHistory();
    }
    if (phase === 'setup' && reading.isLyingReady) {
      dispatchEvent({ type: 'start', countdownSec: COUNTDOWN_SEC.lyingReady });
    }
    depth.set(reading.depth);
    const isRateTooLow = phase === 'work' && rateMonitorRef.current.update(pose.timestampMs);
    reportHint(selectHint(phase, reading) ?? (isRateTooLow ? 'lowPoseRate' : null));
  }

  function resetTracking() {
    repCounterRef.current = null;
    depth.set(0);
    reportHint(null);
  }

  return { handlePose, resetTracking, depth, hint };
}
