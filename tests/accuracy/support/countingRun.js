import { getInferenceIntervalMs } from '../../../apps/mobile/src/domain/counting/inferenceRate';
import { createRepCounter } from '../../../apps/mobile/src/domain/counting/repCounter';

const CAMERA_INTERVAL_MS = 1000 / 30;

/** Records what a rep counter reads from a series of poses. */
export function createCountingRun() {
  const repCounter = createRepCounter();
  const readings = [];
  const attempts = [];

  /** Yields the times of the camera frames that the app would run the model on. */
  function* generateInferenceTimes(durationMs, fixedIntervalMs) {
    for (let timeMs = 0; timeMs <= durationMs;) {
      yield timeMs;
      const intervalMs = getInferenceIntervalMs({
        phase: 'work',
        lastRepDurationMs: attempts.at(-1)?.durationMs,
      });
      timeMs += fixedIntervalMs ?? Math.ceil(intervalMs / CAMERA_INTERVAL_MS) * CAMERA_INTERVAL_MS;
    }
  }

  function addPose(pose) {
    const reading = repCounter.update(pose);
    readings.push({ ...reading, pose });
    if (reading.attempt) attempts.push(reading.attempt);
  }

  function getResult() {
    const firstIssue = readings.find(({ framingIssue }) => framingIssue);
    return {
      readings,
      attempts,
      outcomes: attempts.map(({ refusalReason }) => refusalReason ?? 'counted'),
      issues: [...new Set(readings.map(({ framingIssue }) => framingIssue).filter(Boolean))],
      firstIssueMs: firstIssue?.pose.timestampMs,
    };
  }

  return { repCounter, generateInferenceTimes, addPose, getResult };
}

export const repeatCounted = (count) => Array(count).fill('counted');
