import uniqueId from 'lodash/uniqueId';
import { Platform } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';

import { createPoseTracker } from '../../pipeline/poseTracker';
import { estimatePose } from './frameInference';

// One failure proves nothing: iOS refuses GPU work while the app moves to the background.
const MAX_CONSECUTIVE_FAILURES = 3;

/** A worklet's closure is an immutable copy, so mutable state lives on the frame runtime's global. */
function getProcessorState(processorId) {
  'worklet';
  if (globalThis.poseProcessorState?.processorId !== processorId) {
    globalThis.poseProcessorState = {
      processorId,
      tracker: createPoseTracker(),
      packedPixels: new Uint8Array(0),
      clockOffsetMs: 0,
      lastInferenceMs: -Infinity,
      failureCount: 0,
    };
  }
  return globalThis.poseProcessorState;
}

/** Keeps timestamps rising after a camera switch: Android's cameras need not share a clock. */
function toMonotonicTime(state, captureTimeMs) {
  'worklet';
  if (captureTimeMs + state.clockOffsetMs < state.lastInferenceMs) {
    state.clockOffsetMs = state.lastInferenceMs - captureTimeMs;
  }
  return captureTimeMs + state.clockOffsetMs;
}

/**
 * Returns the worklet that the camera calls with each frame, on its own thread. It runs the model
 * synchronously, so the camera drops the frames that arrive meanwhile.
 *
 * @param {object} options
 * @param {import('react-native-worklets').Synchronizable<number>} options.intervalMs
 * @param {(message: string) => void} options.onFailure Called once, when the engine keeps throwing.
 *   A delegate can load and still fail here: Android's OpenGL one runs only on the loading thread.
 */
export function createFrameProcessor({ engine, intervalMs, onPose, onFailure }) {
  const processorId = uniqueId();
  // `frame.timestamp` is in seconds on iOS and in nanoseconds on Android.
  const msPerTimestampUnit = Platform.OS === 'ios' ? 1e3 : 1e-6;

  return function processFrame(frame) {
    'worklet';
    const state = getProcessorState(processorId);
    try {
      const timestampMs = toMonotonicTime(state, frame.timestamp * msPerTimestampUnit);
      if (timestampMs - state.lastInferenceMs < intervalMs.getDirty()) return;
      state.lastInferenceMs = timestampMs;
      scheduleOnRN(onPose, estimatePose(state, engine, frame, timestampMs));
      state.failureCount = 0;
    } catch (error) {
      state.failureCount += 1;
      if (state.failureCount === MAX_CONSECUTIVE_FAILURES) scheduleOnRN(onFailure, String(error));
    } finally {
      frame.dispose();
    }
  };
}
