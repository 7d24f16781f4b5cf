import last from 'lodash/last';
import { useEffect, useState } from 'react';

import { getInferenceIntervalMs } from '../../domain/counting/inferenceRate';
import { isTappedRep } from '../../domain/sessions/session';
import { isMaxTest } from '../../domain/workouts/workout';
import { COUNTDOWN_SEC } from '../../domain/workouts/workoutEngine';
import { useBestComparison } from './useBestComparison';
import { useCountingSource } from './useCountingSource';
import { usePoseCounting } from './usePoseCounting';
import { useVoice } from './useVoice';
import { useWorkoutRun } from './useWorkoutRun';

const isCameraFailure = (status) => status !== 'starting' && status !== 'running';

function getInferencePhase({ phase, remainingSec }) {
  // The full rate starts a second early, so that the first rep of a set is seen from its start.
  if ((phase === 'countdown' || phase === 'rest') && remainingSec <= 1) return 'work';
  return phase === 'finished' ? 'paused' : phase;
}

function getInitialSourceId({ reps }, { cameraId }) {
  return reps.length > 0 && isTappedRep(last(reps)) ? 'tap' : cameraId;
}

/** Connects the engine, the voice and the camera or tap input of one run. */
export function useCounter(initialRun, settings) {
  const speakCue = useVoice(settings.isVoiceEnabled);
  const { view, dispatchEvent, hasDraftFailed } = useWorkoutRun(initialRun, speakCue);
  const { selectSource, ...sourceChoice } = useCountingSource(
    getInitialSourceId(initialRun, settings),
  );
  const bestComparison = useBestComparison({
    isEnabled: isMaxTest(initialRun.workout),
    view,
    speakCue,
  });
  const [cameraStatus, setCameraStatus] = useState('starting');
  const [cameraKey, setCameraKey] = useState(0);

  const isTapCounting = sourceChoice.source.videoSource === null;
  const resumesImmediately = isTapCounting && view.phase === 'setup' && view.hasProgress;

  const { handlePose, resetTracking, depth, hint } = usePoseCounting({
    expectsPoses: !isTapCounting && view.phase === 'work',
    dispatchEvent,
    speakCue,
  });

  function handleStatusChange(status) {
    setCameraStatus(status);
    if (status === 'running') return;
    resetTracking();
    const isPaused = dispatchEvent({ type: 'interrupt' }).status === 'paused';
    if (isPaused && view.phase !== 'paused') {
      speakCue({ kind: 'announcement', text: 'The camera stopped. Your workout is paused' });
    }
  }

  function restartCamera() {
    resetTracking();
    setCameraStatus('starting');
    setCameraKey((key) => key + 1);
    dispatchEvent({ type: 'resume' });
  }

  function switchSource(sourceId) {
    selectSource(sourceId);
    restartCamera();
  }

  function startCountdown() {
    const countdownSec = isTapCounting ? COUNTDOWN_SEC.tapCounting : COUNTDOWN_SEC.manual;
    dispatchEvent({ type: 'start', countdownSec });
  }

  useEffect(() => {
    if (resumesImmediately)
      dispatchEvent({ type: 'start', countdownSec: COUNTDOWN_SEC.tapCounting });
  }, [resumesImmediately, dispatchEvent]);

  return {
    ...sourceChoice,
    view,
    bestComparison,
    isTapCounting,
    hasDraftFailed,
    dispatchEvent,
    startCountdown,
    switchSource,
    camera: {
      key: cameraKey,
      status: cameraStatus,
      hasFailed: isCameraFailure(cameraStatus),
      inferenceIntervalMs: getInferenceIntervalMs({
        phase: getInferencePhase(view),
        lastRepDurationMs: view.lastRepDurationMs,
      }),
      depth,
      hint,
      handlePose,
      handleStatusChange,
      restartCamera,
    },
  };
}
